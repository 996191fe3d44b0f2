/** Renders the app's icons and splash picture from assets/brand/mark.svg. */
import { readFileSync } from "node:fs";
import { chromium } from "@playwright/test";
import config from "@/playwright.config";
import { palettes } from "@/src/theme/palette";

const mark = readFileSync("assets/brand/mark.svg", "utf8");
const blue = palettes.light.fill;
const pictures = [
  { name: "icon", size: 1024, ground: blue, radius: 0, zoom: 1.2 },
  // Android crops an adaptive icon to its middle two thirds.
  { name: "adaptive-icon", size: 1024, ground: "none", radius: 0, zoom: 0.85 },
  { name: "splash", size: 512, ground: blue, radius: 50, zoom: 1.15 },
  { name: "favicon", size: 96, ground: blue, radius: 22, zoom: 1.35 },
];

async function draw() {
  const browser = await chromium.launch(config.use?.launchOptions);
  for (const { name, size, ground, radius, zoom } of pictures) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body{margin:0}div{height:100vh;overflow:hidden;background:${ground};border-radius:${radius}%}svg{scale:${zoom}}</style><div>${mark}</div>`,
    );
    await page.screenshot({
      path: `assets/brand/${name}.png`,
      omitBackground: ground !== blue || radius > 0,
    });
  }
  await browser.close();
}

void draw();
