import { expect, test } from "vitest";
import { capacityCurve } from "../src/battery/curve";
import { estimateBattery } from "../src/battery/estimate";
import { ANY_BRAND, makerFacts, warrantyOf } from "../src/battery/warranty";

const BIKE = { purchaseDate: "2025-01-06", rangePerChargeKm: 60, batteryWh: 500 };
const MODEL = {
  id: "m",
  brand: "",
  name: "M",
  warrantyMonthsFrame: 60,
  batteryWh: 500,
  schedule: [],
  bookingUrl: null,
  compatibleProductIds: [],
};
const soldOn = (saleDate: string, warrantyMonthsBattery = 24) =>
  makerFacts({ serial: "ABC", modelId: "m", saleDate }, { ...MODEL, warrantyMonthsBattery });

test("two years and 600 km leave 96% after 10 cycles", () => {
  expect(estimateBattery(BIKE, { km: 600, date: "2027-01-06" })).toMatchObject({
    cycles: 10,
    percent: 96,
    wh: 480,
    ageMonths: 24,
    lossFromUse: 0.2,
    isAtFloor: false,
  });
  expect(estimateBattery(BIKE, { km: 599.9, date: "2027-01-06" }).cycles).toBe(9);
});

test("a battery of unknown size has no Wh", () => {
  expect(estimateBattery({ ...BIKE, batteryWh: null }, { km: 0, date: "2025-01-06" })).toMatchObject({
    percent: 100,
    wh: null,
  });
});

test("the estimate stops at 60%", () => {
  expect(estimateBattery(BIKE, { km: 150_000, date: "2035-01-06" })).toMatchObject({
    percent: 60,
    wh: 300,
    isAtFloor: true,
  });
});

test("the curve runs from new, through today's estimate, to past the warranty's end", () => {
  const now = { km: 6_000, date: "2027-01-06" };
  const { past, ahead, end, endPercent } = capacityCurve({ ...BIKE, warrantyEnd: "2031-07-06" }, now, 60);
  expect(past[0]).toEqual({ day: 0, percent: 100 });
  expect([past.at(-1), ahead[0]]).toEqual(
    Array(2).fill({ day: 730, percent: estimateBattery(BIKE, now).exactPercent }),
  );
  expect([end, endPercent]).toEqual(["2032-01-06", 60]);
});

test.each([
  ["2026-11-06", "active", 61],
  ["2026-11-07", "endsSoon", 60],
  ["2027-01-06", "endsSoon", 0],
  ["2027-01-07", "expired", -1],
])("on %s cover is %s with %i days left", (today, state, daysLeft) => {
  expect(warrantyOf(soldOn("2025-01-06"), today)).toMatchObject({
    battery: { state, daysLeft, end: "2027-01-06" },
    frame: { state: "active", end: "2030-01-06" },
  });
});

test.each([
  ["2025-08-31", 18, "2027-02-28"],
  ["2025-08-31", 30, "2028-02-29"],
  ["2024-02-29", 24, "2026-02-28"],
])("a sale on %s with %i months ends on %s", (saleDate, months, end) => {
  expect(soldOn(saleDate, months).warrantyEnd).toBe(end);
});

test("another brand's bike has no warranty", () => {
  expect(warrantyOf(ANY_BRAND, "2027-01-06")).toBeNull();
});
