import type { Day } from "../day";

/** A calendar month, `YYYY-MM`. Months compare and sort as strings. */
export type Month = string;

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function yearOf(month: Month): string {
  return month.slice(0, 4);
}

function ordinal(month: Month): number {
  return Number(yearOf(month)) * 12 + Number(month.slice(5)) - 1;
}

export function shiftMonth(month: Month, by: number): Month {
  const shifted = ordinal(month) + by;
  return `${Math.floor(shifted / 12)}-${String((shifted % 12) + 1).padStart(2, "0")}`;
}

/** Includes both ends. Empty when `last` is before `first`. */
export function monthRange(first: Month, last: Month): Month[] {
  return Array.from({ length: ordinal(last) - ordinal(first) + 1 }, (_, index) => shiftMonth(first, index));
}
