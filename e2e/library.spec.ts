import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { packCartridge } from "../src/lib/gwc/testing/pack-cartridge";
import { importCartridge } from "./support/library";
import { expect, expectAccessible, test } from "./support/test";

const fixture = (name: string) => readFileSync(`${__dirname}/../src/lib/gwc/fixtures/${name}`);
const finnish = fixture("finnish.gwc");
const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
const cards = (page: Page) => page.getByRole("button", { name: /Näsijärven kätkö/ });

const storedFiles = (page: Page) =>
  page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open("files"));
    const names = await result(database.transaction("files").objectStore("files").getAllKeys());
    return names.map(String).filter((name) => name.startsWith("cartridges/"));
  });

test.beforeEach(({ page }) => page.goto("/cartridges"));

test("acceptance check 8: a cartridge gets a card with artwork and New, a text file an error", async ({
  page,
}) => {
  await importCartridge(page, finnish);
  await expect(cards(page)).toContainText("Pöllöt & Ålandin ystävät");
  await expect(cards(page)).toContainText("New");
  await expect(cards(page).locator("img")).toHaveJSProperty("naturalWidth", 96);
  const stored = await storedFiles(page);

  for (const [bytes, secondLine] of [
    [Buffer.from("Shopping list"), ""],
    [finnish.subarray(0, -20), "cut off"],
    [Buffer.from("PK\x03\x04 a zip"), ".gwz"],
  ] as const) {
    await importCartridge(page, bytes);
    await expect(page.getByRole("dialog", { name: "Not a valid cartridge file" })).toContainText(secondLine);
    await button(page, "OK").click();
  }
  expect(await storedFiles(page)).toEqual(stored);

  await page.reload();
  await expect(cards(page).locator("img")).toHaveJSProperty("naturalWidth", 96);
});

test("a second copy is kept or replaces the first, and Delete leaves nothing", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await importCartridge(page, finnish);
  await importCartridge(page, finnish);
  await expect(page.getByRole("dialog", { name: "Already in your library" })).toBeVisible();
  await expectAccessible(page);
  await button(page, "Keep both").click();
  await expect(cards(page)).toHaveText([/kätkö \(2\)/, /kätkö(?! \()/]);

  const chunk = fixture("finnish.luac");
  const description = "<img src=x onerror=alert(1)>";
  await importCartridge(
    page,
    packCartridge({ chunk, name: "Näsijärven kätkö", author: "Pöllöt & Ålandin ystävät", description }),
  );
  await button(page, "Replace").click();
  await expect(cards(page)).toHaveText([/Play anywhere/, /New/]);

  for (const text of [description, "Kävele rantaan.\nÄlä unohda kynää!"]) {
    await cards(page).first().click();
    await expect(page.getByText(text)).toBeVisible();
    if (text !== description) {
      await button(page, "Copy start coordinates").click();
      expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("N 61° 29.850 E 023° 45.600");
      await expect(page.getByText("ABCDEFGHIJKLMNO")).toHaveCount(0);
      await expectAccessible(page);
    }
    await button(page, "Delete cartridge").click();
    await button(page, "Delete").click();
    await expect(cards(page)).toHaveCount(text === description ? 1 : 0);
  }
  expect(await storedFiles(page)).toEqual([]);

  await page.goto("/cartridges/gone");
  await button(page, "Open the library").click();
  await expect(page).toHaveURL(/\/cartridges$/);
});

test("the sample is offered until it is in the library", async ({ page }) => {
  await expect(button(page, "Try the sample")).toBeVisible();
  await importCartridge(page, finnish);
  await expect(cards(page)).toBeVisible();

  await button(page, "Try the sample").press("Enter");
  await expect(page.getByRole("heading", { name: "The Sauna Elf" })).toBeVisible();
  await page.reload();
  await expect(page.getByText("The game begins wherever you are.")).toBeVisible();
  await button(page, "Back").click();
  await page.getByRole("tab", { name: /Cartridges/ }).click();
  await expect(page.getByRole("button", { name: /The Sauna Elf/ })).toBeVisible();
  await expect(button(page, "Try the sample")).toHaveCount(0);
});

test("a full storage refuses the import and says so", async ({ page }) => {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await importCartridge(page, finnish);
  await expect(page.getByRole("dialog", { name: "The cartridge could not be stored" })).toBeVisible();
  await button(page, "OK").click();
  await expect(cards(page)).toHaveCount(0);
});

test("a stored library shows each status, the code, and what to do about a lost file", async ({ page }) => {
  const record = (id: string, status: string, completionCode?: string) => ({
    id,
    revision: "1",
    name: `Näsijärven kätkö ${id}`,
    author: "",
    importedAt: 0,
    isSample: false,
    status,
    completionCode,
  });
  const cartridges = [
    record("a", "completed", "ABCDEFGH2345KLM"),
    record("b", "new"),
    record("c", "in-progress"),
  ];
  const stored = JSON.stringify({ version: 1, state: { cartridges } });
  await page.evaluate((text) => localStorage.setItem("store/cartridges", text), stored);
  await page.reload();
  await expect(cards(page)).toHaveText([/In progress/, /New/, /Completed/]);
  await expectAccessible(page);

  await cards(page).last().click();
  await expect(page.getByText("ABCDEFGH2345KLM")).toBeVisible();
  await expect(button(page, "Copy completion code")).toBeVisible();
  await expect(page.getByText("Import it again and choose Replace.")).toBeVisible();
  await expectAccessible(page);
});
