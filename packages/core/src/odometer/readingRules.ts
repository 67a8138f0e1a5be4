import { daysBetween } from "../day";
import { kmBetween } from "../units";
import type { OdometerPoint } from "./point";

const PLAUSIBLE_KM_PER_DAY = 1_000;
const PLAUSIBLE_KM_AT_ONCE = 5_000;

/** The points that a reading must fit between. The starting odometer is the first `before`. */
export interface Neighbours {
  before: OdometerPoint;
  after: OdometerPoint | null;
}

export type Misfit = "goesDown" | "aboveLater";

export function misfitOf(km: number, { before, after }: Neighbours): Misfit | null {
  if (kmBetween(before.km, km) < 0) return "goesDown";
  return after !== null && kmBetween(km, after.km) < 0 ? "aboveLater" : null;
}

/** A jump is accepted, but only after the rider confirms it. */
export function isJump(reading: OdometerPoint, before: OdometerPoint): boolean {
  const days = Math.max(1, daysBetween(before.date, reading.date));
  return kmBetween(before.km, reading.km) > Math.min(PLAUSIBLE_KM_PER_DAY * days, PLAUSIBLE_KM_AT_ONCE);
}
