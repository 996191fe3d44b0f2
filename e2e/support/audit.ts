import type { Frame, Page } from "@playwright/test";

const TARGET = 44;

async function inEveryFrame(page: Page, audit: (frame: Frame) => Promise<string[]>) {
  const shown: Frame[] = [page.mainFrame()];
  for (const frame of page.mainFrame().childFrames())
    if (await (await frame.frameElement()).isVisible()) shown.push(frame);
  return (await Promise.all(shown.map(audit))).flat();
}

/** Controls that have no role, are too small for a thumb, or take the Tab key while hidden. */
export const controlFaults = (page: Page) =>
  inEveryFrame(page, (frame) =>
    frame.evaluate((least) => {
      const faults: string[] = [];
      const candidates = "a[href], button, input, textarea, select, summary, iframe, [tabindex]";
      for (const control of document.querySelectorAll<HTMLElement>(candidates)) {
        if (control.tabIndex < 0 || control.closest("[inert]")) continue;
        if (!control.checkVisibility({ visibilityProperty: true })) continue;
        const name = `“${(control.ariaLabel ?? control.textContent).slice(0, 40)}”`;
        const { display, overflowY } = getComputedStyle(control);
        const { width, height } = control.getBoundingClientRect();
        const scrolls = overflowY === "auto";
        if (control.closest('[aria-hidden="true"]')) faults.push(`${name} is hidden but takes the Tab key`);
        else if (scrolls && control.matches("div")) continue;
        else if (control.matches("div, span, img") && !control.role) faults.push(`${name} has no role`);
        else if (display !== "inline" && Math.round(Math.min(width, height)) < least)
          faults.push(`${name} is ${Math.round(width)}×${Math.round(height)}`);
      }
      return faults;
    }, TARGET),
  );

/** Words that leave the screen sideways, or that a box clips where no scrolling brings them back. */
export const cutOffWords = (page: Page) =>
  inEveryFrame(page, (frame) =>
    frame.evaluate(() => {
      const SLACK = 2;
      // A map runs past its edges, a card shows the start of its post, and a table scrolls in its own box.
      const exempt = '[inert], [data-testid="announcements"], [data-testid="drawn-map"], table, pre, script';
      const faults = new Set<string>();
      const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
      const range = document.createRange();
      for (let text = texts.nextNode(); text; text = texts.nextNode()) {
        const words = text.textContent?.trim();
        const holder = text.parentElement;
        if (!words || !holder?.checkVisibility({ opacityProperty: true }) || holder.closest(exempt)) continue;
        if (
          holder.closest('[data-testid="post-card"]') &&
          getComputedStyle(holder).webkitLineClamp !== "none"
        )
          continue;
        const lines = [...words.matchAll(/\S+/g)].flatMap((word) => {
          const start = (text.textContent?.indexOf(words) ?? 0) + word.index;
          range.setStart(text, start);
          range.setEnd(text, start + word[0].length);
          return [...range.getClientRects()];
        });
        let canScroll = false;
        for (let box: Element | null = holder; box; box = box.parentElement) {
          const { overflowX, overflowY } = getComputedStyle(box);
          const isRoot = box === document.documentElement;
          canScroll ||= overflowY === "auto" || overflowY === "scroll" || isRoot;
          if (overflowX === "visible" && !isRoot) continue;
          const edge = box.getBoundingClientRect();
          const isCut = lines.some(
            ({ left, right, top, bottom, height }) =>
              left < edge.left - SLACK ||
              right > edge.right + SLACK ||
              (!canScroll && (top < edge.top - height / 5 || bottom > edge.bottom + height / 5)),
          );
          if (isCut) faults.add(`“${words.slice(0, 40)}” is cut off`);
        }
      }
      for (const box of document.querySelectorAll("html, div")) {
        const scrolls = box === document.documentElement || getComputedStyle(box).overflowX === "auto";
        if (scrolls && box.scrollWidth > box.clientWidth + SLACK && !box.querySelector(":scope > table"))
          faults.add(`“${box.textContent.slice(0, 40)}” scrolls sideways`);
      }
      return [...faults];
    }),
  );
