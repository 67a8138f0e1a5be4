import { serviceItemId } from "@ebike/core/service/itemId";
import { ACCOUNT_BYTES, PAGE_RECORDS } from "@ebike/core/sync/limits";
import { users } from "@ebike/server/accounts/tables";
import { records } from "@ebike/server/sync/tables";
import { eq } from "drizzle-orm";
import { afterAll, beforeEach, expect, test, vi } from "vitest";
import { editBike } from "@/storage/bikes";
import { readGarage } from "@/storage/garage";
import { deleteRecord, updateRecord } from "@/storage/records";
import { OFFLINE, REPLY_LOST, SOUND, startSyncRig, syncAll } from "../support/syncingPhone";
import { logRides } from "../support/testPhone";
import { addTestBike } from "../support/testRider";

const DAY = 86_400_000;
const rig = await startSyncRig();
afterAll(rig.server.close);

let rider, one, other;
beforeEach(async () => {
  rider = await rig.addRider();
  [one, other] = [await rig.phoneOf(rider), await rig.phoneOf(rider)];
});

const rename = (phone, id, name) => phone.store.write((tx) => editBike(tx, id, { name }));
const bikeNames = async (phone) => (await phone.records()).bikes.map(({ name }) => name);

function noteCalls(phone) {
  const calls = [];
  phone.wire = (send, call) => send().finally(() => calls.push(`${call.method} ${call.url}`));
  return calls;
}

test("statuses follow what arrives, and are never sent", async () => {
  const bike = await addTestBike(one);
  await bike.log(1_001);
  await syncAll(one, other);
  expect(await other.store.read(readGarage)).toEqual(await one.store.read(readGarage));
  expect((await bike.item("basic")).status).toBe("overdue");
  expect(JSON.stringify(await rider.pull())).not.toMatch(/status|lastDone|ownerId|pending/);
});

test("it counts waiting changes, and notes the time only of a complete sync", async () => {
  const before = one.now;
  await (await addTestBike(one)).log(10);
  one.now += 1_000;
  one.wire = OFFLINE;
  await expect(one.sync()).rejects.toThrow("offline");
  expect(await one.progress()).toEqual({ syncedAt: before, waiting: 7 });
  one.wire = SOUND;
  expect(await one.sync()).toBe("synced");
  expect(await one.progress()).toEqual({ syncedAt: one.now, waiting: 0 });
});

test("with nothing new it makes one call, gets none of its own records back, and wakes no screen", async () => {
  await addTestBike(one);
  await one.sync();
  const [calls, onWrite] = [noteCalls(one), vi.fn()];
  one.store.subscribe(onWrite);
  await one.sync();
  expect(calls).toEqual(["get /sync"]);
  expect(onWrite).not.toHaveBeenCalled();
});

test("a Wi-Fi sign-in page acknowledges nothing", async () => {
  await addTestBike(one);
  one.wire = (send, config) =>
    config.method === "get" ? send() : Promise.resolve({ status: 200, data: "<h1>Wi-Fi</h1>", config });
  await expect(one.sync()).rejects.toThrow();
  expect((await one.progress()).waiting).toBe(6);
});

test("an edit made while its record's push is in flight is sent too, on a fast clock as well", async () => {
  one.now += DAY;
  const { id } = await addTestBike(one);
  one.wire = async (send, call) => {
    if (call.url !== "/sync/bikes") return send();
    one.wire = SOUND;
    return send().finally(() => rename(one, id, "A change in flight"));
  };
  await syncAll(one, other);
  expect([await bikeNames(one), await bikeNames(other)]).toEqual([
    ["A change in flight"],
    ["A change in flight"],
  ]);
});

test("a slow clock's edit beats the fast clock's version that it changes, even when that is resent", async () => {
  const { id } = await addTestBike(one);
  await one.sync();
  one.now += DAY;
  other.now -= DAY;
  await rename(one, id, "Fast");
  one.wire = (send, call) => (call.method === "put" ? REPLY_LOST : SOUND)(send, call);
  await expect(one.sync()).rejects.toThrow();
  await other.sync();
  await rename(other, id, "Slow, but later");
  await other.sync();

  rig.time.now += 60_000;
  one.wire = SOUND;
  await syncAll(one, other);
  expect([await bikeNames(one), await bikeNames(other)]).toEqual([["Slow, but later"], ["Slow, but later"]]);
});

test("a deleted bike is not revived by later edits from a phone that was offline", async () => {
  const bike = await addTestBike(one);
  await syncAll(one, other);
  await other.store.write((tx) => deleteRecord(tx, "bikes", bike.id));
  one.now += DAY;
  await rename(one, bike.id, "Later");
  await bike.log(50);
  await syncAll(one, other);
  for (const set of [await one.records(), await other.records(), await rig.cloudOf(rider)])
    expect(Object.values(set).flat()).toEqual([]);
});

test("readings wait for a bike that comes on a later page, across a restart", async () => {
  const { id } = await addTestBike(one);
  await logRides(one.store, id, PAGE_RECORDS + 50);
  await one.sync();
  await rename(one, id, "Renamed last");
  await one.sync();

  other.wire = (send, call) => (call.params.after === 0 ? SOUND : OFFLINE)(send, call);
  await expect(other.sync()).rejects.toThrow("offline");
  expect(await bikeNames(other)).toEqual([]);
  await other.restart();
  const [calls, onWrite] = [noteCalls(other), vi.fn()];
  other.store.subscribe(onWrite);
  await other.sync();
  expect(await other.records()).toEqual(await one.records());
  expect([calls.length, onWrite.mock.calls.length]).toEqual([1, 1]);
});

test("a bike that arrives before its items has all five, and takes the real ones when they come", async () => {
  const { id } = await addTestBike(one);
  await one.store.write((tx) =>
    updateRecord(tx, "serviceItems", serviceItemId(id, "basic"), { intervalKm: 750 }),
  );
  one.wire = (send, call) => (call.url === "/sync/service-items" ? OFFLINE : SOUND)(send, call);
  await expect(one.sync()).rejects.toThrow("offline");
  const intervals = async () =>
    (await other.store.read(readGarage))[0].histories.map((item) => item.intervalKm);

  await other.sync();
  expect(await intervals()).toEqual([1_000, null, 1_500, 3_000, 4_000]);
  one.wire = SOUND;
  await syncAll(one, other);
  expect(await intervals()).toEqual([750, null, 1_500, 3_000, 4_000]);
});

test("an interval changed before the bike's items arrive beats them, though they come from a faster clock", async () => {
  one.now += DAY;
  const bike = await addTestBike(one);
  one.wire = (send, call) => (call.url === "/sync/service-items" ? OFFLINE : SOUND)(send, call);
  await expect(one.sync()).rejects.toThrow("offline");
  await other.sync();
  const itemId = serviceItemId(bike.id, "basic");
  await other.store.write((tx) => updateRecord(tx, "serviceItems", itemId, { intervalKm: 700 }));
  rig.time.now += 1_000;
  one.wire = SOUND;
  await syncAll(one, other);
  expect((await bike.item("basic")).intervalKm).toBe(700);
});

test("a record that the server refuses holds up no other, and goes once it is corrected", async () => {
  const bike = await addTestBike(one);
  await logRides(one.store, bike.id, 40);
  await bike.markDone("basic", 0);
  const { id } = (await one.records()).readings[0];
  await one.store.write((tx) => updateRecord(tx, "readings", id, { date: "1970-01-01" }));

  expect(await one.sync()).toBe("someRefused");
  expect(await rig.cloudOf(rider)).toMatchObject({ readings: { length: 39 }, serviceRecords: { length: 1 } });
  const calls = noteCalls(one);
  expect([await one.sync(), await one.sync({ retryRefused: true })]).toEqual(["someRefused", "someRefused"]);
  expect(calls).toEqual(["get /sync", "get /sync", "put /sync/readings"]);

  await one.store.write((tx) => updateRecord(tx, "readings", id, { date: "2027-01-01" }));
  expect(await one.sync()).toBe("synced");
  expect(await rig.cloudOf(rider)).toEqual(await one.records());
});

test("a batch of long notes is split to fit the server's limit", async () => {
  const bike = await addTestBike(one);
  for (let count = 0; count < 200; count++) await bike.markDone("basic", 0);
  one.sqlite.prepare("update serviceRecords set notes = ?").run("整".repeat(2_000));
  expect(await one.sync()).toBe("synced");
  expect(await rig.cloudOf(rider)).toEqual(await one.records());
});

test("a full account keeps the changes waiting, and deleting a bike lets them through", async () => {
  const old = await addTestBike(one);
  await logRides(one.store, old.id, 20);
  await one.sync();
  await rig.server.db.update(users).set({ storedBytes: ACCOUNT_BYTES }).where(eq(users.id, rider.userId));
  await addTestBike(one);
  await expect(one.sync()).rejects.toMatchObject({ response: { data: { code: "accountFull" } } });
  await one.store.write((tx) => deleteRecord(tx, "bikes", old.id));
  expect(await one.sync()).toBe("synced");
});

test("a phone refills a server that was put back to an older backup", async () => {
  await (await addTestBike(one)).log(10);
  await one.sync();
  await rig.server.db.delete(records).where(eq(records.userId, rider.userId));
  await rig.server.db.update(users).set({ lastSeq: 0, storedBytes: 0 }).where(eq(users.id, rider.userId));
  await one.sync();
  expect((await rig.cloudOf(rider)).readings).toMatchObject([{ readingKm: 10 }]);
});
