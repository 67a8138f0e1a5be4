import type { Page } from "@playwright/test";
import { PNG } from "pngjs";
import {
  chooseHeadline,
  downloadCard,
  oneRide,
  openImpact,
  openWithHistory,
  TEN_YEARS,
  TWO_SUMMERS,
} from "./support/impact";
import { largeTextStyles } from "./support/layout";
import { button, choose, logReading, registerBike, shown, skipOnboarding, tap } from "./support/rider";
import { expect, test } from "./support/test";

const HEIGHTS = { Square: 1080, Story: 1920 };

/** Each line of text in the preview, with its box in the image's pixels. */
function previewedTexts(page: Page) {
  return page
    .getByTestId("poster-preview")
    .locator("text")
    .evaluateAll((texts: SVGTextElement[]) =>
      texts.map((text) => {
        const { x, y, width, height } = text.getBBox();
        // A font's box is taller than its letters.
        const [top, bottom] = [y + height * 0.15, y + height * 0.85];
        return { words: text.textContent, left: x, right: x + width, top, bottom };
      }),
    );
}

type Box = Record<"left" | "right" | "top" | "bottom", number>;

/** The share of the box's pixels at which two images plainly differ. */
function difference(a: PNG, b: PNG, { left, right, top, bottom }: Box) {
  let differing = 0;
  for (let y = Math.ceil(top); y < bottom; y++) {
    for (let x = Math.ceil(left); x < right; x++) {
      const red = (y * a.width + x) * 4;
      if (Math.abs(a.data[red]! - b.data[red]!) > 96) differing++;
    }
  }
  return differing / ((right - left) * (bottom - top));
}

/** Stands in for the system's share sheet, which stays open until the test closes it. */
async function fitShareSheet(page: Page) {
  const sheets: { file: { name: string; type: string; base64: string }; close: (error?: string) => void }[] =
    [];
  await page.exposeFunction(
    "openSheet",
    (file: never) => new Promise((close) => sheets.push({ file, close })),
  );
  await page.addInitScript(`
    navigator.canShare = ({ files }) => files.length === 1;
    navigator.share = async ({ files: [file] }) => {
      const error = await openSheet({ name: file.name, type: file.type, base64: (await file.bytes()).toBase64() });
      if (error) throw new DOMException("", error);
    };`);
  return sheets;
}

function countDownloads(page: Page) {
  let count = 0;
  page.on("download", () => count++);
  return () => count;
}

for (const [shape, height] of Object.entries(HEIGHTS)) {
  test(`offline, the ${shape} card is a 1080×${height} PNG of the preview, with every figure drawn`, async ({
    page,
    context,
    anotherPhone,
  }) => {
    await openWithHistory(page, [oneRide(1_000)]);
    await openImpact(page);
    await context.setOffline(true);
    await choose(page, shape);
    await chooseHeadline(page, "Money");

    const { name, bytes } = await downloadCard(page);

    const card = PNG.sync.read(bytes);
    expect([name, card.width, card.height]).toEqual([
      `ebike-impact-all-time-${shape.toLowerCase()}.png`,
      1080,
      height,
    ]);
    const texts = await previewedTexts(page);
    expect(texts.map(({ words }) => words)).toEqual(
      expect.arrayContaining([
        ...["£68.00", "1,000 km", "92.4 kg", "4.4", "40 L", "25,000 kcal"],
        ...["Since Oct 2026", "Distance by month", "E Bike Service Tracker"],
        expect.stringContaining("50% of the distance replaced a car"),
      ]),
    );

    // The browser itself draws the preview at full size, with its words and without.
    const easel = await anotherPhone({ viewport: { width: 1080, height }, isMobile: false });
    await easel.setContent(
      `<body style="margin: 0; height: 100vh; overflow: hidden">${await page.getByTestId("poster-preview").innerHTML()}`,
    );
    const preview = PNG.sync.read(await easel.screenshot());
    const wordless = PNG.sync.read(await easel.screenshot({ style: "text { display: none }" }));
    expect(difference(card, preview, { left: 0, top: 0, right: 1080, bottom: height })).toBeLessThan(0.001);
    for (const text of texts) {
      expect(difference(card, preview, text), `"${text.words}" as previewed`).toBeLessThan(0.02);
      expect(difference(card, wordless, text), `ink in "${text.words}"`).toBeGreaterThan(0.08);
    }
  });
}

test("the card has the same pixels at any density and text size", async ({ anotherPhone }) => {
  async function cardAt(deviceScaleFactor: number, width: number, textScale: number) {
    const page = await anotherPhone({ deviceScaleFactor, viewport: { width, height: 700 } });
    await openWithHistory(page, [TWO_SUMMERS]);
    await openImpact(page);
    await page.addStyleTag({ content: await page.evaluate(largeTextStyles, textScale) });
    const { bytes } = await downloadCard(page);
    expect(await page.evaluate(() => devicePixelRatio)).toBe(deviceScaleFactor);
    return bytes;
  }
  const plain = await cardAt(1, 390, 1);
  expect((await cardAt(2.625, 320, 2)).equals(plain)).toBe(true);
});

for (const { name, history, settings } of [
  { name: "3 km", history: oneRide(3) },
  { name: "200,000 km in JPY", history: TEN_YEARS, settings: { currency: "JPY", fuelPrice: 175 } },
  {
    name: "miles in CHF",
    history: { ...TEN_YEARS, details: { units: "mi" as const } },
    settings: { currency: "CHF" },
  },
  {
    name: "the largest values allowed",
    history: oneRide(999_999.9),
    settings: { carShare: 0.9999, fuelLPer100: 49.99, fuelPrice: 100_000, currency: "KWD" },
  },
]) {
  test(`no text on the card is clipped or overlaps another, for ${name}`, async ({ page }) => {
    await openWithHistory(page, [history], settings);
    await openImpact(page);
    for (const [shape, height] of Object.entries(HEIGHTS)) {
      await choose(page, shape);
      for (const headline of ["Distance", "CO₂", "Money", "Trees", "Fuel", "Calories"]) {
        await chooseHeadline(page, headline);
        const texts = await previewedTexts(page);
        const misplaced = texts.filter(
          (a) =>
            Math.min(a.left, a.top, 1080 - a.right, height - a.bottom) < 36 ||
            texts.some(
              (b) => a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom,
            ),
        );
        expect(texts.length).toBeGreaterThan(20);
        expect(misplaced, `${shape}, ${headline}`).toEqual([]);
      }
    }
  });
}

test("the card of a registered bike carries neither its serial nor its name", async ({ page }) => {
  await skipOnboarding(page);
  await registerBike(page, "DEMO-0001", { Name: "rider@example.com" });
  await logReading(page, 42);
  await openImpact(page);

  await expect(page.getByTestId("poster-preview")).toContainText("42 km");
  expect(await page.getByTestId("poster-preview").innerHTML()).not.toMatch(/DEMO-0001|example\.com/);
});

test("a double tap opens one share sheet, and neither cancelling nor sending claims anything", async ({
  page,
}) => {
  const sheets = await fitShareSheet(page);
  const downloads = countDownloads(page);
  await openWithHistory(page, [oneRide(40)]);
  await openImpact(page);

  await button(page, "Share").dblclick();
  await expect.poll(() => sheets.length).toBe(1);
  sheets[0]!.close("AbortError");
  await choose(page, "Story");
  await tap(page, "Share");
  await expect.poll(() => sheets.length).toBe(2);
  sheets[1]!.close();

  await expect(button(page, "Share")).toBeEnabled();
  expect(
    sheets.map(({ file }) => [file.type, PNG.sync.read(Buffer.from(file.base64, "base64")).height]),
  ).toEqual([
    ["image/png", 1080],
    ["image/png", 1920],
  ]);
  expect(await shown(page, /Shared|Couldn't|Downloading/).count()).toBe(0);
  expect(downloads()).toBe(0);
});

test("a browser that refuses to share downloads the card instead", async ({ page }) => {
  const sheets = await fitShareSheet(page);
  const downloads = countDownloads(page);
  await openWithHistory(page, [oneRide(40)]);
  await openImpact(page);

  await tap(page, "Share");
  await expect.poll(() => sheets.length).toBe(1);
  sheets[0]!.close("NotAllowedError");

  await expect(shown(page, "Downloading your card")).toBeVisible();
  await expect.poll(downloads).toBe(1);
});

test("a failed capture says so and sends nothing, and the next try works", async ({ page }) => {
  const downloads = countDownloads(page);
  await openWithHistory(page, [oneRide(40)]);
  await openImpact(page);
  await page.evaluate(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    // As when the browser has no memory left for a canvas.
    HTMLCanvasElement.prototype.getContext = () => {
      HTMLCanvasElement.prototype.getContext = getContext;
      return null;
    };
  });

  await tap(page, "Share");
  await expect(shown(page, "Couldn't share the card")).toBeVisible();
  expect(downloads()).toBe(0);

  expect(PNG.sync.read((await downloadCard(page)).bytes).width).toBe(1080);
});

test("Share on a milestone sends its card, which drops the milestone for another period", async ({
  page,
}) => {
  const downloads = countDownloads(page);
  await openWithHistory(page, [TWO_SUMMERS]);
  await expect(page.getByTestId("milestone")).toContainText("You've passed 4,000 km");

  await downloadCard(page);

  const card = page.getByTestId("poster-preview");
  await expect(card).toContainText(/Past 4,000 km/i);
  await choose(page, "Month");
  await expect(card).toContainText(/My e-bike impact/i);
  await tap(page, "Back");
  await expect(page.getByTestId("impact-summary")).toBeVisible();
  await expect(page.getByTestId("milestone")).toBeHidden();
  expect(downloads()).toBe(1);
});
