import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { articlePage } from "@/src/lib/article/article-page";
import { prepareArticle } from "@/src/lib/article/prepare-article";
import { readReply, toPost } from "@/src/lib/wordpress/read-posts";
import { palettes } from "@/src/theme/palette";
import { expect, test } from "./support/test";

const folder = join(__dirname, "../../shared/cases/wordpress");

test("no recorded post scrolls sideways, on a narrow screen with the largest text", async ({ page }) => {
  test.skip(!existsSync(folder), `${folder} is absent`);
  const posts = [1, 2, 3, 4]
    .flatMap((number) => readReply(readFileSync(join(folder, `list-page-${number}.json`), "utf8")) ?? [])
    .map((wire) => toPost(wire, 0));
  expect(posts).toHaveLength(62);

  const picture = '<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200"/>';
  await page.route("**", (route) => route.fulfill({ contentType: "image/svg+xml", body: picture }));
  await page.setViewportSize({ width: 320, height: 640 });
  const colors = { ...palettes.light, line: palettes.light.hairline };
  const look = { scale: 1.5 * 2, scheme: "light", colors, bottomInset: 0 } as const;
  const tooWide: string[] = [];
  for (const { title, html, link } of posts) {
    const article = prepareArticle(html, link);
    const document = articlePage({ title, date: "", article, look, nonce: "nonce", secret: "" });
    await page.setContent(document.replaceAll(' loading="lazy"', ""));
    if ((await page.locator("html").evaluate((root) => root.scrollWidth)) > 320) tooWide.push(title);
  }
  expect(tooWide).toEqual([]);
});
