import fc from "fast-check";
import { expect, test } from "vitest";
import { daysBetween, plusDays, plusMonths, toDate, toDay, wholeMonthsBetween } from "../src/day";

const utcDay = (daysSince2015: number) =>
  new Date(Date.UTC(2015, 0, 1 + daysSince2015)).toISOString().slice(0, 10);

test("day arithmetic agrees with a calendar that has no zones", () => {
  fc.assert(
    fc.property(fc.nat(8_000), fc.integer({ min: -800, max: 800 }), (start, days) => {
      expect(plusDays(utcDay(start), days)).toBe(utcDay(start + days));
      expect(daysBetween(utcDay(start), utcDay(start + days))).toBe(days);
    }),
  );
});

test("every day of a year follows the last, through both daylight-saving changes", () => {
  for (let day = 4_383; day < 4_383 + 366; day++) {
    expect(plusDays(utcDay(day), 1)).toBe(utcDay(day + 1));
    expect(daysBetween(utcDay(day), utcDay(day + 1))).toBe(1);
    expect(toDay(toDate(utcDay(day)))).toBe(utcDay(day));
  }
});

test("today is the local day up to its last second", () => {
  expect(toDay(new Date(2027, 0, 6, 23, 59, 59))).toBe("2027-01-06");
  expect(toDay(new Date(2027, 0, 7, 0, 0, 0))).toBe("2027-01-07");
});

test("adding months clamps to the month's end", () => {
  expect(plusMonths("2026-08-31", 6)).toBe("2027-02-28");
  expect(plusMonths("2024-02-29", 48)).toBe("2028-02-29");
});

test.each([
  ["2025-01-06", "2027-01-06", 24],
  ["2025-01-07", "2027-01-06", 23],
  ["2027-01-31", "2027-02-28", 1],
])("%s to %s is %i whole months", (from, to, months) => {
  expect(wholeMonthsBetween(from, to)).toBe(months);
});
