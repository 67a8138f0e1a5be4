import { readFile } from "node:fs/promises";
import { defaultImpactSettings } from "@ebike/core/impact/defaults";
import type { Figure } from "@ebike/core/impact/figures";
import type { ImpactSettings } from "@ebike/core/schemas/impactSettings";
import { expect, type Locator, type Page } from "@playwright/test";
import { addBike, type BikeDetails } from "../../apps/mobile/storage/bikes";
import { saveImpactSettings } from "../../apps/mobile/storage/impactSettings";
import { saveReading } from "../../apps/mobile/storage/readings";
import { atHour, bikeDetails, type TestPhone } from "../../apps/mobile/test/support/testPhone";
import { choose, tap } from "./rider";
import { openSeeded } from "./seededPhone";

/** The day on which these tests take place, so that months can be named. */
export const IMPACT_TODAY = "2026-10-20";

export interface History {
  addedOn: string;
  /** Odometer readings in km, by day. */
  readings: Record<string, number>;
  details?: Partial<BikeDetails>;
}

/** Two summers of commuting, with a January off. */
export const TWO_SUMMERS: History = {
  addedOn: "2025-03-10",
  readings: {
    "2025-03-31": 96,
    "2025-04-30": 281,
    "2025-05-31": 545,
    "2025-06-30": 866,
    "2025-07-31": 1_214,
    "2025-08-31": 1_440,
    "2025-09-30": 1_731,
    "2025-10-31": 1_925,
    "2025-11-30": 2_037,
    "2025-12-31": 2_100,
    "2026-01-31": 2_100,
    "2026-02-28": 2_188,
    "2026-03-31": 2_364,
    "2026-04-30": 2_622,
    "2026-05-31": 2_961,
    "2026-06-30": 3_373,
    "2026-07-31": 3_749,
    "2026-08-31": 4_040,
    "2026-09-30": 4_368,
    [IMPACT_TODAY]: 4_550,
  },
};

/** A courier's 200,000 km. */
export const TEN_YEARS: History = {
  addedOn: "2016-10-20",
  readings: {
    "2017-12-31": 11_000,
    "2018-12-31": 26_000,
    "2019-12-31": 45_000,
    "2020-12-31": 58_000,
    "2021-12-31": 79_000,
    "2022-12-31": 103_000,
    "2023-12-31": 126_000,
    "2024-12-31": 154_000,
    "2025-12-31": 180_000,
    [IMPACT_TODAY]: 200_000,
  },
};

export function oneRide(km: number, details?: Partial<BikeDetails>): History {
  return { addedOn: IMPACT_TODAY, readings: { [IMPACT_TODAY]: km }, details };
}

async function addHistory(phone: TestPhone, { addedOn, readings, details }: History): Promise<void> {
  phone.now = atHour(addedOn);
  await phone.store.write(async (tx) => {
    const bikeId = await addBike(tx, bikeDetails({ purchaseDate: addedOn, ...details }));
    for (const [date, km] of Object.entries(readings)) await saveReading(tx, bikeId, { date, km });
  });
}

/** Opens Home on `IMPACT_TODAY`. The bike added earliest is the selected one. */
export async function openWithHistory(
  page: Page,
  bikes: History[],
  settings?: Partial<ImpactSettings>,
): Promise<void> {
  await page.clock.setFixedTime(atHour(IMPACT_TODAY));
  await openSeeded(page, async (phone) => {
    for (const history of bikes) await addHistory(phone, history);
    if (settings)
      await phone.store.write((tx) =>
        saveImpactSettings(tx, { ...defaultImpactSettings("GBP"), ...settings }),
      );
  });
}

export async function openImpact(page: Page): Promise<void> {
  await page.getByTestId("impact-summary").click();
  await page.getByRole("button", { name: /^Impact settings/ }).waitFor();
}

export function group(page: Page, name: string): Locator {
  return page.getByRole("radiogroup", { name, exact: true });
}

export async function chooseHeadline(page: Page, figure: string): Promise<void> {
  await choose(group(page, "Headline"), figure);
}

/** Taps Share and returns the file that the browser saves. */
export async function downloadCard(page: Page): Promise<{ name: string; bytes: Buffer }> {
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Share")]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Checks the value on each of the named tiles. */
export async function expectFigures(page: Page, values: Partial<Record<Figure, string>>): Promise<void> {
  for (const [figure, value] of Object.entries(values))
    await expect(page.getByTestId(`figure-${figure}`).getByText(/\d/)).toHaveText(value);
}
