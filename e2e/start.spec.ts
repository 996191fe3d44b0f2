import { expect, expectAccessible, test } from "./support/test";

const SCREENS_SCRIPT = /\/screens-\w+\.js$/;

test("every tab and a tool open after the connection is lost", async ({ page, context }) => {
  const fetched = page.waitForEvent("requestfinished", (request) => SCREENS_SCRIPT.test(request.url()));
  await page.goto("/");
  await fetched;
  await context.setOffline(true);

  for (const name of ["Souvenirs", "Cartridges", "Settings", "Tools"]) {
    await page.getByRole("tab", { name }).click();
    await expect(page.getByRole("heading", { name, level: 1 })).toBeVisible();
  }
  await page.getByRole("button", { name: /Morse decoder/ }).click();
  await expect(page.getByRole("textbox")).toBeVisible();
});

test("the blog needs no other screen's code, and a failed fetch of it is retried", async ({ page }) => {
  await page.route(SCREENS_SCRIPT, (route) => route.abort());
  await page.goto("/");
  await expect(page.getByTestId("post-card").first()).toBeVisible();

  await page.getByRole("tab", { name: "Tools" }).click();
  await expect(page.getByText("This screen could not be loaded")).toBeVisible();
  await expectAccessible(page);

  await page.unroute(SCREENS_SCRIPT);
  await expect(page.getByRole("heading", { name: "Tools", level: 1 })).toBeVisible();
});
