import { impactOf, leadingFigure, type Figure } from "@ebike/core/impact/figures";
import { kmBetween } from "@ebike/core/units";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TrackedBike } from "@/hooks/useGarage";
import { useImpactSettings, useMeasures } from "@/hooks/useImpactSettings";
import { describeFigure, formatFigure } from "@/utils/impactText";
import { Card } from "../shared/Card";
import { FactRow } from "../shared/FactRow";
import { IconLine } from "../shared/IconLine";
import { Stack } from "../shared/Stack";
import { MilestoneNote } from "./MilestoneNote";

export function ImpactSummaryCard({ tracked }: { tracked: TrackedBike }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bike, riding } = tracked;
  const measures = useMeasures(bike.units);
  const impact = impactOf(kmBetween(bike.startKm, riding.latest.km), useImpactSettings());
  const open = (): void => navigation.navigate("Impact", { bikeId: bike.id });

  if (impact.distance === 0) {
    return (
      <Card testID="impact-summary" onPress={open}>
        <IconLine
          chevron
          icon="leaf"
          title={t("impact.summaryEmpty")}
          detail={t("impact.summaryEmptyDetail")}
        />
      </Card>
    );
  }
  const lead = leadingFigure(impact);
  const others: Figure[] = lead === "co2" ? ["money", "calories"] : ["calories"];
  const distance = formatFigure("distance", impact.distance, measures);
  return (
    <Stack gap={2}>
      <Card testID="impact-summary" onPress={open}>
        <IconLine
          chevron
          icon="leaf"
          title={describeFigure(lead, impact[lead], measures)}
          detail={lead === "co2" ? t("impact.summaryDetail", { distance }) : t("impact.summaryWithoutCar")}
        />
        <Stack gap={6}>
          {others.map((figure) => (
            <FactRow
              key={figure}
              label={t(`impact.figure.${figure}`)}
              value={formatFigure(figure, impact[figure], measures)}
            />
          ))}
        </Stack>
      </Card>
      <MilestoneNote tracked={tracked} impact={impact} />
    </Stack>
  );
}
