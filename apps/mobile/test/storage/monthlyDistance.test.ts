import { plusDays } from "@ebike/core/day";
import { monthOf } from "@ebike/core/impact/month";
import { periodKm } from "@ebike/core/impact/period";
import { spreadOverMonths } from "@ebike/core/impact/spread";
import { timelineOf } from "@ebike/core/impact/timeline";
import { startPoint, type OdometerPoint } from "@ebike/core/odometer/point";
import { kmBetween } from "@ebike/core/units";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { editBike } from "@/storage/bikes";
import { readMonthlyDistance } from "@/storage/monthlyDistance";
import { deleteRecord, insertRecord } from "@/storage/records";
import { atHour, logRides, openTestPhone, TODAY, type TestPhone } from "../support/testPhone";
import { addTestBike } from "../support/testRider";

const THIS_MONTH = monthOf(TODAY);
const ADDED_ON = "2025-03-20";
const ALL_TIME = { span: "all", month: THIS_MONTH } as const;

const newPhone = () => openTestPhone({ now: atHour(ADDED_ON) });

async function timeline({ store }: TestPhone, ...bikeIds: string[]) {
  return timelineOf(await store.read((db) => readMonthlyDistance(db, bikeIds)), THIS_MONTH);
}

/** Stores readings unchecked, as a merge does, and returns their ids. */
function mergeIn({ store }: TestPhone, bikeId: string, points: OdometerPoint[]) {
  return store.write((tx) =>
    Promise.all(
      points.map(async ({ date, km }) => {
        const id = tx.newId();
        await insertRecord(tx, "readings", { id, bikeId, ownerId: null, date, readingKm: km, createdAt: 0 });
        return id;
      }),
    ),
  );
}

/** A log that never goes down, on an odometer that starts at 0. */
const risingLog = fc
  .array(fc.record({ days: fc.oneof(fc.nat(1), fc.nat(60)), km: fc.nat(400) }), {
    minLength: 1,
    maxLength: 10,
  })
  .map((rides) => {
    let last = { date: ADDED_ON, km: 0 };
    return rides.map(({ days, km }) => (last = { date: plusDays(last.date, days), km: last.km + km }));
  });

test("the starting odometer is dated the day the bike was added", async () => {
  const phone = await newPhone();
  const bike = await addTestBike(phone, { purchaseDate: "2020-01-01", startKm: 8_000 });
  await bike.log(8_021, "2025-04-10");
  expect((await timeline(phone, bike.id)).kmByMonth).toEqual({ "2025-03": 11, "2025-04": 10 });
});

test("it is dated the purchase date when a reading precedes the day added", async () => {
  const phone = await newPhone();
  const bike = await addTestBike(phone, { purchaseDate: "2025-01-21" });
  await bike.log(40, "2025-03-02");
  expect((await timeline(phone, bike.id)).kmByMonth).toEqual({ "2025-01": 10, "2025-02": 28, "2025-03": 2 });
});

test("bikes add up, and the figures follow a new starting odometer and a deleted bike", async () => {
  const phone = await newPhone();
  const [city, cargo, unridden] = [
    await addTestBike(phone),
    await addTestBike(phone, { startKm: 1_000, units: "mi" }),
    await addTestBike(phone, { startKm: 70 }),
  ];
  await city.log(30);
  await cargo.log(1_012);
  const together = async () => (await timeline(phone, city.id, cargo.id, unridden.id)).kmByMonth;

  expect((await timeline(phone, unridden.id)).kmByMonth).toEqual({});
  expect(await together()).toEqual({ "2025-03": 42 });
  await phone.store.write((tx) => editBike(tx, city.id, { startKm: 25 }));
  expect(await together()).toEqual({ "2025-03": 17 });
  await phone.store.write((tx) => deleteRecord(tx, "bikes", cargo.id));
  expect(await together()).toEqual({ "2025-03": 5 });
});

test("months sum to Home's total and match a walk through every reading, whatever a merge left", async () => {
  // Few days and few values, so that ties and readings that go down are common.
  const reading = fc.record({
    date: fc.integer({ min: -12, max: 20 }).map((step) => plusDays(ADDED_ON, step * 6)),
    km: fc.nat(25).map((step) => step * 16.09344),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.nat(100),
      fc.array(reading, { maxLength: 30, size: "max" }),
      risingLog,
      async (startKm, strays, log) => {
        const phone = await newPhone();
        const { id, read } = await addTestBike(phone, { startKm });
        const points = [...strays, ...log];
        await mergeIn(phone, id, points);
        const { bike, riding } = await read();
        const inOrder = points.sort((a, b) => a.date.localeCompare(b.date) || a.km - b.km);
        const walked = spreadOverMonths(startPoint(bike, inOrder[0]!.date), inOrder);

        const months = await timeline(phone, id);

        expect(months).toEqual(timelineOf(walked, THIS_MONTH));
        expect(periodKm(months, ALL_TIME)).toBe(kmBetween(startKm, riding.latest.km));
      },
    ),
  );
});

test("the starting odometer never counts", async () => {
  const phone = await newPhone();
  await fc.assert(
    fc.asyncProperty(fc.nat(200_000), risingLog, async (startKm, log) => {
      const [fromNew, secondHand] = [await addTestBike(phone), await addTestBike(phone, { startKm })];
      for (const { km, date } of log) {
        await fromNew.log(km, date);
        await secondHand.log(startKm + km, date);
      }
      const [expected, actual] = [await timeline(phone, fromNew.id), await timeline(phone, secondHand.id)];

      expect(periodKm(actual, ALL_TIME)).toBe(log.at(-1)!.km);
      for (const [month, km] of Object.entries(expected.kmByMonth))
        expect(actual.kmByMonth[month]).toBeCloseTo(km, 2);
    }),
    { numRuns: 40 },
  );
});

test("correcting or deleting a reading gives the same figures as entering the log right the first time", async () => {
  const phone = await newPhone();
  const mistake = fc.record({
    date: fc.integer({ min: -60, max: 600 }).map((days) => plusDays(ADDED_ON, days)),
    km: fc.nat(40_000),
  });
  await fc.assert(
    fc.asyncProperty(risingLog, fc.nat(), mistake, mistake, async (log, pick, typo, stray) => {
      const [careful, careless] = [await addTestBike(phone), await addTestBike(phone)];
      for (const { km, date } of log) await careful.log(km, date);
      const meant = log[pick % log.length]!;
      const [typoId, strayId] = await mergeIn(phone, careless.id, [
        typo,
        stray,
        ...log.filter((point) => point !== meant),
      ]);

      await phone.store.write((tx) => deleteRecord(tx, "readings", strayId!));
      await careless.log(meant.km, meant.date, typoId);

      expect(await timeline(phone, careless.id)).toEqual(await timeline(phone, careful.id));
    }),
    { numRuns: 60 },
  );
});

test("every look at the readings is an index search, and none sorts them", async () => {
  const phone = await openTestPhone();
  const { id } = await addTestBike(phone);
  await logRides(phone.store, id, 400);
  const prepare = vi.spyOn(phone.sqlite, "prepare");
  await timeline(phone, id);
  const [sql] = prepare.mock.lastCall!;

  const plan = phone.sqlite.prepare(`explain query plan ${sql.replaceAll("?", "'x'")}`).all() as {
    parent: number;
    detail: string;
  }[];

  expect(new Set(plan.map(({ detail }) => detail).filter((step) => step.includes("readings")))).toEqual(
    new Set([
      "SEARCH readings USING COVERING INDEX readingsByMonth (bikeId=?)",
      "SEARCH readings USING COVERING INDEX readingsByMonth (bikeId=? AND <expr>>?)",
      "SEARCH readings USING COVERING INDEX readingsByMonth (bikeId=? AND <expr>=?)",
      "SEARCH readings USING COVERING INDEX readingsByDate (bikeId=? AND date>? AND date<?)",
    ]),
  );
  expect(plan.filter(({ parent, detail }) => parent !== 0 && detail.includes("TEMP B-TREE"))).toEqual([]);
});
