import type { Locator } from "@playwright/test";
import { expect } from "./test";

const MOST_PRESSES = 80;

/** Presses the key until the control has the focus. */
export async function tabTo(control: Locator, key: "Tab" | "Shift+Tab" = "Tab") {
  await expect(control).toBeVisible();
  const isFocused = () => control.evaluate((element) => element === document.activeElement);
  for (let presses = 0; !(await isFocused()); presses++) {
    expect(presses, `${key} never reaches ${control}`).toBeLessThan(MOST_PRESSES);
    await control.page().keyboard.press(key);
  }
}
