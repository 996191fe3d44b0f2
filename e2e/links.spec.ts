import { button } from "./support/play";
import { expect, test } from "./support/test";

test("a link names its screen in the browser's tab, and Back leads to the tab that it belongs to", async ({
  page,
}) => {
  for (const [path, title, tab] of [
    ["/blog/post/welcome", "Welcome to the toolkit", "Blog"],
    ["/souvenirs/detail?uid=sample-puzzle-day", "Souvenir", "Souvenirs"],
    ["/cartridges/gone", "Cartridge", "Cartridges"],
    ["/tools/morse/", "Morse decoder", "Tools"],
    ["/tools/no-such-tool", "Not found", "Tools"],
  ]) {
    await page.goto(path);
    await expect(page).toHaveTitle(`${title} · Geocaching Blog Toolkit`);
    await button(page, "Back").click();
    await expect(page.getByRole("heading", { name: tab, level: 1 })).toBeVisible();
  }
});

test("Set up leads to the address that is missing", async ({ page }) => {
  await page.goto("/index.html");
  for (const [tab, field] of [
    ["Blog", "Blog address"],
    ["Souvenirs", "Calendar address"],
  ]) {
    await page.getByRole("tab", { name: tab }).click();
    await button(page, "Set up").click();
    await expect(page.getByRole("textbox", { name: field })).toBeFocused();
    await expect(page.getByRole("textbox", { name: field })).toBeInViewport();
  }
});
