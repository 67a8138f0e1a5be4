import type { ImpactSettings } from "../schemas/impactSettings";

/** What one tree absorbs in a year. */
export const CO2_KG_PER_TREE = 21;
export const KCAL_PER_KM = 25;

export const FIGURES = ["distance", "co2", "money", "trees", "fuel", "calories"] as const;
export type Figure = (typeof FIGURES)[number];

/** In km, kg, the rider's currency, trees, litres and kcal. */
export interface Impact extends Record<Figure, number> {
  carKm: number;
}

export function impactOf(riddenKm: number, settings: ImpactSettings): Impact {
  const carKm = riddenKm * settings.carShare;
  const fuel = (carKm * settings.fuelLPer100) / 100;
  const co2 = fuel * settings.carCo2KgPerL;
  return {
    distance: riddenKm,
    carKm,
    fuel,
    co2,
    money: fuel * settings.fuelPrice,
    trees: co2 / CO2_KG_PER_TREE,
    calories: riddenKm * KCAL_PER_KM,
  };
}

/** The figure to lead with until the rider picks one. With no car replaced, CO2 would be a zero. */
export function leadingFigure({ co2 }: Impact): Figure {
  return co2 > 0 ? "co2" : "distance";
}
