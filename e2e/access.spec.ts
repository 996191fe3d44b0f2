import type { Page } from "@playwright/test";
import { TOOLS, type ToolId } from "@/src/navigation/tool-list";
import { controlFaults, cutOffWords } from "./support/audit";
import { tabTo } from "./support/keyboard";
import { doubleTextSize } from "./support/large-text";
import { watchMotion } from "./support/motion";
import { allowLocation, button } from "./support/play";
import { expect, expectAccessible, test } from "./support/test";
import { TOURS, type Stop } from "./support/tours";

/** Runs the check at each stop. A dialog must take the focus, and give it back at Escape. */
async function walk(page: Page, stops: Stop[], check: () => Promise<void>) {
  for (const stop of stops)
    await test.step(stop.name, async () => {
      if ("reach" in stop) return stop.reach(page).then(check);
      const opener = button(page, stop.opener);
      await opener.press("Enter");
      await expect(page.getByRole("dialog").and(page.locator(":focus-within"))).toBeVisible();
      await check();
      await page.keyboard.press("Escape");
      await expect(opener).toBeFocused();
    });
}

for (const [name, stops] of Object.entries(TOURS)) {
  test(`${name}: axe passes in both themes, and every control is in reach`, async ({ page }) => {
    test.slow();
    // Axe passes over words that are scrolled out of sight.
    await page.setViewportSize({ width: 390, height: 2000 });
    await walk(page, stops, async () => {
      await expectAccessible(page);
      expect(await controlFaults(page)).toEqual([]);
    });
  });

  test(`${name}: at 320 px and 200% text nothing is cut off, and nothing moves if asked not to`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await page.emulateMedia({ reducedMotion: "reduce" });
    await doubleTextSize(page);
    const motion = await watchMotion(page);
    await walk(page, stops, async () => {
      expect([...(await motion()), ...(await cutOffWords(page)), ...(await controlFaults(page))]).toEqual([]);
    });
  });
}

test("the audits notice planted faults", async ({ page }) => {
  const motion = await watchMotion(page);
  await page.goto("/souvenirs");
  await page.getByRole("tab", { name: "Hidden" }).click();
  await expect.poll(motion).toContainEqual(expect.stringContaining("AllVisibleHidden"));

  await page.setContent(`
    <button style="width: 43px; height: 44px">Tiny</button>
    <div tabindex="0" style="height: 44px">Bare</div>
    <div aria-hidden="true"><input aria-label="Covered"></div>
    <div style="width: 20px; overflow: hidden; text-overflow: ellipsis">Narrow</div>
    <div style="height: 20px; overflow: hidden">First<br>Second</div>
    <div style="overflow: auto"><div style="width: 900px">Wide</div></div>`);
  expect(await controlFaults(page)).toEqual([
    "“Tiny” is 43×44",
    "“Bare” has no role",
    "“Covered” is hidden but takes the Tab key",
  ]);
  expect(await cutOffWords(page)).toEqual([
    "“Narrow” is cut off",
    "“Second” is cut off",
    "“Wide” scrolls sideways",
  ]);
});

const TAMPERE = "61.4975 23.76";
const TAMPERE_DMM = "N 61° 29.850 E 023° 45.600";

/** What is typed into each field, the buttons that are then pressed, and what the Copy button must give. */
const BY_KEYBOARD: Record<
  ToolId,
  { fields: Record<string, string>; buttons?: string[]; copy?: string; gives: string }
> = {
  projection: {
    fields: { Start: TAMPERE, Bearing: "0", Distance: "1853.25" },
    gives: "N 61° 30.850 E 023° 45.600",
  },
  caesar: { fields: { Text: "Xvira nyyn" }, copy: "result", gives: "Kiven alla" },
  gade: { fields: { Answer: "1779", Formula: "N ja fd.kie E efg hi.jee" }, gives: TAMPERE_DMM },
  converter: { fields: { Coordinate: TAMPERE }, gives: TAMPERE_DMM },
  distance: { fields: { From: TAMPERE, To: "60.5 23.76" }, copy: "Bearing", gives: "180°" },
  antipode: { fields: { Coordinate: TAMPERE }, gives: "S 61° 29.850 W 156° 14.400" },
  "gps-average": { fields: { "Duration in seconds": "60" }, buttons: ["Start"], gives: TAMPERE_DMM },
  "multi-cache": { fields: { Formula: "N 61 29.A50 E 23 45.600", A: "8" }, gives: TAMPERE_DMM },
  "reverse-three": { fields: { Codes: "706101 647710 201963" }, gives: "N 61° 29.857 E 023° 45.600" },
  "reverse-two": { fields: { Codes: "c49q0 pm80e" }, gives: TAMPERE_DMM },
  "word-value": { fields: { Text: "Öljy" }, copy: "Sum", gives: "76" },
  morse: { fields: { "Morse code": "... --- ..." }, copy: "Text", gives: "SOS" },
};

test("each of the twelve tools is opened, used and left with the keyboard alone", async ({
  page,
  context,
}) => {
  test.slow();
  await allowLocation(page);
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const enter = (name: string | RegExp) => tabTo(button(page, name)).then(() => page.keyboard.press("Enter"));
  await page.goto("/tools");

  for (const { id, title, summary } of TOOLS)
    await test.step(title, async () => {
      const { fields, buttons = [], copy = "DMM", gives } = BY_KEYBOARD[id];
      const row = `${title} ${summary}`;
      await enter(row);
      await expect(page.getByRole("heading", { name: title, level: 1 })).toBeFocused();
      for (const [name, text] of Object.entries(fields)) {
        await tabTo(page.getByRole("textbox", { name, exact: true }));
        await page.keyboard.press("ControlOrMeta+a");
        await page.keyboard.insertText(text);
      }
      for (const name of [...buttons, `Copy ${copy}`]) await enter(name);
      await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(gives);

      await tabTo(button(page, "Back"), "Shift+Tab");
      await page.keyboard.press("Enter");
      await expect(button(page, row)).toBeFocused();
    });
});

test("an error, a result and Copied are each said once, and no typed step between them", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.clock.install();
  await page.goto("/tools/converter");
  const field = page.getByRole("textbox", { name: "Coordinate" });
  await field.waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);

  for (const text of ["91.4975 23.76", TAMPERE]) {
    await field.clear();
    await field.pressSequentially(text);
    await page.clock.runFor(1500);
  }
  await button(page, "Copy DD").press("Enter");
  await expect(page.locator('[aria-live], [role="status"], [role="alert"]')).toHaveText([
    `Latitude out of range${TAMPERE_DMM}Copied`,
  ]);
});
