import { FIGURES, type Figure } from "@ebike/core/impact/figures";
import { passedMilestones, type Milestone } from "@ebike/core/impact/milestones";
import { yearOf, type Month } from "@ebike/core/impact/month";
import { isInPeriod } from "@ebike/core/impact/period";
import { t } from "i18next";
import type { ImpactReport } from "@/types/impact";
import { formatMonth, formatNumber, formatRemainder, formatWholeDistance } from "@/utils/format";
import {
  describeSettings,
  figureText,
  formatFigure,
  formatPeriod,
  type FigureText,
} from "@/utils/impactText";
import { chartSeries } from "./chartSeries";
import type { PosterShape } from "./layouts";

export interface PosterChartContent {
  /** Each bar's height, from 0 to 1. */
  shares: number[];
  marked: number;
  markedValue: string;
  title: string;
  from: string;
  to: string;
}

/** Everything on the card. It is made from totals alone, so nothing about the bike or its rider can get in. */
export interface PosterContent {
  shape: PosterShape;
  fileName: string;
  appName: string;
  period: string;
  kicker: string;
  headline: FigureText & { figure: Figure; caption: string };
  figures: { label: string; value: string }[];
  chart: PosterChartContent;
  assumption: string;
}

interface PosterChoices {
  shape: PosterShape;
  headline: Figure;
  thisMonth: Month;
  milestone: Milestone | undefined;
}

function periodText({ timeline, period }: ImpactReport, thisMonth: Month): string {
  if (period.span === "all") return t("poster.since", { month: formatMonth(timeline.first) });
  const name = formatPeriod(period);
  return isInPeriod(thisMonth, period) ? t("poster.soFar", { period: name }) : name;
}

function kickerText({ impact, measures: { unit } }: ImpactReport, wanted: Milestone | undefined): string {
  // New settings can take back a tree.
  const milestone = passedMilestones(impact, unit).find(({ id }) => id === wanted?.id);
  if (milestone === undefined) return t("poster.kicker");
  return t(`poster.milestone.${milestone.figure}`, { distance: formatWholeDistance(milestone.km, unit) });
}

function headlineText({ impact, measures }: ImpactReport, figure: Figure): PosterContent["headline"] {
  const { value, unit } = figureText(figure, impact[figure], measures);
  const count = value === formatNumber(1) ? 1 : impact.trees;
  return {
    figure,
    value,
    unit: figure === "trees" ? t("poster.treeUnit", { count }) : unit,
    caption: t(`poster.caption.${figure}`),
  };
}

function chartContent({ timeline, period, measures }: ImpactReport): PosterChartContent {
  const { step, bars, marked } = chartSeries(timeline, period);
  const highest = Math.max(...bars.map(({ km }) => km));
  const nameAt = (index: number): string =>
    formatPeriod({ span: step, month: bars.at(index)?.month ?? period.month });
  return {
    shares: bars.map(({ km }) => km / highest),
    marked,
    markedValue: formatRemainder(bars[marked]?.km ?? 0, measures.unit),
    title: t(`poster.chart.${step}`),
    from: nameAt(0),
    to: nameAt(-1),
  };
}

/** For a period with some distance in it. */
export function posterContent(
  report: ImpactReport,
  { shape, headline, thisMonth, milestone }: PosterChoices,
): PosterContent {
  const { impact, period, settings, measures } = report;
  const slug = { all: "all-time", year: yearOf(period.month), month: period.month }[period.span];
  return {
    shape,
    fileName: `ebike-impact-${slug}-${shape}.png`,
    appName: t("common.appName"),
    period: periodText(report, thisMonth),
    kicker: kickerText(report, milestone),
    headline: headlineText(report, headline),
    figures: [
      ...FIGURES.filter((figure) => figure !== headline).map((figure) => ({
        label: t(`impact.figure.${figure}`),
        value: formatFigure(figure, impact[figure], measures),
      })),
      { label: t("poster.carKm"), value: formatFigure("distance", impact.carKm, measures) },
    ],
    chart: chartContent(report),
    assumption: t("poster.assumption", describeSettings(settings, measures.fuelUnit)),
  };
}
