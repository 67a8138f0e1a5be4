import { CO2_KG_PER_TREE, KCAL_PER_KM, type Figure } from "@ebike/core/impact/figures";
import { LITRES_PER } from "@ebike/core/impact/fuelUnits";
import { toKm, type Unit } from "@ebike/core/units";
import { t } from "i18next";
import type { ReactNode } from "react";
import type { ImpactReport } from "@/types/impact";
import { formatNumber } from "@/utils/format";
import { describeSettings, formatFigure } from "@/utils/impactText";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { Stack } from "../shared/Stack";

interface Step {
  label: string;
  sum: string;
  amount: string;
}

function workings({ impact, settings, measures }: ImpactReport): Step[] {
  const { unit, fuelUnit } = measures;
  const { share, fuelUse, price } = describeSettings(settings, fuelUnit);
  const shown = (figure: Figure): string => formatFigure(figure, impact[figure], measures);
  const driven = (inUnit: Unit): string =>
    formatFigure("distance", impact.carKm, { ...measures, unit: inUnit });
  const step = (figure: Figure, sum: string): Step => ({
    label: t(`impact.figure.${figure}`),
    sum,
    amount: shown(figure),
  });
  const [distance, fuel] = [shown("distance"), shown("fuel")];
  const co2Rate = formatNumber(settings.carCo2KgPerL * LITRES_PER[fuelUnit], 2);
  return [
    { label: t("poster.carKm"), sum: t("method.carKm", { distance, share }), amount: driven(unit) },
    // The distance is in the unit that the fuel use is quoted in, so that the sum works as written.
    step(
      "fuel",
      t(`method.fuel.${fuelUnit}`, { carKm: driven(fuelUnit === "litre" ? "km" : "mi"), fuelUse }),
    ),
    step("co2", t("method.co2", { fuel, rate: co2Rate, per: t(`impact.per.${fuelUnit}`) })),
    step("money", t("method.money", { fuel, price })),
    step("trees", t("method.trees", { co2: shown("co2"), rate: formatNumber(CO2_KG_PER_TREE) })),
    step(
      "calories",
      t("method.calories", { distance, rate: formatNumber(KCAL_PER_KM * toKm(1, unit), 2), unit }),
    ),
  ];
}

export function MethodCard({ report }: { report: ImpactReport }): ReactNode {
  return (
    <Card testID="impact-method">
      <AppText kind="heading" level={2}>
        {t("method.title")}
      </AppText>
      {workings(report).map(({ label, sum, amount }) => (
        <Stack key={label} gap={0} accessible>
          <AppText kind="detail">{label}</AppText>
          <AppText>
            {`${sum} = `}
            <AppText kind="subheading">{amount}</AppText>
          </AppText>
        </Stack>
      ))}
      <AppText kind="detail">{t("method.notes")}</AppText>
    </Card>
  );
}
