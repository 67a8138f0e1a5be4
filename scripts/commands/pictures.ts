import { readdir, readFile, writeFile } from "node:fs/promises";
import { chromium } from "@playwright/test";
import { chromiumOptions } from "../support/chromium";

// Each platform draws SVG its own way, so the demo's products are served as WebP.
const DRAWINGS = "apps/server/drawings";
const PICTURES = "apps/server/assets/shop";

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage();
for (const file of await readdir(DRAWINGS)) {
  const dataUrl = await page.evaluate(
    async (svg) => {
      const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` });
      await image.decode();
      const canvas = Object.assign(document.createElement("canvas"), { width: 1080, height: 810 });
      canvas.getContext("2d", { alpha: false })?.drawImage(image, 0, 0, canvas.width, canvas.height);
      return canvas.toDataURL("image/webp", 0.85);
    },
    await readFile(`${DRAWINGS}/${file}`, "utf8"),
  );
  await writeFile(`${PICTURES}/${file.replace(".svg", ".webp")}`, dataUrl.replace(/^.*,/, ""), "base64");
}
await browser.close();
