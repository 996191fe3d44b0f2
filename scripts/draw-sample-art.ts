/** Draws each picture of the sample cartridge's artwork.svg into a JPEG. Then run `npm run fixtures`. */
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { chromium } from "@playwright/test";
import browserTests from "../playwright.config";

const folder = join(__dirname, "../assets/sample");

async function draw() {
  const browser = await chromium.launch(browserTests.use?.launchOptions);
  const page = await browser.newPage({ deviceScaleFactor: 1.25 });
  await page.setContent(`<body style="margin:0">${readFileSync(join(folder, "artwork.svg"), "utf8")}`);
  const pictures = await page.$$eval("svg svg", (all: SVGSVGElement[]) =>
    all.map(({ id, x, y, width, height }) => ({
      id,
      clip: {
        x: x.baseVal.value,
        y: y.baseVal.value,
        width: width.baseVal.value,
        height: height.baseVal.value,
      },
    })),
  );
  for (const { id, clip } of pictures) {
    await page.screenshot({ path: join(folder, `media/${id}.jpg`), clip, fullPage: true, quality: 76 });
  }
  await browser.close();
}

void draw();
