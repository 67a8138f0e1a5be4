import { daysBetween, type Day } from "../day";
import { shownWhole, toKm, type Unit } from "../units";
import type { Neighbours } from "./readingRules";

/** Where the odometer probably stood on `date`; null before the log of a bike that did not start at zero. */
export function estimatedKm(date: Day, { before, after }: Neighbours, unit: Unit): number | null {
  if (date < before.date) return before.km === 0 ? 0 : null;
  if (after === null || date === before.date) return before.km;
  const share = daysBetween(before.date, date) / daysBetween(before.date, after.date);
  const wholeUnitsKm = toKm(shownWhole(before.km + (after.km - before.km) * share, unit), unit);
  return Math.min(Math.max(wholeUnitsKm, before.km), after.km);
}
