import { daysBetween, wholeMonthsBetween } from "../day";
import type { OdometerPoint } from "../odometer/point";
import type { Bike } from "../schemas/records";
import { kmBetween } from "../units";

export const DEFAULT_RANGE_PER_CHARGE_KM = 60;
export const CAPACITY_FLOOR_PERCENT = 60;
const LOSS_PER_CYCLE = 0.02;
const LOSS_PER_YEAR = 2;
const DAYS_PER_YEAR = 365.25;

export type BatteryFacts = Pick<Bike, "purchaseDate" | "rangePerChargeKm" | "batteryWh">;

export interface BatteryEstimate {
  cycles: number;
  ageMonths: number;
  /** Percentage points lost to charging and to age, before the floor applies. */
  lossFromUse: number;
  lossFromAge: number;
  exactPercent: number;
  percent: number;
  wh: number | null;
  isAtFloor: boolean;
}

export function estimateBattery(bike: BatteryFacts, at: OdometerPoint): BatteryEstimate {
  const cycles = Math.floor(kmBetween(0, at.km) / bike.rangePerChargeKm);
  // Travelling west can put today before a purchase made "today".
  const ageYears = Math.max(0, daysBetween(bike.purchaseDate, at.date)) / DAYS_PER_YEAR;
  const lossFromUse = LOSS_PER_CYCLE * cycles;
  const lossFromAge = LOSS_PER_YEAR * ageYears;
  const exactPercent = Math.max(CAPACITY_FLOOR_PERCENT, 100 - lossFromUse - lossFromAge);
  const percent = Math.round(exactPercent);
  return {
    cycles,
    ageMonths: Math.max(0, wholeMonthsBetween(bike.purchaseDate, at.date)),
    lossFromUse,
    lossFromAge,
    exactPercent,
    percent,
    wh: bike.batteryWh === null ? null : Math.round((percent * bike.batteryWh) / 100),
    isAtFloor: percent === CAPACITY_FLOOR_PERCENT,
  };
}
