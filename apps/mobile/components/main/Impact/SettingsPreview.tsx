import { impactOf, type Figure } from "@ebike/core/impact/figures";
import { toKm, type Unit } from "@ebike/core/units";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatDistance } from "@/utils/format";
import { formatFigure } from "@/utils/impactText";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { FactRow } from "../shared/FactRow";
import { Stack } from "../shared/Stack";
import type { ParsedSettings } from "./settingsFormRules";

const AFFECTED: Figure[] = ["co2", "money", "trees", "fuel"];
/** In the rider's unit, for one who has no distance of their own yet. */
const EXAMPLE_DISTANCE = 100;

interface Props {
  riddenKm: number;
  unit: Unit;
  /** Undefined while a field holds something that cannot be saved. */
  settings: ParsedSettings | undefined;
}

export function SettingsPreview({ riddenKm, unit, settings }: Props): ReactNode {
  const { t } = useTranslation();
  const km = riddenKm > 0 ? riddenKm : toKm(EXAMPLE_DISTANCE, unit);
  const distance = formatDistance(km, unit);
  return (
    <Card tone="info" aria-live="polite" testID="settings-preview">
      <AppText kind="subheading">
        {t(riddenKm > 0 ? "impactSettings.preview" : "impactSettings.example", { distance })}
      </AppText>
      <Stack gap={6}>
        {AFFECTED.map((figure) => (
          <FactRow
            key={figure}
            label={t(`impact.figure.${figure}`)}
            value={
              settings ? formatFigure(figure, impactOf(km, settings)[figure], { ...settings, unit }) : "–"
            }
          />
        ))}
      </Stack>
    </Card>
  );
}
