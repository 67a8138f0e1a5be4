import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { IconLine } from "../shared/IconLine";

const GROUPS = [
  {
    heading: "tips",
    tips: [
      ["storeCharge", "battery-50"],
      ["storePlace", "home-thermometer-outline"],
      ["topUp", "calendar-refresh"],
    ],
  },
  {
    heading: "safety",
    tips: [
      ["frost", "snowflake"],
      ["cool", "thermometer-chevron-down"],
      ["charger", "power-plug"],
      ["attend", "eye-outline"],
      ["damage", "fire-alert"],
    ],
  },
] as const;

export function CareTips(): ReactNode {
  const { t } = useTranslation();
  return GROUPS.map(({ heading, tips }) => (
    <Card key={heading}>
      <AppText kind="heading" level={2}>
        {t(`battery.${heading}`)}
      </AppText>
      {tips.map(([tip, icon]) => (
        <IconLine
          key={tip}
          icon={icon}
          title={t(`battery.tip.${tip}`)}
          detail={t(`battery.tip.${tip}Detail`)}
        />
      ))}
    </Card>
  ));
}
