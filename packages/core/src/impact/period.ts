import { earlierDay, laterDay } from "../day";
import { kmBetween } from "../units";
import { shiftMonth, yearOf, type Month } from "./month";
import type { Timeline } from "./timeline";

export const SPANS = ["all", "year", "month"] as const;
export type Span = (typeof SPANS)[number];

/** All time, the year around `month`, or `month` itself. */
export interface Period {
  span: Span;
  month: Month;
}

export function isInPeriod(month: Month, period: Period): boolean {
  if (period.span === "all") return true;
  return period.span === "year" ? yearOf(month) === yearOf(period.month) : month === period.month;
}

export function periodKm(timeline: Timeline, period: Period): number {
  const months = Object.entries(timeline.kmByMonth).filter(([month]) => isInPeriod(month, period));
  const total = months.reduce((sum, [, km]) => sum + km, 0);
  return kmBetween(0, total);
}

/** The nearest period that the timeline has. */
export function clampPeriod({ first, last }: Timeline, { span, month }: Period): Period {
  return { span, month: laterDay(first, earlierDay(month, last)) };
}

/** The period before (-1) or after (1), or null past an end of the timeline. */
export function stepPeriod(timeline: Timeline, period: Period, direction: -1 | 1): Period | null {
  const month = shiftMonth(period.month, period.span === "year" ? direction * 12 : direction);
  const next = clampPeriod(timeline, { ...period, month });
  return isInPeriod(next.month, period) ? null : next;
}
