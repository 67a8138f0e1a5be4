import { earlierDay, laterDay } from "../day";
import { kmBetween } from "../units";
import { monthRange, shiftMonth, type Month } from "./month";
import type { MonthDistance } from "./spread";

/** Distance by month. It reaches this month, and beyond if a reading does. */
export interface Timeline {
  first: Month;
  last: Month;
  kmByMonth: Record<Month, number>;
}

/** Adds up the parts, which may come from several bikes. It starts with the first distance ridden. */
export function timelineOf(parts: readonly MonthDistance[], thisMonth: Month): Timeline {
  const kmByMonth: Timeline["kmByMonth"] = {};
  for (const { month, km } of parts) {
    if (km > 0) kmByMonth[month] = kmBetween(0, (kmByMonth[month] ?? 0) + km);
  }
  const months = [thisMonth, ...Object.keys(kmByMonth)];
  return { first: months.reduce(earlierDay), last: months.reduce(laterDay), kmByMonth };
}

/** Every month from `first` to `last`, empty ones included. */
export function monthsBetween({ kmByMonth }: Timeline, first: Month, last: Month): MonthDistance[] {
  return monthRange(first, last).map((month) => ({ month, km: kmByMonth[month] ?? 0 }));
}

/** The whole timeline, reaching back a year at least, so that a new rider's chart is not one lone bar. */
export function chartMonths(timeline: Timeline): MonthDistance[] {
  return monthsBetween(timeline, earlierDay(timeline.first, shiftMonth(timeline.last, -11)), timeline.last);
}
