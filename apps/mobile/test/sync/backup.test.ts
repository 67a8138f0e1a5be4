import { readFileSync } from "node:fs";
import { defaultImpactSettings } from "@ebike/core/impact/defaults";
import { EXPORT_FILE_BIKES, EXPORT_FILE_BYTES } from "@ebike/core/sync/limits";
import { sampleRequest } from "@ebike/server/test/support/sampleRequest";
import { afterAll, beforeEach, describe, expect, test, vi } from "vitest";
import { exportFromDevice, exportFromServer, openExportFile } from "@/storage/backup/exportFile";
import { restoreRecords } from "@/storage/backup/restore";
import { editBike } from "@/storage/bikes";
import { readGarage } from "@/storage/garage";
import { readImpactSettings, saveImpactSettings } from "@/storage/impactSettings";
import { lookUpSerial } from "@/storage/makerCatalogue";
import { deleteRecord } from "@/storage/records";
import { queueRequest } from "@/storage/requests";
import { startSyncRig, syncAll } from "../support/syncingPhone";
import { logRides } from "../support/testPhone";
import { addTestBike } from "../support/testRider";

const FIXTURE = readFileSync(new URL("../fixtures/export-v1.json", import.meta.url), "utf8");
const NOTHING = { bikes: 0, serviceItems: 0, readings: 0, serviceRecords: 0, impactSettings: 0 };

const rig = await startSyncRig();
afterAll(rig.server.close);

const open = (content) => openExportFile(new Blob([content]));
const exportOf = (device) => device.store.read((db) => exportFromDevice(db, device.now));

async function restore(device, file, bringBack = []) {
  const set = await open(file);
  return device.store.write((tx) => restoreRecords(tx, set, { bringBack }));
}

describe("restoring", () => {
  let phone, bike, recordId, file;
  const remove = (type, id) => phone.store.write((tx) => deleteRecord(tx, type, id));

  beforeEach(async () => {
    phone = await rig.openPhone();
    bike = await addTestBike(
      phone,
      { name: 'Vélo "rouge" 🚲', units: "mi" },
      await lookUpSerial(phone.http, "DEMO-0001"),
    );
    await bike.log(123.4 * 1.609344);
    recordId = await bike.markDone("tires", 100);
    await phone.store.write((tx) => saveImpactSettings(tx, defaultImpactSettings("CHF")));
    file = await exportOf(phone);
  });

  test("onto a wiped phone gives the same data, and a second time changes nothing", async () => {
    const wiped = await rig.openPhone();
    const { written } = await restore(wiped, file);
    expect(written).toEqual({ bikes: 1, serviceItems: 5, readings: 1, serviceRecords: 1, impactSettings: 1 });
    expect(await restore(wiped, file)).toEqual({ written: NOTHING, deletedBikes: [], deletedRecords: 0 });
    expect(await exportOf(wiped)).toBe(file);
    expect(await wiped.store.read(readGarage)).toEqual(await phone.store.read(readGarage));
  });

  test("takes the server's export just as well", async () => {
    await phone.signIn(await rig.addRider());
    await phone.sync();
    const wiped = await rig.openPhone();
    await restore(wiped, await exportFromServer(phone.http));
    expect(await exportOf(wiped)).toBe(file);
  });

  test("an old file undoes nothing, and a newer one brings an old phone up to date", async () => {
    await phone.store.write((tx) => editBike(tx, bike.id, { name: "Renamed" }));
    await phone.store.write((tx) => saveImpactSettings(tx, defaultImpactSettings("EUR")));
    await bike.log(300);
    await remove("serviceRecords", recordId);
    const latest = await phone.records();
    expect(await restore(phone, file)).toEqual({ written: NOTHING, deletedBikes: [], deletedRecords: 1 });
    expect(await phone.records()).toEqual(latest);

    const old = await rig.openPhone();
    await restore(old, file);
    await restore(old, await exportOf(phone));
    expect(await old.records()).toEqual({
      ...latest,
      serviceRecords: [expect.objectContaining({ id: recordId })],
    });
  });

  test("names a bike deleted since, and brings it back once when asked, however often it was deleted", async () => {
    const { id, name } = (await bike.read()).bike;
    for (let round = 0; round < 3; round++) {
      await remove("bikes", (await phone.records()).bikes[0].id);
      expect(await restore(phone, file)).toMatchObject({ written: NOTHING, deletedBikes: [{ id, name }] });
      expect((await restore(phone, file, [id])).written).toMatchObject({
        bikes: 1,
        serviceItems: 5,
        readings: 1,
      });
      for (const again of [[], [id]])
        expect(await restore(phone, file, again)).toMatchObject({ written: NOTHING, deletedBikes: [] });
      expect(await phone.store.read(readGarage)).toMatchObject([
        { bike: { name }, histories: { length: 5 }, newestRecords: { tires: { km: 100 } } },
      ]);
    }
  });

  test("onto a signed-in phone adds to the account, and two phones that both do so add it once", async () => {
    const rider = await rig.addRider();
    const phones = [await rig.phoneOf(rider), await rig.phoneOf(rider)];
    for (const each of phones) await restore(each, file);
    await syncAll(...phones);
    const original = await phone.records();
    const impactSettings = [{ ...original.impactSettings[0], id: rider.userId }];
    expect(await rig.cloudOf(rider)).toEqual({ ...original, impactSettings });
  });

  test("a restored bike survives its old deletion arriving afterwards, as the same copy on every phone", async () => {
    const rider = await rig.addRider();
    await phone.signIn(rider);
    await phone.sync();
    await remove("bikes", bike.id);
    await phone.sync();
    const unsynced = await rig.openPhone();
    await unsynced.signIn(rider);
    await restore(unsynced, file);
    await unsynced.store.write((tx) => queueRequest(tx, sampleRequest({ bikeId: bike.id }), {}));
    await syncAll(unsynced);
    expect(await unsynced.store.read(readGarage)).toMatchObject([
      { requests: [{ state: "queued", kinds: ["basic"] }] },
    ]);
    expect((await rig.cloudOf(rider)).readings).toHaveLength(1);

    await restore(phone, file, [bike.id]);
    await syncAll(phone, unsynced);
    const cloud = await rig.cloudOf(rider);
    expect(Object.values(cloud).map(({ length }) => length)).toEqual([1, 5, 1, 1, 1]);
    expect([await phone.records(), await unsynced.records()]).toEqual([cloud, cloud]);

    await remove("bikes", cloud.bikes[0].id);
    await syncAll(phone, unsynced);
    expect((await unsynced.records()).bikes).toEqual([]);
  });

  test("on a full disk changes nothing", async () => {
    await logRides(phone.store, bike.id, 2_000);
    const full = await rig.openPhone();
    full.sqlite.pragma("max_page_count = 1");
    await expect(restore(full, await exportOf(phone))).rejects.toThrow("full");
    expect(Object.values(await full.records()).flat()).toEqual([]);
  });

  test("writes 36,500 readings in batches", async () => {
    await logRides(phone.store, bike.id, 36_499, 3_650);
    const [large, wiped] = [await exportOf(phone), await rig.openPhone()];
    const statements = vi.spyOn(wiped.sqlite, "prepare");
    expect((await restore(wiped, large)).written.readings).toBe(36_500);
    expect(statements.mock.calls.length).toBeLessThan(200);
    expect((await exportOf(wiped)) === large).toBe(true);
  });
});

describe("the export file", () => {
  const edited = (change) => {
    const file = JSON.parse(FIXTURE);
    change(file);
    return JSON.stringify(file);
  };

  test("of version 1 still opens", async () => {
    const phone = await rig.openPhone();
    await restore(phone, FIXTURE);
    expect(await phone.store.read(readGarage)).toMatchObject([
      {
        bike: { name: "Vélo de ville", serial: "DEMO-0001", makerModel: { name: "City 500" } },
        riding: { latest: { km: 1_250.5, date: "2027-01-06" } },
        newestRecords: { basic: { km: 1_200, date: "2027-01-05" }, tires: null },
      },
      { bike: { name: "Tourer", units: "mi", serial: null }, riding: { latest: { km: 160.9344 } } },
    ]);
    expect((await phone.records()).serviceRecords).toMatchObject([
      { notes: "New chain\nand “pads”", cost: 39.9 },
    ]);
    expect(await phone.store.read(readImpactSettings)).toMatchObject({ carShare: 0.8, currency: "EUR" });
  });

  test.each([
    ["a byte-order mark and Windows line ends", `\ufeff${FIXTURE.replaceAll("\n", "\r\n")}`],
    ["UTF-16, as PowerShell saves it", Buffer.from(`\ufeff${FIXTURE}`, "utf16le")],
    ["fields that it does not know", edited((file) => (file.bikes[0].ownerId = file.comment = "x"))],
  ])("reads the same with %s", async (_form, content) => {
    expect(await open(content)).toEqual(await open(FIXTURE));
  });

  test("is known to be cut off wherever it ends", async () => {
    for (let length = 40; length < FIXTURE.trimEnd().length; length += 37)
      expect(await open(FIXTURE.slice(0, length))).toEqual({ problem: "cutOff" });
  });

  test.each([
    ["cutOff", ""],
    ["foreign", '{"version": 1, "bikes": []}'],
    ["foreign", "date,km\n2027-01-06,12"],
    ["foreign", Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0xff])],
    ["foreign", `${"[".repeat(50_000)}"ebike-tracker-export"${"]".repeat(50_000)}`],
    ["newer", edited((file) => Object.assign(file, { version: 2, bikes: "another shape" }))],
    ["tooLarge", edited((file) => (file.bikes = Array(EXPORT_FILE_BIKES + 1).fill({})))],
  ])("is refused as %s", async (problem, content) => {
    expect(await open(content)).toEqual({ problem });
  });

  test.each([
    ["version", (file) => delete file.version],
    ["readings", (file) => delete file.readings],
    ["readings[1].date", (file) => (file.readings[1].date = "06/01/2027")],
    ["readings[0].readingKm", (file) => (file.readings[0].readingKm = "12,5")],
    ["serviceItems[0].bikeId", (file) => file.bikes.shift()],
    ["serviceItems[0].id", (file) => (file.serviceItems[0].kind = "tires")],
    ["bikes[1]", (file) => (file.bikes[1] = null)],
  ])("is refused with the place of its fault, %s", async (place, change) => {
    expect(await open(edited(change))).toEqual({ problem: "damaged", place });
  });

  test("is not read at all when it is too large", async () => {
    const arrayBuffer = vi.fn();
    expect(await openExportFile({ size: EXPORT_FILE_BYTES + 1, arrayBuffer })).toEqual({
      problem: "tooLarge",
    });
    expect(arrayBuffer).not.toHaveBeenCalled();
  });
});
