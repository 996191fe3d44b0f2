import AxeBuilder from "@axe-core/playwright";
import { test as base, expect, type Page } from "@playwright/test";

const isOutside = (url: URL) =>
  /^https?:$/.test(url.protocol) && !["127.0.0.1", "localhost"].includes(url.hostname);

/** Every test blocks outside hosts, and fails if the app throws or calls a host that the test did not name. */
export const test = base.extend<{ expectedHosts: RegExp | null; watchdog: void }>({
  expectedHosts: [null, { option: true }],
  watchdog: [
    async ({ context, expectedHosts }, use) => {
      const problems: string[] = [];
      context.on("weberror", (thrown) => problems.push(`threw ${thrown.error().stack}`));
      await context.route(isOutside, (route) => {
        const url = route.request().url();
        if (!expectedHosts?.test(new URL(url).hostname)) problems.push(`called ${url}`);
        return route.abort();
      });
      await use();
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

const RULES = {
  // The default set has WCAG 2.1 AA and the best practices.
  light: { rules: { "label-content-name-mismatch": { enabled: true }, "target-size": { enabled: true } } },
  // No other rule depends on the theme.
  dark: { runOnly: ["color-contrast", "link-in-text-block"] },
};

/** Runs axe on what is on screen, in both themes. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator("html")).toHaveCSS("color-scheme", colorScheme);
    await page.evaluate(() =>
      Promise.allSettled(
        document
          .getAnimations()
          .filter((animation) => animation.effect?.getComputedTiming().endTime !== Infinity)
          .map((animation) => animation.finished),
      ),
    );
    const { violations } = await new AxeBuilder({ page })
      // Quicker, but it may miss what is in a frame.
      .setLegacyMode(page.frames().length === 1)
      .options({ ...RULES[colorScheme], resultTypes: ["violations"] })
      .analyze();
    expect(
      violations.map(({ id, nodes }) => `${colorScheme} ${id}: ${nodes.map((node) => node.html).join("\n")}`),
    ).toEqual([]);
  }
}

export { expect };
