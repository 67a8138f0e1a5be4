import { UNITS, type Unit } from "@ebike/core/units";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { usePreferences } from "@/context/preferences";
import { useToday } from "@/context/today";
import { useBikeActions } from "@/hooks/useBikeActions";
import { useGoToTab } from "@/hooks/useGoToTab";
import { useLogBeginning } from "@/hooks/useReadings";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import type { BikeDetails } from "@/storage/bikes";
import { distanceFieldText } from "@/utils/format";
import { showSuccess } from "@/utils/toast";
import { ChoicePills } from "../shared/ChoicePills";
import { DateField } from "../shared/form/DateField";
import { FieldFrame } from "../shared/form/FieldFrame";
import { FormPage } from "../shared/form/FormPage";
import { NumberField } from "../shared/form/NumberField";
import { TextField } from "../shared/form/TextField";
import { BaselineFields } from "./BaselineFields";
import { bikeFormSchema, startingValues, type BikeFormSetting, type TypedBike } from "./bikeFormRules";
import { RegistrationSummary } from "./RegistrationSummary";
import { RemoveBikeButton } from "./RemoveBikeButton";

const UNIT_CHOICES = UNITS.map((unit) => ({ value: unit, label: unit }));

export function BikeForm({ bike, maker }: Pick<BikeFormSetting, "bike" | "maker">): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [preferences] = usePreferences();
  const actions = useBikeActions();
  const goToTab = useGoToTab();
  const setting = { today, bike, maker, logBeginning: useLogBeginning(bike?.id).data };
  const form = useSchemaForm(
    (typed: TypedBike) => bikeFormSchema(typed, setting),
    startingValues(setting, preferences.units),
  );
  const { control } = form;
  const unit = useWatch({ control, name: "units" });

  // A stored distance is restated in the new unit; one just typed is taken to be in it already.
  function changeUnit(next: Unit): void {
    for (const field of ["startKm", "servicedKm"] as const) {
      const isAsStored = form.getValues(field) === distanceFieldText(bike?.[field], unit);
      if (isAsStored) form.setValue(field, distanceFieldText(bike?.[field], next));
    }
    form.setValue("units", next, { shouldDirty: true });
  }

  async function save(details: BikeDetails): Promise<void> {
    await (bike ? actions.edit(bike.id, { ...details, ...maker }) : actions.add(details, maker));
    if (bike) showSuccess(t("bike.saved"));
    goToTab(bike && maker ? "Battery" : "Home");
  }

  return (
    <FormPage
      title={t(bike ? "bike.edit" : "bike.add")}
      form={form}
      onSubmit={save}
      footer={bike && !maker && <RemoveBikeButton bike={bike} onAgreed={() => form.reset()} />}
    >
      {maker && <RegistrationSummary maker={maker} unit={unit} />}
      <TextField
        control={control}
        name="name"
        label={t("bike.name")}
        placeholder={t("bike.namePlaceholder")}
      />
      <TextField
        control={control}
        name="brand"
        label={t("bike.brand")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="model"
        label={t("bike.model")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DateField
        control={control}
        name="purchaseDate"
        label={t("bike.purchaseDate")}
        hint={t("bike.purchaseDateHint")}
        max={today}
      />
      <FieldFrame label={t("bike.units")} gap={6}>
        <ChoicePills label={t("bike.units")} choices={UNIT_CHOICES} value={unit} onChange={changeUnit} />
      </FieldFrame>
      <NumberField
        control={control}
        name="startKm"
        label={t("bike.start")}
        unit={unit}
        hint={t("bike.startHint")}
        placeholder="0"
      />
      <NumberField
        control={control}
        name="batteryWh"
        label={t("bike.battery")}
        unit={t("bike.wh")}
        hint={t("bike.batteryHint")}
      />
      <BaselineFields control={control} />
    </FormPage>
  );
}
