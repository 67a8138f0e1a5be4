import { readdirSync, readFileSync, statSync } from "node:fs";
import { scratchFolder } from "@ebike/server/test/support/scratchFolder";
import { expect, test } from "vitest";
import { addBike, editBike } from "@/storage/bikes";
import { emptyWriteAheadLog } from "@/storage/checkpoint";
import { readGarage } from "@/storage/garage";
import { NewerDatabaseError } from "@/storage/migrate";
import MIGRATIONS from "@/storage/migrations/scripts.json";
import { deleteRecord, RecordGoneError } from "@/storage/records";
import { bikeDetails, logRides, openTestPhone } from "../support/testPhone";
import { addTestBike } from "../support/testRider";

test("the bundled migrations are the SQL files", () => {
  const folder = new URL("../../storage/migrations/", import.meta.url);
  const files = readdirSync(folder).filter((name) => name.endsWith(".sql"));
  expect(MIGRATIONS).toEqual(files.map((name) => readFileSync(new URL(name, folder), "utf8")));
});

test("a failed write leaves nothing, and takes no other write with it", async () => {
  const { store } = await openTestPhone();
  const failing = store.write(async (tx) => {
    await addBike(tx, bikeDetails({ name: "Lost" }));
    throw new Error("interrupted");
  });
  const meanwhile = store.write((tx) => addBike(tx, bikeDetails({ name: "Kept" })));
  await expect(failing).rejects.toThrow("interrupted");
  await meanwhile;
  expect((await store.read(readGarage)).map(({ bike, histories }) => [bike.name, histories.length])).toEqual([
    ["Kept", 5],
  ]);
});

test("a full disk refuses the write whole, and the next one works once there is room", async () => {
  const phone = await openTestPhone();
  const bike = await addTestBike(phone);
  phone.sqlite.pragma("max_page_count = 1");
  await expect(logRides(phone.store, bike.id, 500)).rejects.toThrow();
  expect((await bike.read()).riding.latest.km).toBe(0);
  phone.sqlite.pragma("max_page_count = 100000");
  await bike.log(12);
  expect((await bike.read()).riding.latest.km).toBe(12);
});

test("emptying the write-ahead log leaves the next launch nothing to replay, and loses nothing", async () => {
  const file = `${await scratchFolder()}/phone.db`;
  const phone = await openTestPhone({ file });
  await (await addTestBike(phone)).log(12);
  expect(statSync(`${file}-wal`).size).toBeGreaterThan(0);

  await emptyWriteAheadLog(phone.store);

  expect(statSync(`${file}-wal`).size).toBe(0);
  const { store } = await openTestPhone({ file });
  expect(await store.read(readGarage)).toMatchObject([{ riding: { latest: { km: 12 } } }]);
});

test("a database from a newer version is refused and left untouched", async () => {
  const phone = await openTestPhone();
  await addTestBike(phone);
  phone.sqlite.pragma(`user_version = ${MIGRATIONS.length + 1}`);
  const before = phone.sqlite.serialize();
  await expect(phone.relaunch()).rejects.toThrow(NewerDatabaseError);
  expect(phone.sqlite.serialize().equals(before)).toBe(true);
});

test("an edit is stamped after the version that it changes, though the clock went back", async () => {
  const phone = await openTestPhone();
  const bike = await addTestBike(phone);
  const added = phone.now;
  phone.now -= 86_400_000;
  await phone.store.write((tx) => editBike(tx, bike.id, { name: "Renamed" }));
  expect((await bike.read()).bike).toMatchObject({ name: "Renamed", updatedAt: added + 1 });
});

test("deleting a bike removes its records and leaves one marker", async () => {
  const phone = await openTestPhone();
  const bike = await addTestBike(phone);
  await bike.log(50);
  await bike.markDone("basic", 50);
  await phone.store.write((tx) => deleteRecord(tx, "bikes", bike.id));
  const counts = ["bikes", "readings", "serviceItems", "serviceRecords", "deletions"].map((table) =>
    phone.sqlite.prepare(`select count(*) from ${table}`).pluck().get(),
  );
  expect(counts).toEqual([0, 0, 0, 0, 1]);
  await expect(bike.log(60)).rejects.toThrow(RecordGoneError);
});
