import { daysBetween, laterDay, plusDays, plusMonths, type Day } from "../day";
import type { OdometerPoint } from "../odometer/point";
import { estimateBattery, type BatteryFacts } from "./estimate";

const MONTHS_AHEAD = 36;
const MONTHS_PAST_WARRANTY = 6;
const STEPS = 8;

export interface CurvePoint {
  /** Days since purchase. */
  day: number;
  percent: number;
}

export interface CapacityCurve {
  past: CurvePoint[];
  ahead: CurvePoint[];
  end: Day;
  endPercent: number;
}

function stretch(bike: BatteryFacts, from: OdometerPoint, to: OdometerPoint): CurvePoint[] {
  const offset = daysBetween(bike.purchaseDate, from.date);
  const days = daysBetween(from.date, to.date);
  return Array.from({ length: STEPS + 1 }, (_, step) => {
    const day = Math.round((days * step) / STEPS);
    const at = { date: plusDays(from.date, day), km: from.km + ((to.km - from.km) * step) / STEPS };
    return { day: offset + day, percent: estimateBattery(bike, at).exactPercent };
  });
}

/** Capacity from purchase to today, with the distance spread evenly, and onward at `pace` km a day. */
export function capacityCurve(
  bike: BatteryFacts & { warrantyEnd: Day | null },
  now: OdometerPoint,
  pace: number,
): CapacityCurve {
  const today = { ...now, date: laterDay(now.date, bike.purchaseDate) };
  const end = laterDay(
    plusMonths(today.date, MONTHS_AHEAD),
    plusMonths(bike.warrantyEnd ?? today.date, MONTHS_PAST_WARRANTY),
  );
  const last = { date: end, km: today.km + pace * daysBetween(today.date, end) };
  return {
    past: stretch(bike, { date: bike.purchaseDate, km: 0 }, today),
    ahead: stretch(bike, today, last),
    end,
    endPercent: estimateBattery(bike, last).percent,
  };
}
