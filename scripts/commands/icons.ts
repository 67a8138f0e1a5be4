import { readFile } from "node:fs/promises";
import { chromium } from "@playwright/test";
import { chromiumOptions } from "../support/chromium";

const FOLDER = "apps/mobile/assets";
const BLUE = "background: linear-gradient(#2196F3, #1976D2);";
const SILHOUETTE = "filter: brightness(0) invert(1);";
/** Android masks an adaptive icon to any shape that holds the middle 61%. */
const ADAPTIVE_SHARE = 0.56;

const PICTURES = [
  { name: "icon", size: 1024, share: 0.8, style: BLUE },
  { name: "adaptive-icon", size: 1024, share: ADAPTIVE_SHARE, style: "" },
  { name: "monochrome-icon", size: 1024, share: ADAPTIVE_SHARE, style: SILHOUETTE },
  { name: "notification-icon", size: 96, share: 0.96, style: SILHOUETTE },
  { name: "splash", size: 768, share: 0.9, style: "" },
  { name: "favicon", size: 96, share: 0.88, style: `${BLUE} border-radius: 22%;` },
];

const mark = await readFile(`${FOLDER}/mark.svg`, "utf8");
const browser = await chromium.launch(chromiumOptions());
for (const { name, size, share, style } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>body { margin: 0 } svg { width: ${size * share}px }</style>
    <div style="display: grid; place-items: center; height: ${size}px; ${style}">${mark}</div>`);
  await page.screenshot({ path: `${FOLDER}/${name}.png`, omitBackground: true });
}
await browser.close();
