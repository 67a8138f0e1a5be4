import { z } from "zod";
import { CAR_CO2_KG_PER_L, CAR_SHARE, FUEL_L_PER_100, FUEL_PRICE } from "../limits";
import { numberWithin } from "./fields";

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/);

export const impactSettingsSchema = z.object({
  carShare: numberWithin(CAR_SHARE),
  fuelLPer100: numberWithin(FUEL_L_PER_100),
  fuelPrice: numberWithin(FUEL_PRICE),
  currency: currencySchema,
  carCo2KgPerL: numberWithin(CAR_CO2_KG_PER_L),
});
export type ImpactSettings = z.infer<typeof impactSettingsSchema>;
