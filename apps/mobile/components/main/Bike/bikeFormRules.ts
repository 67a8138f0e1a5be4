import type { MakerFacts } from "@ebike/core/battery/warranty";
import { earlierDay, type Day } from "@ebike/core/day";
import { START_KM } from "@ebike/core/limits";
import type { OdometerPoint } from "@ebike/core/odometer/point";
import { bikeSchema, type Bike } from "@ebike/core/schemas/records";
import { kmBetween, type Unit } from "@ebike/core/units";
import { t } from "i18next";
import { z } from "zod";
import type { BikeDetails } from "@/storage/bikes";
import { distanceFieldText, formatDay, formatDistance, fromFieldText, toFieldText } from "@/utils/format";
import { orBlank, pastDay, typedDistance, typedNumber } from "@/utils/formFields";

export type TypedBike = Record<keyof BikeDetails, string> & Pick<BikeDetails, "units" | "baseline">;

export interface BikeFormSetting {
  today: Day;
  bike?: Bike;
  maker?: MakerFacts;
  /** The earliest date and lowest value that the bike's log holds. */
  logBeginning?: OdometerPoint | null;
}

export function startingValues({ today, bike, maker }: BikeFormSetting, defaultUnit: Unit): TypedBike {
  const units = bike?.units ?? defaultUnit;
  const model = maker?.makerModel;
  return {
    name: bike?.name ?? model?.name ?? "",
    brand: model?.brand ?? bike?.brand ?? "",
    model: model?.name ?? bike?.model ?? "",
    // A bike's log may go back to the purchase date that it already has.
    purchaseDate: earlierDay(maker?.saleDate ?? today, bike?.purchaseDate ?? today),
    units,
    startKm: distanceFieldText(bike?.startKm, units),
    batteryWh: toFieldText(model?.batteryWh ?? bike?.batteryWh ?? null),
    baseline: bike?.baseline ?? "added",
    servicedOn: bike?.servicedOn ?? "",
    servicedKm: distanceFieldText(bike?.servicedKm, units),
  };
}

/** Only a bike with a past is asked when it was last serviced. */
export function hasAPast(
  typed: Pick<TypedBike, "purchaseDate" | "startKm" | "baseline">,
  today: Day,
): boolean {
  return typed.baseline !== "added" || typed.purchaseDate < today || (fromFieldText(typed.startKm) ?? 0) > 0;
}

export function bikeFormSchema(
  typed: TypedBike,
  setting: BikeFormSetting,
): z.ZodType<BikeDetails, TypedBike> {
  const { today, bike, logBeginning } = setting;
  const { name, brand, model, units, baseline, batteryWh } = bikeSchema.shape;
  const first = logBeginning ?? { date: today, km: START_KM.max };
  const known = [bike?.startKm, bike?.servicedKm, first.km].filter((km) => typeof km === "number");
  const distance = typedDistance(typed.units, START_KM, known);
  const unused = z.string().transform(() => null);
  const isServiced = typed.baseline === "serviced";
  return z
    .object({
      name,
      brand,
      model,
      units,
      baseline,
      purchaseDate: pastDay(today).refine(
        (day) => day <= first.date,
        t("bike.purchaseAfterReading", { day: formatDay(first.date) }),
      ),
      startKm: orBlank(distance)
        .transform((km) => km ?? 0)
        .refine(
          (km) => km === bike?.startKm || kmBetween(km, first.km) >= 0,
          t("bike.startAboveReading", { distance: formatDistance(first.km, typed.units) }),
        ),
      batteryWh: orBlank(typedNumber().pipe(batteryWh.unwrap())),
      servicedOn: isServiced ? pastDay(today) : unused,
      servicedKm: isServiced ? distance : unused,
    })
    .refine(({ servicedKm, startKm }) => kmBetween(servicedKm ?? 0, startKm) >= 0, {
      path: ["servicedKm"],
      error: t("bike.servicedAboveStart"),
    });
}
