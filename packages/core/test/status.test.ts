import fc from "fast-check";
import { expect, test } from "vitest";
import { plusDays } from "../src/day";
import { fullSchedule, GENERIC_INTERVALS } from "../src/service/schedule";
import { assess } from "../src/service/status";

const DONE = { date: "2026-03-01", km: 100 };
const after = (km: number, days: number, interval = GENERIC_INTERVALS.basic) =>
  assess(interval, DONE, { km: DONE.km + km, date: plusDays(DONE.date, days) });

test.each([
  [899.999, 0, "ok"],
  [900, 0, "dueSoon"],
  [999.999, 0, "dueSoon"],
  [1000, 0, "due"],
  [1000.001, 0, "overdue"],
  [0, 165, "ok"],
  [0, 166, "dueSoon"],
  [0, 180, "due"],
  [0, 181, "overdue"],
  [1000, 181, "overdue"],
])("%d km and %d days after a basic service is %s", (km, days, status) => {
  expect(after(km, days).status).toBe(status);
});

test("each limit is reported for itself", () => {
  expect(after(1051, 60)).toMatchObject({
    distance: { left: -51, status: "overdue" },
    time: { left: 120, status: "ok" },
  });
});

test("the status follows the limits for any interval, and a null one is ignored", () => {
  const optional = (min: number, max: number) => fc.option(fc.integer({ min, max }));
  const near = fc.integer({ min: -3, max: 25 });
  fc.assert(
    fc.property(
      optional(25, 250),
      optional(25, 3_650),
      near,
      near,
      (intervalKm, intervalDays, kmLeft, daysLeft) => {
        const km = intervalKm === null ? Infinity : kmLeft;
        const days = intervalDays === null ? Infinity : daysLeft;
        const soon = km * 10 <= (intervalKm ?? 0) || days <= 14;
        const expected =
          km < 0 || days < 0 ? "overdue" : km === 0 || days === 0 ? "due" : soon ? "dueSoon" : "ok";
        const { status } = after((intervalKm ?? 9e5) - kmLeft, (intervalDays ?? 9e3) - daysLeft, {
          intervalKm,
          intervalDays,
        });
        expect(status).toBe(expected);
      },
    ),
    { numRuns: 1_000 },
  );
});

test("a model's schedule replaces the generic values, except for kinds that it omits", () => {
  expect(fullSchedule([{ kind: "basic", intervalKm: 800, intervalDays: null }])).toEqual([
    { kind: "basic", intervalKm: 800, intervalDays: null },
    { kind: "seasonal", intervalKm: null, intervalDays: 365 },
    { kind: "brakePads", intervalKm: 1500, intervalDays: null },
    { kind: "drivetrain", intervalKm: 3000, intervalDays: 365 },
    { kind: "tires", intervalKm: 4000, intervalDays: 730 },
  ]);
});
