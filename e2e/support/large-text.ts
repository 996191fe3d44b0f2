import type { Page } from "@playwright/test";

/** Doubles the browser's font size, as a reader would in its settings. Call it before opening the app. */
export async function doubleTextSize(page: Page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
}
