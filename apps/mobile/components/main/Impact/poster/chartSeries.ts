import { shiftMonth, yearOf } from "@ebike/core/impact/month";
import type { Period } from "@ebike/core/impact/period";
import type { MonthDistance } from "@ebike/core/impact/spread";
import { chartMonths, monthsBetween, type Timeline } from "@ebike/core/impact/timeline";

const MOST_MONTHS = 48;

export interface ChartSeries {
  step: "month" | "year";
  /** A year's bar goes by its January. */
  bars: MonthDistance[];
  /** The bar that carries its value: the card's own month, or else the tallest. */
  marked: number;
}

function byYear(months: MonthDistance[]): MonthDistance[] {
  const years = new Map<string, number>();
  for (const { month, km } of months) years.set(yearOf(month), (years.get(yearOf(month)) ?? 0) + km);
  return Array.from(years, ([year, km]) => ({ month: `${year}-01`, km }));
}

function markTallest(step: ChartSeries["step"], bars: MonthDistance[]): ChartSeries {
  const distances = bars.map(({ km }) => km);
  return { step, bars, marked: distances.lastIndexOf(Math.max(...distances)) };
}

/** A month is shown after the eleven before it, and a long history by year. */
export function chartSeries(timeline: Timeline, { span, month }: Period): ChartSeries {
  if (span === "month")
    return { step: "month", bars: monthsBetween(timeline, shiftMonth(month, -11), month), marked: 11 };
  if (span === "year")
    return markTallest("month", monthsBetween(timeline, `${yearOf(month)}-01`, `${yearOf(month)}-12`));
  const months = chartMonths(timeline);
  return months.length > MOST_MONTHS ? markTallest("year", byYear(months)) : markTallest("month", months);
}
