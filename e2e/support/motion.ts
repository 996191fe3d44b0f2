import type { Locator } from "@playwright/test";

const WATCHED_FRAMES = 20;

/** The transforms that an element goes through after an action. One that jumps has just one. */
export async function transformsAfter(element: Locator, action: () => Promise<void>) {
  const seen = await element.evaluateHandle((node: HTMLElement) => {
    const transforms = new Set([node.style.transform]);
    new MutationObserver(() => transforms.add(node.style.transform)).observe(node, { attributes: true });
    return transforms;
  });
  await action();
  return seen.evaluate(async (transforms, frames) => {
    for (let frame = 0; frame < frames; frame++) await new Promise(requestAnimationFrame);
    return [...transforms].slice(1);
  }, WATCHED_FRAMES);
}
