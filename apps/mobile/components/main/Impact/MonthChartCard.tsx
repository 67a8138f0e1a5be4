import type { Figure } from "@ebike/core/impact/figures";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import type { ImpactReport } from "@/types/impact";
import { formatPeriod } from "@/utils/impactText";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { FigurePills } from "./FigurePills";
import { MonthChart } from "./MonthChart";

/** The page's padding and the card's, on both sides. */
const INSET = 64;

export function MonthChartCard({ report }: { report: ImpactReport }): ReactNode {
  const { t } = useTranslation();
  const width = useWindowDimensions().width - INSET;
  const [figure, setFigure] = useState<Figure>("distance");
  const { timeline, period } = report;
  return (
    <Card testID="impact-chart">
      <AppText kind="heading" level={2}>
        {t("impact.chart")}
      </AppText>
      <FigurePills label={t("impact.chartFigure")} figure={figure} onChange={setFigure} />
      <MonthChart
        // With other months or room to show, it starts again from the period's last month.
        key={[formatPeriod(period), timeline.first, timeline.last, width].join()}
        report={report}
        figure={figure}
        width={width}
      />
    </Card>
  );
}
