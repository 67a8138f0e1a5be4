import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { plusDays } from "../src/day";
import { defaultImpactSettings } from "../src/impact/defaults";
import { impactOf, leadingFigure } from "../src/impact/figures";
import { convertFuelUse } from "../src/impact/fuelUnits";
import { passedMilestones } from "../src/impact/milestones";
import { monthOf, monthRange, shiftMonth } from "../src/impact/month";
import { clampPeriod, periodKm, stepPeriod } from "../src/impact/period";
import { spreadOverMonths } from "../src/impact/spread";
import { chartMonths, timelineOf } from "../src/impact/timeline";
import { toKm, type Unit } from "../src/units";

const DEFAULTS = defaultImpactSettings("EUR");

/** The first point is the starting odometer. */
function kmByMonth(...points: [string, number][]) {
  const [start, ...readings] = points.map(([date, km]) => ({ date, km }));
  return timelineOf(spreadOverMonths(start!, readings), "2027-01").kmByMonth;
}

describe("figures", () => {
  test("1,000 km with the default settings", () => {
    expect(impactOf(1_000, DEFAULTS)).toEqual({
      distance: 1_000,
      carKm: 500,
      fuel: 40,
      co2: expect.closeTo(92.4, 9),
      money: 68,
      trees: expect.closeTo(4.4, 9),
      calories: 25_000,
    });
  });

  test("a car share of 0 still counts calories, and leads with distance", () => {
    const impact = impactOf(100, { ...DEFAULTS, carShare: 0 });
    expect(impact).toEqual({ distance: 100, carKm: 0, fuel: 0, co2: 0, money: 0, trees: 0, calories: 2_500 });
    expect(leadingFigure(impact)).toBe("distance");
    expect(leadingFigure(impactOf(100, DEFAULTS))).toBe("co2");
  });

  test("the currency is a label, and converts nothing", () => {
    expect(impactOf(1_000, { ...DEFAULTS, currency: "JPY" })).toEqual(impactOf(1_000, DEFAULTS));
  });

  test("fuel use converts to miles per US gallon and back", () => {
    expect(convertFuelUse(8, "gallon")).toBeCloseTo(29.4018, 4);
    expect(convertFuelUse(25, "gallon")).toBeCloseTo(9.4086, 4);
    expect(convertFuelUse(8, "litre")).toBe(8);
  });
});

describe("spreading distance", () => {
  test("it covers the days after the first reading, up to and including the second", () => {
    expect(kmByMonth(["2026-01-30", 0], ["2026-02-02", 30])).toEqual({ "2026-01": 10, "2026-02": 20 });
    expect(kmByMonth(["2026-01-31", 0], ["2026-02-01", 30])).toEqual({ "2026-02": 30 });
  });

  test("on one day, it falls on that day", () => {
    expect(kmByMonth(["2026-01-30", 0], ["2026-02-01", 20], ["2026-02-01", 120])).toEqual({
      "2026-01": 10,
      "2026-02": 110,
    });
  });

  test("a leap day, a new year and a clock change are days like any other", () => {
    expect(kmByMonth(["2023-12-30", 500], ["2024-04-01", 593])).toEqual({
      "2023-12": 1,
      "2024-01": 31,
      "2024-02": 29,
      "2024-03": 31,
      "2024-04": 1,
    });
  });

  test("an equal reading ends a stretch without riding", () => {
    expect(kmByMonth(["2026-01-10", 0], ["2026-02-28", 0], ["2026-03-31", 62])).toEqual({ "2026-03": 62 });
  });

  test("a reading below an earlier one is not counted", () => {
    expect(
      kmByMonth(
        ["2026-01-01", 50],
        ["2026-01-02", 10],
        ["2026-01-30", 100],
        ["2026-01-31", 60],
        ["2026-02-01", 120],
      ),
    ).toEqual({
      "2026-01": 60,
      "2026-02": 10,
    });
  });

  test("a reading that a merge dated before the start keeps its distance, on its own day", () => {
    expect(kmByMonth(["2026-06-01", 0], ["2026-03-05", 40])).toEqual({ "2026-03": 40 });
  });

  test("each month has the distance of its days, and the months and years sum to the total", () => {
    const ride = fc.record({ days: fc.nat(100), km: fc.double({ min: 0, max: 3_000, noNaN: true }) });
    fc.assert(
      fc.property(fc.nat(200_000), fc.array(ride, { maxLength: 8 }), (startKm, rides) => {
        const points = [{ date: "2023-11-17", km: startKm }];
        const dayByDay: Record<string, number> = {};
        for (const { days, km } of rides) {
          const from = points.at(-1)!;
          for (let day = Math.min(1, days); day <= days; day++) {
            const month = monthOf(plusDays(from.date, day));
            dayByDay[month] = (dayByDay[month] ?? 0) + km / Math.max(1, days);
          }
          points.push({ date: plusDays(from.date, days), km: from.km + km });
        }
        const timeline = timelineOf(spreadOverMonths(points[0]!, points.slice(1)), "2026-12");
        const sum = (span: "year" | "month", months: string[]) =>
          months.reduce((total, month) => total + periodKm(timeline, { span, month }), 0);
        const total = periodKm(timeline, { span: "all", month: "2026-12" });

        for (const { month, km } of chartMonths(timeline)) expect(km).toBeCloseTo(dayByDay[month] ?? 0, 2);
        expect(total).toBeCloseTo(points.at(-1)!.km - startKm, 2);
        expect(sum("month", monthRange("2023-01", "2026-12"))).toBeCloseTo(total, 6);
        expect(sum("year", ["2023-01", "2024-01", "2025-01", "2026-01"])).toBeCloseTo(total, 6);
      }),
    );
  });
});

describe("periods", () => {
  const timeline = timelineOf(
    [
      { month: "2024-12", km: 0 },
      { month: "2025-11", km: 0.1 },
      { month: "2025-11", km: 0.2 },
      { month: "2026-02", km: 7 },
    ],
    "2027-03",
  );

  test("the chart runs from the first ride to this month, empty months included", () => {
    expect(chartMonths(timeline).map(({ km }) => km)).toEqual([0.3, 0, 0, 7, ...Array(13).fill(0)]);
  });

  test("a new rider's chart has twelve months", () => {
    const months = chartMonths(timelineOf([{ month: "2027-01", km: 3 }], "2027-01"));
    expect([months.length, months[0]?.month]).toEqual([12, "2026-02"]);
  });

  test("a reading that travelling west left in next month is still shown", () => {
    expect(chartMonths(timelineOf([{ month: "2027-02", km: 3 }], "2027-01")).at(-1)).toEqual({
      month: "2027-02",
      km: 3,
    });
  });

  test("stepping reaches a part year at either end, and stops there", () => {
    const step = (span: "year" | "month", month: string, by: -1 | 1) =>
      stepPeriod(timeline, { span, month }, by)?.month;
    expect([step("year", "2026-03", -1), step("year", "2026-11", 1)]).toEqual(["2025-11", "2027-03"]);
    expect([step("year", "2025-12", -1), step("year", "2027-01", 1)]).toEqual([undefined, undefined]);
    expect([step("month", "2026-01", -1), step("month", "2025-11", -1)]).toEqual(["2025-12", undefined]);
    expect(clampPeriod(timeline, { span: "month", month: "2020-05" }).month).toBe("2025-11");
    expect(shiftMonth("2026-12", 13)).toBe("2028-01");
  });
});

describe("milestones", () => {
  const passed = (distance: number, unit: Unit = "km", settings = DEFAULTS) =>
    passedMilestones(impactOf(toKm(distance, unit), settings), unit).map(({ id }) => id);

  test.each([
    [99.9, []],
    [100, ["100km"]],
    [227, ["100km"]],
    [228, ["firstTree", "100km"]],
    [500, ["500km", "firstTree"]],
    [1_999, ["1000km", "firstTree"]],
    [2_000, ["2000km", "firstTree"]],
    [14_999, ["10000km", "firstTree"]],
    [200_000, ["200000km", "firstTree"]],
  ])("%d km has passed %j", (km, ids) => {
    expect(passed(km)).toEqual(ids);
  });

  test("round numbers are in the rider's unit", () => {
    expect([passed(99, "mi"), passed(100, "mi")]).toEqual([[], ["100mi"]]);
  });

  test("no car replaced means no tree", () => {
    expect(passed(5_000, "km", { ...DEFAULTS, carShare: 0 })).toEqual(["5000km"]);
  });
});
