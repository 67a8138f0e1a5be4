import type { OdometerPoint } from "../odometer/point";
import { kmBetween } from "../units";
import { monthOf, monthRange, shiftMonth, type Month } from "./month";

const DAY_MS = 86_400_000;

export interface MonthDistance {
  month: Month;
  km: number;
}

/** `Date.parse` reads a day as UTC, so no day is longer than another, and is cheap enough to run per month. */
function odometerAtEndOf(month: Month, from: OdometerPoint, to: OdometerPoint): number {
  const lastDay = Date.parse(`${shiftMonth(month, 1)}-01`) - DAY_MS;
  const start = Date.parse(from.date);
  return from.km + ((to.km - from.km) * (lastDay - start)) / (Date.parse(to.date) - start);
}

function spreadStretch(from: OdometerPoint, to: OdometerPoint): MonthDistance[] {
  const lastMonth = monthOf(to.date);
  const monthEnds = monthRange(monthOf(from.date), shiftMonth(lastMonth, -1))
    .map((month) => ({ month, km: odometerAtEndOf(month, from, to) }))
    .concat({ month: lastMonth, km: to.km });
  return monthEnds.map(({ month, km }, index) => ({
    month,
    km: kmBetween((monthEnds[index - 1] ?? from).km, km),
  }));
}

/**
 * Spreads the distance between two readings evenly over the days after the first, up to and including the
 * second. `readings` are ordered by date, then value; one below an earlier one is not counted. A month may
 * appear more than once in the result.
 */
export function spreadOverMonths(start: OdometerPoint, readings: readonly OdometerPoint[]): MonthDistance[] {
  const stretches: MonthDistance[][] = [];
  let counted = start;
  for (const reading of readings) {
    if (reading.km < counted.km) continue;
    stretches.push(spreadStretch(counted, reading));
    counted = reading;
  }
  return stretches.flat();
}
