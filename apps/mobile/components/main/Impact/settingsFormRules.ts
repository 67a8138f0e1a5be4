import { convertFuelUse, FUEL_UNITS, LITRES_PER, type FuelUnit } from "@ebike/core/impact/fuelUnits";
import { CAR_SHARE, FUEL_L_PER_100, FUEL_PRICE, type Bounds } from "@ebike/core/limits";
import { currencySchema, type ImpactSettings } from "@ebike/core/schemas/impactSettings";
import { t } from "i18next";
import { z } from "zod";
import { formatNumber, fromFieldText, toFieldText } from "@/utils/format";
import { typedNumber } from "@/utils/formFields";

type NumberSetting = "carShare" | "fuelLPer100" | "fuelPrice";

export interface TypedSettings extends Record<NumberSetting | "currency", string> {
  fuelUnit: FuelUnit;
}

export type ParsedSettings = ImpactSettings & { fuelUnit: FuelUnit };

/** How a stored number and the one in its field turn into each other. */
interface Scale {
  bounds: Bounds;
  decimals: number;
  toField: (stored: number) => number;
  toStored: (typed: number) => number;
}

function times(factor: number): Pick<Scale, "toField" | "toStored"> {
  return { toField: (stored) => stored * factor, toStored: (typed) => typed / factor };
}

function scalesFor(fuelUnit: FuelUnit): Record<NumberSetting, Scale> {
  const convert = (use: number): number => convertFuelUse(use, fuelUnit);
  return {
    carShare: { bounds: CAR_SHARE, decimals: 2, ...times(100) },
    fuelLPer100: { bounds: FUEL_L_PER_100, decimals: 2, toField: convert, toStored: convert },
    fuelPrice: { bounds: FUEL_PRICE, decimals: 3, ...times(LITRES_PER[fuelUnit]) },
  };
}

function shown({ toField, decimals }: Scale, stored: number): number {
  return Number(toField(stored).toFixed(decimals));
}

/** A number typed as `known` or a limit is shown means that very value, so gallons never make it drift. */
function scaledField(scale: Scale, known: number): z.ZodType<number, string> {
  const { min, max } = scale.bounds;
  const ends = [shown(scale, min), shown(scale, max)];
  const range = { min: formatNumber(Math.min(...ends), 2), max: formatNumber(Math.max(...ends), 2) };
  return typedNumber()
    .transform(
      (typed) => [known, min, max].find((value) => shown(scale, value) === typed) ?? scale.toStored(typed),
    )
    .refine((value) => value >= min && value <= max, t("form.between", range));
}

export function typedSettings(settings: ImpactSettings, fuelUnit: FuelUnit): TypedSettings {
  const text = (name: NumberSetting): string => toFieldText(shown(scalesFor(fuelUnit)[name], settings[name]));
  return {
    carShare: text("carShare"),
    fuelLPer100: text("fuelLPer100"),
    fuelPrice: text("fuelPrice"),
    currency: settings.currency,
    fuelUnit,
  };
}

/** The same fuel use and price in another unit. Text that is not a number above zero stays as typed. */
export function retypedIn(fuelUnit: FuelUnit, typed: TypedSettings): TypedSettings {
  function text(name: NumberSetting): string {
    const value = fromFieldText(typed[name]);
    if (value === null || value <= 0) return typed[name];
    return toFieldText(shown(scalesFor(fuelUnit)[name], scalesFor(typed.fuelUnit)[name].toStored(value)));
  }
  return { ...typed, fuelUnit, fuelLPer100: text("fuelLPer100"), fuelPrice: text("fuelPrice") };
}

/** `base` is what the fields were filled from: the saved settings, or the defaults after a reset. */
export function settingsFormSchema(
  fuelUnit: FuelUnit,
  base: ImpactSettings,
): z.ZodType<ParsedSettings, TypedSettings> {
  const field = (name: NumberSetting): z.ZodType<number, string> =>
    scaledField(scalesFor(fuelUnit)[name], base[name]);
  return z
    .object({
      carShare: field("carShare"),
      fuelLPer100: field("fuelLPer100"),
      fuelPrice: field("fuelPrice"),
      currency: z
        .string()
        .refine((code) => currencySchema.safeParse(code).success, t("impactSettings.currencyCode"))
        .pipe(currencySchema),
      fuelUnit: z.enum(FUEL_UNITS),
    })
    .transform((parsed) => ({ ...base, ...parsed }));
}
