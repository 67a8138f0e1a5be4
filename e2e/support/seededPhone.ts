import type { Page } from "@playwright/test";
import { addBike, type BikeDetails } from "../../apps/mobile/storage/bikes";
import {
  atHour,
  bikeDetails,
  logRides,
  openTestPhone,
  type TestPhone,
} from "../../apps/mobile/test/support/testPhone";
import { daysAgo } from "./rider";

/** In a browser, expo-sqlite keeps a database and its log in pooled files, each behind a header that names it. */
async function overwriteDatabase(base64: string): Promise<boolean> {
  const headerSize = 4096;
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
  for await (const handle of pool.values()) {
    if (handle.kind !== "file") continue;
    const header = await (await handle.getFile()).slice(0, headerSize).text();
    // The page that was just left may still hold the file.
    const file = await handle.createWritable({ keepExistingData: true }).catch(() => null);
    if (file === null) return false;
    await file.truncate(headerSize);
    if (header.includes(".db\0"))
      await file.write({ type: "write", position: headerSize, data: Uint8Array.fromBase64(base64) });
    await file.close();
  }
  return true;
}

/** Opens the app, past onboarding, on a database that `prepare` filled through the app's own storage code. */
export async function openSeeded(page: Page, prepare: (phone: TestPhone) => Promise<unknown>): Promise<void> {
  const phone = await openTestPhone({ now: Date.now() });
  await prepare(phone);
  await page.goto("/");
  await page.getByRole("button", { name: "Skip" }).click();
  await page.getByRole("tablist").waitFor();
  await page.goto("/health");
  const base64 = phone.sqlite.serialize().toString("base64");
  while (!(await page.evaluate(overwriteDatabase, base64))) await page.waitForTimeout(50);
  await page.goto("/");
}

/** Adds a bike bought `days` ago and ridden about 12 km a day since, in `count` readings. */
export async function addRiddenBike(
  phone: TestPhone,
  count: number,
  days = count,
  details: Partial<BikeDetails> = {},
): Promise<string> {
  const { now, store } = phone;
  phone.now = atHour(daysAgo(days));
  const bikeId = await store.write((tx) => addBike(tx, bikeDetails({ purchaseDate: tx.today, ...details })));
  phone.now = now;
  await logRides(store, bikeId, count, days);
  return bikeId;
}
