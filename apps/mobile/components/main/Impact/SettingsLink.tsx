import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ImpactReport } from "@/types/impact";
import { describeSettings } from "@/utils/impactText";
import { Card } from "../shared/Card";
import { IconLine } from "../shared/IconLine";

export function SettingsLink({
  report: { impact, settings, measures },
}: {
  report: ImpactReport;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate("ImpactSettings", { riddenKm: impact.distance, unit: measures.unit })
      }
    >
      <IconLine
        chevron
        icon="tune-variant"
        title={t("impactSettings.title")}
        detail={t("impactSettings.summary", describeSettings(settings, measures.fuelUnit))}
      />
    </Card>
  );
}
