import { expect, test } from "vitest";
import { isJump } from "../src/odometer/readingRules";
import { paceBetween } from "../src/service/forecast";
import { lastDoneOf, type BikeHistory } from "../src/service/lastDone";
import { expectedDate, serviceOutlook } from "../src/service/outlook";
import { fullSchedule } from "../src/service/schedule";

const BIKE: BikeHistory = {
  baseline: "added",
  addedOn: "2027-01-01",
  startKm: 0,
  purchaseDate: "2024-05-01",
  servicedOn: null,
  servicedKm: null,
};
const ITEMS = fullSchedule().map((entry) => ({
  ...entry,
  id: entry.kind,
  bikeId: "bike",
  newestRecord: null,
}));

const outlook = (km: number, date: string, pace: number | null = null, today = date) =>
  serviceOutlook(BIKE, ITEMS, { latest: { km, date }, pace }, today);

test("attention is overdue then due, each by the lowest share left", () => {
  const { attention, nextUp } = outlook(3000, "2027-03-01");
  expect(attention.map(({ kind, status }) => `${kind} ${status}`)).toEqual([
    "basic overdue",
    "brakePads overdue",
    "drivetrain due",
  ]);
  expect(nextUp?.kind).toBe("tires");
});

test("due soon is next up, not an attention item", () => {
  expect(outlook(950, "2027-03-01")).toMatchObject({
    attention: [],
    nextUp: { kind: "basic", status: "dueSoon" },
  });
});

test("the pace decides which limit comes first", () => {
  expect(outlook(500, "2027-01-31", 10).nextUp).toMatchObject({
    forecast: "2027-03-22",
    firstLimit: "distance",
  });
  expect(outlook(500, "2027-01-31", 1).nextUp).toMatchObject({ forecast: "2028-06-14", firstLimit: "time" });
  expect(outlook(500, "2027-01-31", 0).nextUp).toMatchObject({ forecast: null });
});

test("what is not yet due is listed as it is expected, starting with next up", () => {
  const latest = { km: 1000, date: "2027-04-11" };
  const histories = ITEMS.map((item) => (item.kind === "basic" ? { ...item, newestRecord: latest } : item));
  const { items, nextUp } = serviceOutlook(BIKE, histories, { latest, pace: 10 }, latest.date);
  expect(items.map((item) => `${item.kind} ${expectedDate(item)}`)).toEqual([
    "brakePads 2027-05-31",
    "basic 2027-07-20",
    "drivetrain 2027-10-28",
    "seasonal 2028-01-01",
    "tires 2028-02-05",
  ]);
  expect(nextUp).toBe(items[0]);
});

test("a passed forecast asks for a reading and changes no status", () => {
  expect(outlook(800, "2027-01-31", 50, "2027-02-05")).toMatchObject({
    odometerPrompt: "forecastPassed",
    nextUp: { status: "ok", isForecastPassed: true },
  });
  expect(outlook(800, "2027-01-31", 50, "2027-02-04").nextUp?.isForecastPassed).toBe(false);
});

test("a reading is stale after 14 days", () => {
  expect(outlook(10, "2027-01-10", null, "2027-01-24").odometerPrompt).toBeNull();
  expect(outlook(10, "2027-01-10", null, "2027-01-25").odometerPrompt).toBe("stale");
});

test("a pace needs seven days", () => {
  expect(paceBetween({ date: "2027-01-01", km: 0 }, { date: "2027-01-07", km: 70 })).toBeNull();
  expect(paceBetween({ date: "2027-01-01", km: 0 }, { date: "2027-01-08", km: 70 })).toBe(10);
});

test("with no record, an item counts from the bike's baseline", () => {
  const used = { ...BIKE, startKm: 4200 };
  expect(lastDoneOf(used, null)).toEqual({ source: "added", date: "2027-01-01", km: 4200 });
  expect(lastDoneOf({ ...used, baseline: "never" }, null)).toEqual({
    source: "never",
    date: "2024-05-01",
    km: 0,
  });
});

test("an older record replaces a guess but not a stated service", () => {
  const record = { date: "2026-01-01", km: 900 };
  const serviced = { ...BIKE, baseline: "serviced", servicedOn: "2026-09-01", servicedKm: 3000 } as const;
  expect(lastDoneOf(BIKE, record)).toEqual({ source: "record", ...record });
  expect(lastDoneOf(serviced, record)).toEqual({ source: "serviced", date: "2026-09-01", km: 3000 });
});

test.each([
  [1000, "2027-01-01", false],
  [1000.001, "2027-01-01", true],
  [1001, "2027-01-02", true],
  [3000, "2027-01-04", false],
  [5000, "2027-12-01", false],
  [5001, "2027-12-01", true],
])("%d km from 1 January to %s is a jump: %s", (km, date, expected) => {
  expect(isJump({ km, date }, { km: 0, date: "2027-01-01" })).toBe(expected);
});
