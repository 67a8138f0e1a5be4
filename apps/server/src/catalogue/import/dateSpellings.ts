import type { Day } from "@ebike/core/day";
import { z } from "zod";

export const DATE_ORDERS = ["day-first", "month-first", "year-first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a spelling names in each order in which it names one. */
export type Meanings = Partial<Record<DateOrder, Day>>;

const MONTHS = "january february march april may june july august september october november december".split(
  " ",
);
const LONGEST_SPELLING = 60;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/;
const TIME_OF_DAY = /(t|,?\s+)\d{1,2}:\d\d.*$/;
const ORDINAL = /(?<=\d)(st|nd|rd|th)\b/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;

function dayOf(year: string, month: string, day: string): Day | undefined {
  const century = year.length !== 2 ? "" : year >= "90" ? "19" : "20";
  const spelt = `${century}${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return z.regexes.date.test(spelt) ? spelt : undefined;
}

function monthNumber(name: string): string {
  return String(name.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(name)) + 1);
}

function inEveryOrder(day: Day | undefined): Meanings {
  return Object.fromEntries(DATE_ORDERS.map((order) => [order, day]));
}

/** A time of day is dropped: the calendar day stays as it was written. */
export function meaningsOf(spelling: string): Meanings {
  if (spelling.length > LONGEST_SPELLING) return {};
  const [a, b, c, ...rest] = spelling
    .toLowerCase()
    .replace(WEEKDAY, "")
    .replace(TIME_OF_DAY, "")
    .replace(ORDINAL, "")
    .replace(COMPACT, "$1-$2-$3")
    .split(/[\s,./-]+/);
  if (!a || !b || !c || rest.some(Boolean)) return {};

  if (/^[a-z]/.test(a)) return inEveryOrder(dayOf(c, monthNumber(a), b));
  if (/^[a-z]/.test(b))
    return inEveryOrder(a.length === 4 ? dayOf(a, monthNumber(b), c) : dayOf(c, monthNumber(b), a));
  if (a.length === 4) return inEveryOrder(dayOf(a, b, c));
  // No region writes the month first with dots.
  if (c.length === 4 && spelling.startsWith(`${a}.`)) return { "day-first": dayOf(c, b, a) };
  return { "day-first": dayOf(c, b, a), "month-first": dayOf(c, a, b), "year-first": dayOf(a, b, c) };
}

/** The orders that fit a whole column: one 25/03/2026 settles 04/03/2026. A column that mixes them settles nothing. */
export function ordersFitting(column: readonly Meanings[]): readonly DateOrder[] {
  const dates = column.filter((meanings) => DATE_ORDERS.some((order) => meanings[order]));
  const fitting = DATE_ORDERS.filter((order) => dates.every((meanings) => meanings[order]));
  return fitting.length > 0 ? fitting : DATE_ORDERS;
}
