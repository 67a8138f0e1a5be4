import { UNITS } from "@ebike/core/units";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePreferences } from "@/context/preferences";
import { ChoicePills } from "../shared/ChoicePills";
import { SettingCard } from "./SettingCard";

const CHOICES = UNITS.map((unit) => ({ value: unit, label: unit }));

export function UnitsCard(): ReactNode {
  const { t } = useTranslation();
  const [preferences, changePreferences] = usePreferences();
  return (
    <SettingCard topic="units">
      <ChoicePills
        label={t("account.units.title")}
        choices={CHOICES}
        value={preferences.units}
        onChange={(units) => changePreferences({ units })}
      />
    </SettingCard>
  );
}
