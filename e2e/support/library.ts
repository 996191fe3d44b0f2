import type { Page } from "@playwright/test";

/** Presses Import in the library and picks a file: a path, or its bytes. */
export async function importCartridge(page: Page, file: string | Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Import", exact: true }).click();
  const picked =
    typeof file === "string"
      ? file
      : { name: "picked.gwc", mimeType: "application/octet-stream", buffer: file };
  await (await chooser).setFiles(picked);
}
