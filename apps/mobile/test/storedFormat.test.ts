import { readFileSync } from "node:fs";
import { serviceItemId } from "@ebike/core/service/itemId";
import {
  startOnVersion1Database,
  VERSION_1_RIDER,
  VERSION_1_TIME,
} from "@ebike/server/test/support/version1Server";
import Database from "better-sqlite3";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import "@/utils/i18n";
import { mergeGuestData } from "@/storage/account/ownership";
import { readSignedInUser } from "@/storage/account/signedInUser";
import { readGarage } from "@/storage/garage";
import { readImpactSettings } from "@/storage/impactSettings";
import { readPreferences } from "@/storage/preferences";
import { refreshReminders } from "@/storage/reminders";
import { postRequest, sendQueuedRequests } from "@/storage/requestQueue";
import { followUpAttempt, readLastAttempt } from "@/storage/shop/attempt";
import { readCartLines } from "@/storage/shop/cart";
import { readSyncProgress } from "@/storage/sync/progress";
import ASYNC_STORAGE from "./fixtures/async-storage-v1.json";
import { recordingNotifier } from "./support/recordingNotifier";
import { inIdOrder, openSyncingPhone } from "./support/syncingPhone";
import { atHour, openTestPhone } from "./support/testPhone";

vi.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "en-GB", regionCode: "GB" }] }));

const dump = readFileSync(new URL("fixtures/database-v1.sql", import.meta.url), "utf8");
const file = new Database().exec(dump).serialize();

describe("a phone's database of version 1", () => {
  test("still holds its bikes, requests, settings, cart, order and account", async () => {
    const { store } = await openTestPhone({ file });
    expect(await store.read(readGarage)).toMatchObject([
      {
        bike: { name: "Vélo de ville", warrantyEnd: "2028-05-06", makerModel: { name: "City 500" } },
        riding: { latest: { km: 2_050.5, date: "2027-01-06" } },
        histories: [1_200, null, 2_000, 5_000, 6_000].map((intervalKm) => ({ intervalKm })),
        newestRecords: { basic: { km: 1_200, date: "2027-01-05" }, tires: null },
        requests: [
          { state: "sent", kinds: ["seasonal", "tires"] },
          { state: "queued", kinds: ["brakePads"] },
        ],
      },
      { bike: { name: "Tourer", units: "mi", ownerId: null }, riding: { latest: { km: 160.9344 } } },
    ]);
    expect(await store.read(readImpactSettings)).toMatchObject({ carShare: 0.8, fuelPrice: 1.7 });
    expect(await store.read(readCartLines)).toMatchObject([{ productId: "u-lock", qty: 2 }]);
    expect(await store.read(readLastAttempt)).toMatchObject({ stage: "paid", order: { totalCents: 4_990 } });
    expect(await store.read(readSignedInUser)).toMatchObject({ email: VERSION_1_RIDER.email });
    expect(await store.read(readSyncProgress)).toEqual({ syncedAt: VERSION_1_TIME, waiting: 1 });
  });

  test("does not repeat a reminder that it has shown", async () => {
    const { store } = await openTestPhone({ file });
    const [{ bike }] = await store.read(readGarage);
    const notifier = recordingNotifier();
    await refreshReminders(store, notifier, atHour("2027-01-10"));
    const remindedOf = notifier.pending.map(({ itemId }) => itemId);
    expect(remindedOf).toContain(serviceItemId(bike.id, "basic"));
    expect(remindedOf).not.toContain(serviceItemId(bike.id, "brakePads"));
  });

  test("sends what it had waiting, and places what it had parked", async () => {
    const server = await startOnVersion1Database();
    const phone = await openSyncingPhone(await server.listen(), VERSION_1_TIME, file);
    phone.keychain = VERSION_1_RIDER.token;
    await phone.store.write(mergeGuestData);
    await phone.sync();
    await sendQueuedRequests(phone.store, (request) => postRequest(phone, request));

    const cloud = (await phone.http.get("/export")).data;
    expect(await phone.records()).toEqual(inIdOrder(cloud));
    expect(cloud.readings.map(({ readingKm }) => readingKm)).toEqual([160.9344, 321.8688, 1_200, 2_050.5]);
    expect(cloud.serviceRequests.map(({ kind }) => kind).sort()).toEqual(["brakePads", "seasonal"]);
    const { key, order } = await phone.store.read(readLastAttempt);
    expect(await followUpAttempt(phone.store, phone.http, key)).toMatchObject(order);
  });
});

test("preferences of version 1 still hold", async () => {
  // Outside a phone, AsyncStorage reads the browser's storage.
  vi.stubGlobal("window", { localStorage: { getItem: (key) => ASYNC_STORAGE[key] ?? null } });
  onTestFinished(() => void vi.unstubAllGlobals());
  const [city, tourer] = await (await openTestPhone({ file })).store.read(readGarage);
  expect(await readPreferences()).toMatchObject({
    isOnboarded: true,
    selectedBikeId: tourer.bike.id,
    units: "mi",
    contact: { contactName: "Test Rider", contactPhone: "+1 202 555 0101" },
    hasAskedToNotify: true,
    fuelUnit: "gallon",
    seenMilestones: { [city.bike.id]: ["1000km"] },
  });
});
