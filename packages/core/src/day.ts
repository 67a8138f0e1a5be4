import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** A local calendar day, `YYYY-MM-DD`. Days compare and sort as strings. */
export type Day = string;

export function toDay(moment: Date | number): Day {
  return lightFormat(moment, "yyyy-MM-dd");
}

/** The start of the day in the local time zone. */
export function toDate(day: Day): Date {
  return parseISO(day);
}

export function plusDays(day: Day, days: number): Day {
  return toDay(addDays(toDate(day), days));
}

/** Clamps to the month's end: 31 August plus six months is the last day of February. */
export function plusMonths(day: Day, months: number): Day {
  return toDay(addMonths(toDate(day), months));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(toDate(to), toDate(from));
}

export function wholeMonthsBetween(from: Day, to: Day): number {
  const months = differenceInCalendarMonths(toDate(to), toDate(from));
  return plusMonths(from, months) > to ? months - 1 : months;
}

export function earlierDay(a: Day, b: Day): Day {
  return a < b ? a : b;
}

export function laterDay(a: Day, b: Day): Day {
  return a > b ? a : b;
}
