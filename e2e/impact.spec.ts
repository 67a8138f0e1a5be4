import type { Page } from "@playwright/test";
import {
  expectFigures,
  group,
  oneRide,
  openImpact,
  openWithHistory,
  TEN_YEARS,
  TWO_SUMMERS,
} from "./support/impact";
import {
  addBike,
  button,
  choose,
  field,
  fill,
  logReading,
  shown,
  skipOnboarding,
  tap,
} from "./support/rider";
import { expect, test } from "./support/test";

const openSettings = (page: Page) => tap(page, /^Impact settings/);

test("with no distance it says what to do, and a previous owner's distance never counts", async ({
  page,
}) => {
  await skipOnboarding(page);
  await addBike(page, { "Starting odometer": "8000" });
  await expect(page.getByTestId("impact-summary")).toContainText("Update the odometer after a ride");
  await expect(page.getByTestId("milestone")).toBeHidden();
  await openImpact(page);
  await expect(shown(page, "Everything past the starting 8,000 km counts")).toBeVisible();
  await expect(button(page, "Share")).toBeDisabled();

  await tap(page, "Update odometer");
  await fill(page, { Reading: "8003" });
  await tap(page, "Save");

  await expectFigures(page, {
    distance: "3 km",
    co2: "0.28 kg",
    money: "£0.20",
    trees: "0.01",
    fuel: "0.12 L",
    calories: "75 kcal",
  });
  await expect(button(page, "Share")).toBeEnabled();
});

test("all time, a year or a month, stepping as far as the history goes", async ({ page }) => {
  await openWithHistory(page, [TWO_SUMMERS]);
  await openImpact(page);
  const card = page.getByTestId("poster-preview");
  await expectFigures(page, { distance: "4,550 km" });
  await expect(card).toContainText("Since Mar 2025");

  await choose(page, "Year");
  await expectFigures(page, { distance: "2,450 km" });
  await expect(card).toContainText("2026 so far");
  await expect(button(page, "Next year")).toBeDisabled();
  await tap(page, "Previous year");
  await expectFigures(page, { distance: "2,100 km", fuel: "84 L" });
  await expect(button(page, "Previous year")).toBeDisabled();

  await choose(page, "Month");
  await expect(page.getByTestId("impact-period")).toHaveText("Oct 2025");
  await expectFigures(page, { distance: "194 km" });
  for (let step = 0; step < 3; step++) await tap(page, "Next month");
  await expect(shown(page, "No riding logged in Jan 2026")).toBeVisible();
  await expect(button(page, "Share")).toBeDisabled();
});

test("one bike is in its own unit, and all bikes are in the account's", async ({ page }) => {
  await openWithHistory(page, [{ ...TWO_SUMMERS, details: { units: "mi" } }, oneRide(950, { startKm: 500 })]);
  await openImpact(page);
  await expectFigures(page, { distance: "2,827.2 mi", fuel: "182 L" });

  await choose(page, "All bikes");

  await expectFigures(page, { distance: "5,000 km", fuel: "200 L" });
  await expect(page.getByTestId("chart-readout")).toContainText("632 km");
});

test("the chart gives each month's value, to a tap and to a screen reader", async ({ page }) => {
  await openWithHistory(page, [TWO_SUMMERS]);
  await openImpact(page);
  const readout = page.getByTestId("chart-readout");
  await expect(readout).toHaveText("182 kmDistance ridden in Oct 2026");

  await choose(page, "Jun 2026: 412 km ridden");
  await expect(readout).toHaveText("412 kmDistance ridden in Jun 2026");
  await choose(group(page, "Figure in the chart"), "Money");
  await expect(readout).toHaveText("£28.02Money saved in Jun 2026");
  await expect(page.getByRole("radio", { name: "Jun 2026: £28.02 saved" })).toBeChecked();
  await choose(page, "Jan 2026: £0.00 saved");
  await expect(readout).toHaveText("£0.00Money saved in Jan 2026");
});

test("the chart crosses ten years a year at a time, without drawing them all", async ({ page }) => {
  await openWithHistory(page, [TEN_YEARS]);
  await openImpact(page);
  const bars = group(page, "By month");
  await bars.scrollIntoViewIfNeeded();
  await expect(bars.getByRole("radio", { name: "Oct 2026" })).toBeInViewport({ ratio: 0.9 });
  expect(await bars.getByRole("radio").count()).toBeLessThan(50);

  for (let year = 0; year < 10; year++) await tap(page, "A year earlier");

  await expect(bars.getByRole("radio", { name: "Oct 2016", checked: true })).toBeInViewport({ ratio: 0.9 });
  await expect(button(page, "A year earlier")).toBeDisabled();
});

test("settings change the totals as they are typed, restate the history, and can be reset", async ({
  page,
}) => {
  await openWithHistory(page, [{ addedOn: "2025-05-01", readings: { "2025-05-31": 1_000 } }]);
  await openImpact(page);
  await openSettings(page);
  const preview = page.getByTestId("settings-preview");
  await expect(preview).toContainText("92.4 kg");
  await fill(page, { "Car share": "100" });
  await expect(preview).toContainText("184.8 kg");
  await fill(page, { "Car fuel use": "6,5", "Fuel price": "1,70", Currency: " chf " });
  await expect(preview).toContainText("CHF 110.50");
  await tap(page, "Save");

  await expectFigures(page, { fuel: "65 L", money: "CHF 110.50" });
  await expect(page.getByTestId("poster-preview")).toContainText(
    "100% of the distance replaced a car at 6.5 L/100 km",
  );
  await page.reload();
  await expect(page.getByTestId("impact-summary")).toContainText("CHF 110.50");

  await openImpact(page);
  await openSettings(page);
  await tap(page, "Reset to defaults");
  await tap(page, "Back");
  await expect(shown(page, "Discard what you typed?")).toBeVisible();
  await tap(page, "Cancel");
  await tap(page, "Save");
  await expectFigures(page, { fuel: "40 L", money: "£68.00" });
});

test("bad settings are refused by name, and a car share of 0 still counts calories", async ({ page }) => {
  await openWithHistory(page, [oneRide(80)]);
  await openImpact(page);
  await openSettings(page);
  await fill(page, { "Car share": "101", "Car fuel use": "thirsty", "Fuel price": "", Currency: "€" });
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toHaveText([
    "Must be between 0 and 100",
    /^Enter a number/,
    "This can't be empty",
    /^Use a three-letter code/,
  ]);

  await tap(page, "Reset to defaults");
  await fill(page, { "Car share": "0" });
  await tap(page, "Save");

  await expectFigures(page, { co2: "0 kg", money: "£0.00", calories: "2,000 kcal" });
  await expect(group(page, "Headline").getByRole("radio", { checked: true })).toHaveText("Distance");
  await tap(page, "Back");
  await expect(page.getByTestId("impact-summary")).toContainText(/80 km ridden.*2,000 kcal/);
});

test("the formulas show the rider's own numbers, in mpg and gallons for one who chose them", async ({
  page,
}) => {
  await openWithHistory(page, [oneRide(1_609.344, { units: "mi" })]);
  await openImpact(page);
  const sums = page.getByTestId("impact-method").getByText(" = ");
  await expect(sums).toHaveText([
    "1,000 mi × 50% = 500 mi",
    "804.7 km × 8 L/100 km = 64.4 L",
    "64.4 L × 2.31 kg per litre = 148.7 kg",
    "64.4 L × £1.70 per litre = £109.44",
    "148.7 kg ÷ 21 kg per tree per year = 7.1",
    "1,000 mi × 40.23 kcal per mi = 40,234 kcal",
  ]);

  await openSettings(page);
  await choose(page, "US gallons");
  await expect(field(page, "Car fuel use")).toHaveValue("29.4");
  await expect(field(page, "Fuel price")).toHaveValue("6.435");
  await fill(page, { "Car fuel use": "25", "Fuel price": "3.50" });
  await tap(page, "Save");

  await expect(sums).toContainText([
    "500 mi ÷ 25 mpg = 20 US gal",
    "20 US gal × £3.50 per US gallon = £70.00",
  ]);
  await openSettings(page);
  await choose(page, "Litres");
  await expect(field(page, "Car fuel use")).toHaveValue("9.41");
});

for (const [locale, money] of Object.entries({ "de-DE": "68,00 €", "ja-JP": "￥68", "en-US": "$68.00" })) {
  test(`the currency starts as the region's in ${locale}`, async ({ anotherPhone }) => {
    const page = await anotherPhone({ locale });
    await openWithHistory(page, [oneRide(1_000)]);
    await openImpact(page);
    await expectFigures(page, { money });
  });
}

test("each milestone is noted on Home until it is dismissed", async ({ page }) => {
  await skipOnboarding(page);
  await addBike(page, { "Starting odometer": "450" });
  const note = page.getByTestId("milestone");
  await logReading(page, 549);
  await expect(page.getByTestId("impact-summary")).toContainText("99 km");
  await expect(note).toBeHidden();

  await logReading(page, 550);
  await expect(note).toContainText("You've passed 100 km");
  await tap(note, "Dismiss");
  await expect(note).toBeHidden();
  await page.reload();
  await expect(page.getByTestId("impact-summary")).toContainText("100 km");
  await expect(note).toBeHidden();

  await logReading(page, 680);
  await expect(note).toContainText("Your first tree");
  await logReading(page, 1_460);
  await expect(note).toContainText("You've passed 1,000 km");
  await tap(note, "Dismiss");
  await expect(note).toBeHidden();
});
