import { mkdir, writeFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import {
  chooseHeadline,
  downloadCard,
  group,
  IMPACT_TODAY,
  oneRide,
  openImpact,
  openWithHistory,
  TEN_YEARS,
  TWO_SUMMERS,
} from "../support/impact";
import { choose, fill, LONGEST_NAME, shown, tap } from "../support/rider";
import { test } from "../support/test";

/** Saves the real shared image in both shapes. */
async function saveCards(page: Page, name: string) {
  await mkdir("screens", { recursive: true });
  for (const shape of ["Story", "Square"]) {
    await choose(page, shape);
    await writeFile(`screens/card-${name}-${shape.toLowerCase()}.png`, (await downloadCard(page)).bytes);
  }
}

test("impact before the first ride", async ({ page, shot }) => {
  await openWithHistory(page, [{ addedOn: IMPACT_TODAY, readings: {}, details: { startKm: 1_200 } }]);
  await page.getByTestId("impact-summary").waitFor();
  await shot("impact-home-empty");
  await openImpact(page);
  await shot("impact-empty");
});

test("impact over two summers", async ({ page, shot }) => {
  await openWithHistory(page, [TWO_SUMMERS]);
  await page.getByTestId("milestone").waitFor();
  await shot("impact-home-milestone");
  await openImpact(page);
  await shot("impact");
  await choose(page, "Year");
  await choose(page, "Story");
  await chooseHeadline(page, "Trees");
  await choose(group(page, "Figure in the chart"), "Money");
  await tap(page, "Previous year");
  await shot("impact-year");
  await tap(page, "Next year");
  await choose(page, "Month");
  for (let step = 0; step < 8; step++) await tap(page, "Previous month");
  await shot("impact-month");
  await tap(page, "Previous month");
  await shot("impact-month-empty");
});

test("impact of several bikes, and its settings in miles", async ({ page, shot }) => {
  await openWithHistory(page, [{ ...TEN_YEARS, details: { name: LONGEST_NAME, units: "mi" } }, TWO_SUMMERS], {
    currency: "CHF",
  });
  await openImpact(page);
  await choose(page, "All bikes");
  await shot("impact-all-bikes");
  await choose(page, "This bike");
  await tap(page, /^Impact settings/);
  await choose(page, "US gallons");
  await shot("impact-settings");
  await fill(page, { "Car share": "120", "Car fuel use": "0", "Fuel price": "", Currency: "€" });
  await tap(page, "Save");
  await shot("impact-settings-errors");
});

test("impact at the first tree, and a share that fails", async ({ page, shot }) => {
  await openWithHistory(page, [oneRide(230)]);
  await page.getByTestId("milestone").waitFor();
  await shot("impact-home-tree");
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await tap(page, "Share");
  await shown(page, "Couldn't share the card").waitFor();
  await shot("impact-share-failed");
});

test("impact cards by period", async ({ page }) => {
  await openWithHistory(page, [TWO_SUMMERS]);
  await openImpact(page);
  await saveCards(page, "all-time");
  await choose(page, "Year");
  await chooseHeadline(page, "Trees");
  await saveCards(page, "year");
  await choose(page, "Month");
  await chooseHeadline(page, "Calories");
  await saveCards(page, "month");
});

test("impact card for a milestone", async ({ page }) => {
  await openWithHistory(page, [TWO_SUMMERS]);
  await downloadCard(page);
  await saveCards(page, "milestone");
});

for (const { name, history, settings, headline } of [
  { name: "3-km", history: oneRide(3), headline: "CO₂" },
  { name: "200000-km", history: TEN_YEARS, headline: "Distance" },
  { name: "miles", history: { ...TWO_SUMMERS, details: { units: "mi" as const } }, headline: "Distance" },
  { name: "jpy", history: TEN_YEARS, settings: { currency: "JPY", fuelPrice: 175 }, headline: "Money" },
  { name: "chf", history: TEN_YEARS, settings: { currency: "CHF", fuelPrice: 1.85 }, headline: "Fuel" },
]) {
  test(`impact card for ${name}`, async ({ page }) => {
    await openWithHistory(page, [history], settings);
    await openImpact(page);
    await chooseHeadline(page, headline);
    await saveCards(page, name);
  });
}
