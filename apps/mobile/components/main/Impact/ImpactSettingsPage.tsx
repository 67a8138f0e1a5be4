import { FUEL_UNITS } from "@ebike/core/impact/fuelUnits";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { usePreferences } from "@/context/preferences";
import {
  DEFAULT_IMPACT_SETTINGS,
  useImpactSettings,
  useMeasures,
  useSaveImpactSettings,
} from "@/hooks/useImpactSettings";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import type { RouteProps } from "@/types/navigation";
import { AppText } from "../shared/AppText";
import { ChoicePills } from "../shared/ChoicePills";
import { FieldFrame } from "../shared/form/FieldFrame";
import { FormPage } from "../shared/form/FormPage";
import { NumberField } from "../shared/form/NumberField";
import { TextField } from "../shared/form/TextField";
import { PillButton } from "../shared/PillButton";
import {
  retypedIn,
  settingsFormSchema,
  typedSettings,
  type ParsedSettings,
  type TypedSettings,
} from "./settingsFormRules";
import { SettingsPreview } from "./SettingsPreview";

export function ImpactSettingsPage({ route, navigation }: RouteProps<"ImpactSettings">): ReactNode {
  const { riddenKm, unit } = route.params;
  const { t } = useTranslation();
  const [, changePreferences] = usePreferences();
  const saveSettings = useSaveImpactSettings();
  const [base, setBase] = useState(useImpactSettings());
  const form = useSchemaForm<TypedSettings, ParsedSettings>(
    ({ fuelUnit }) => settingsFormSchema(fuelUnit, base),
    typedSettings(base, useMeasures(unit).fuelUnit),
  );
  const { control } = form;
  const typed = useWatch({ control }) as TypedSettings;

  function refill(values: TypedSettings): void {
    form.reset(values, { keepDefaultValues: true });
  }

  function reset(): void {
    setBase(DEFAULT_IMPACT_SETTINGS);
    refill(typedSettings(DEFAULT_IMPACT_SETTINGS, typed.fuelUnit));
  }

  async function save({ fuelUnit, ...settings }: ParsedSettings): Promise<void> {
    await saveSettings(settings);
    if (unit === "mi") changePreferences({ fuelUnit });
    navigation.goBack();
  }

  return (
    <FormPage
      title={t("impactSettings.title")}
      form={form}
      onSubmit={save}
      footer={<PillButton look="text" label={t("impactSettings.reset")} onPress={reset} />}
    >
      <SettingsPreview
        riddenKm={riddenKm}
        unit={unit}
        settings={settingsFormSchema(typed.fuelUnit, base).safeParse(typed).data}
      />
      <NumberField
        control={control}
        name="carShare"
        label={t("impactSettings.carShare")}
        unit="%"
        hint={t("impactSettings.carShareHint")}
      />
      {unit === "mi" && (
        <FieldFrame label={t("impactSettings.fuelUnit")} gap={6}>
          <ChoicePills
            label={t("impactSettings.fuelUnit")}
            choices={FUEL_UNITS.map((value) => ({ value, label: t(`impactSettings.fuelUnits.${value}`) }))}
            value={typed.fuelUnit}
            onChange={(fuelUnit) => refill(retypedIn(fuelUnit, typed))}
          />
        </FieldFrame>
      )}
      <NumberField
        control={control}
        name="fuelLPer100"
        label={t("impactSettings.fuelUse")}
        unit={t(`impact.fuelUseUnit.${typed.fuelUnit}`)}
      />
      <NumberField
        control={control}
        name="fuelPrice"
        label={t("impactSettings.fuelPrice")}
        unit={t(`impact.per.${typed.fuelUnit}`)}
      />
      <TextField
        control={control}
        name="currency"
        label={t("impactSettings.currency")}
        hint={t("impactSettings.currencyHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <AppText kind="detail">{t("impactSettings.restates")}</AppText>
    </FormPage>
  );
}
