import type { ImpactSettings } from "../schemas/impactSettings";

export function defaultImpactSettings(currency: string): ImpactSettings {
  return { carShare: 0.5, fuelLPer100: 8, fuelPrice: 1.7, currency, carCo2KgPerL: 2.31 };
}
