import { BASELINES } from "@ebike/core/service/lastDone";
import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useToday } from "@/context/today";
import type { BikeDetails } from "@/storage/bikes";
import { ChoiceField } from "../shared/form/ChoiceField";
import { DateField } from "../shared/form/DateField";
import { NumberField } from "../shared/form/NumberField";
import { hasAPast, type TypedBike } from "./bikeFormRules";

export function BaselineFields({
  control,
}: {
  control: Control<TypedBike, unknown, BikeDetails>;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [purchaseDate, startKm, baseline, unit] = useWatch({
    control,
    name: ["purchaseDate", "startKm", "baseline", "units"],
  });
  if (!hasAPast({ purchaseDate, startKm, baseline }, today)) return null;
  return (
    <>
      <ChoiceField
        control={control}
        name="baseline"
        label={t("bike.baseline")}
        hint={t(`bike.baselineHints.${baseline}`)}
        choices={BASELINES.map((value) => ({ value, label: t(`bike.baselines.${value}`) }))}
      />
      {baseline === "serviced" && (
        <>
          <DateField control={control} name="servicedOn" label={t("bike.servicedOn")} max={today} />
          <NumberField control={control} name="servicedKm" label={t("bike.servicedKm")} unit={unit} />
        </>
      )}
    </>
  );
}
