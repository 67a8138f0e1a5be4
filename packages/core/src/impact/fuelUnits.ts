import { fromKm } from "../units";

export const FUEL_UNITS = ["litre", "gallon"] as const;
export type FuelUnit = (typeof FUEL_UNITS)[number];

/** The gallon is the US one. */
export const LITRES_PER: Record<FuelUnit, number> = { litre: 1, gallon: 3.785411784 };

/** Turns L/100 km into fuel use as it is quoted in that unit (mpg for gallons), and that back again. */
export function convertFuelUse(use: number, fuelUnit: FuelUnit): number {
  return fuelUnit === "litre" ? use : (fromKm(100, "mi") * LITRES_PER.gallon) / use;
}
