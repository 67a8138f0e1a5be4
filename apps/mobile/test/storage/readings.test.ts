import { plusDays } from "@ebike/core/day";
import fc from "fast-check";
import { expect, test } from "vitest";
import { logPage, odometerOn } from "@/storage/readings";
import { deleteRecord, insertRecord } from "@/storage/records";
import { recordsAbove } from "@/storage/serviceRecords";
import { atHour, logRides, openTestPhone, TODAY, type TestPhone } from "../support/testPhone";
import { addTestBike } from "../support/testRider";

const ago = (days: number) => plusDays(TODAY, -days);

async function wholeLog({ store }: TestPhone, bikeId: string, offset: number | null = 0) {
  const entries = [];
  while (offset !== null) {
    const page = await store.read((db) => logPage(db, bikeId, offset!));
    entries.push(...page.entries);
    offset = page.nextOffset;
  }
  return entries;
}

function mergeIn({ store }: TestPhone, bikeId: string, readingKm: number, date: string) {
  return store.write((tx) =>
    insertRecord(tx, "readings", {
      id: tx.newId(),
      ownerId: null,
      bikeId,
      readingKm,
      date,
      createdAt: tx.now,
    }),
  );
}

test("the odometer on a past day is that day's reading, or lies evenly between its neighbours", async () => {
  const phone = await openTestPhone();
  const bike = await addTestBike(phone, { purchaseDate: ago(40), startKm: 100 });
  await bike.log(200.5, ago(30));
  await bike.log(500, ago(10));
  const on = (days: number) => phone.store.read((db) => odometerOn(db, bike.id, ago(days)));
  expect(await Promise.all([41, 40, 35, 30, 20, 10, 0].map(on))).toEqual([
    null,
    100,
    150,
    200.5,
    350,
    500,
    500,
  ]);
});

test("before its log, a bike that started at zero stood at zero", async () => {
  const phone = await openTestPhone();
  const bike = await addTestBike(phone, { purchaseDate: ago(40), startKm: 0 });
  await bike.log(300);
  expect(await phone.store.read((db) => odometerOn(db, bike.id, ago(5)))).toBe(0);
});

test("a reading may equal the last but not go below it, or below the start", async () => {
  const bike = await addTestBike(await openTestPhone(), { startKm: 100 });
  await expect(bike.log(99)).rejects.toThrow("goesDown");
  await bike.log(500);
  await bike.log(500);
  await expect(bike.log(499.999)).rejects.toThrow("goesDown");
  expect((await bike.read()).riding.latest).toEqual({ km: 500, date: TODAY });
});

test("a back-dated reading must fit between its neighbours", async () => {
  const bike = await addTestBike(await openTestPhone());
  await bike.log(100, ago(20));
  await bike.log(300, ago(0));
  await expect(bike.log(99, ago(10))).rejects.toThrow("goesDown");
  await expect(bike.log(301, ago(10))).rejects.toThrow("aboveLater");
  await bike.log(300, ago(10));
  expect((await bike.read()).riding.latest).toEqual({ km: 300, date: TODAY });
});

test("readings entered in any order give the same log, odometer and pace", async () => {
  const rides = fc.array(fc.tuple(fc.integer({ min: 1, max: 40 }), fc.nat(4_000)), {
    minLength: 1,
    maxLength: 8,
  });
  const orders = rides.chain((steps) => {
    let [day, tenths] = [0, 0];
    const points = steps.map(([days, gain]) => ({
      date: ago(400 - (day += days)),
      km: (tenths += gain) / 10,
    }));
    return fc.tuple(fc.constant(points), fc.shuffledSubarray(points, { minLength: points.length }));
  });
  async function outcome(points: { date: string; km: number }[]) {
    const phone = await openTestPhone();
    const bike = await addTestBike(phone);
    for (const { km, date } of points) await bike.log(km, date);
    const log = (await wholeLog(phone, bike.id)).map(({ date, gainKm }) => [date, gainKm]);
    return { log, riding: (await bike.read()).riding };
  }
  await fc.assert(
    fc.asyncProperty(orders, async ([inOrder, shuffled]) => {
      const result = await outcome(shuffled);
      expect(result).toEqual(await outcome(inOrder));
      expect(result.riding.latest).toEqual(inOrder.at(-1));
    }),
    { numRuns: 40 },
  );
});

test("a typo can be corrected or deleted, and what was derived from it follows", async () => {
  const phone = await openTestPhone();
  const bike = await addTestBike(phone);
  await bike.log(100, ago(3));
  await bike.log(2100);
  await bike.markDone("tires", 2100);
  const [typo] = await wholeLog(phone, bike.id);
  expect((await bike.item("basic")).status).toBe("overdue");

  await bike.log(210, TODAY, typo!.id);
  expect(await bike.item("basic")).toMatchObject({ status: "ok", distance: { left: 790 } });
  expect(await phone.store.read((db) => recordsAbove(db, bike.id, 210))).toMatchObject([{ doneKm: 2100 }]);

  await phone.store.write((tx) => deleteRecord(tx, "readings", typo!.id));
  expect((await bike.read()).riding.latest).toEqual({ km: 100, date: ago(3) });
});

test("a merged reading below an earlier one is kept, marked and not counted", async () => {
  const phone = await openTestPhone();
  const bike = await addTestBike(phone);
  await bike.log(500, ago(200));
  await mergeIn(phone, bike.id, 100, ago(50));
  await bike.log(600, ago(11));
  await bike.log(700, ago(1));
  await mergeIn(phone, bike.id, 650, ago(0));
  expect((await wholeLog(phone, bike.id)).map(({ gainKm }) => gainKm)).toEqual([-50, 100, 100, -400, 500]);
  expect((await bike.read()).riding).toEqual({ latest: { km: 700, date: ago(1) }, pace: 10 });
});

test("the pace counts the starting odometer only while it is within 90 days", async () => {
  const phone = await openTestPhone({ now: atHour(ago(100)) });
  const bike = await addTestBike(phone, { startKm: 1000 });
  await bike.log(1500, ago(90));
  expect((await bike.read()).riding.pace).toBe(50);
  await bike.log(1680, ago(0));
  expect((await bike.read()).riding.pace).toBe(2);
});

test("the log's pages hold every reading once, and their gains add up", async () => {
  const phone = await openTestPhone();
  const bike = await addTestBike(phone, { startKm: 40 });
  await logRides(phone.store, bike.id, 200, 30);
  const log = await wholeLog(phone, bike.id);
  expect(new Set(log.map(({ id }) => id)).size).toBe(200);
  expect(log.reduce((sum, { gainKm }) => sum + gainKm, 40)).toBeCloseTo((await bike.read()).riding.latest.km);
});

test("last-done is the newest record by date, then km", async () => {
  const bike = await addTestBike(await openTestPhone());
  await bike.log(900);
  await bike.markDone("basic", 800, ago(5));
  await bike.markDone("basic", 790, ago(5));
  await bike.markDone("basic", 100, ago(300));
  expect((await bike.item("basic")).lastDone).toMatchObject({ source: "record", km: 800, date: ago(5) });
});
