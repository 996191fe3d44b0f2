import { expect, test } from "./support/test";

test("the theme and the text size are kept", async ({ page }) => {
  await page.goto("/settings");
  await expect(page.getByText("1.05×")).toBeVisible();

  await page.getByRole("radio", { name: "Dark" }).press("Space");
  await page.getByRole("button", { name: "A−" }).click();
  await expect(page.getByRole("button", { name: "A−" })).toBeDisabled();

  await page.reload();
  await expect(page.getByText("0.9×")).toBeVisible();
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
  await expect(page.locator("body")).toHaveCSS("background-color", "rgb(11, 15, 20)");
});
