import type { Figure } from "@ebike/core/impact/figures";
import { convertFuelUse, LITRES_PER, type FuelUnit } from "@ebike/core/impact/fuelUnits";
import { yearOf } from "@ebike/core/impact/month";
import type { Period } from "@ebike/core/impact/period";
import type { ImpactSettings } from "@ebike/core/schemas/impactSettings";
import { fromKm } from "@ebike/core/units";
import { t } from "i18next";
import type { Measures } from "@/types/impact";
import { formatMoney, formatMonth, formatNumber, numberFormatter } from "./format";

const SMALLEST_SHOWN = 0.01;

export interface FigureText {
  value: string;
  /** Empty where the value stands alone. */
  unit: string;
}

/** Fewer decimals as the amount grows, and never 0 unless it is 0. */
function formatAmount(amount: number, wholeFrom = 1_000): string {
  if (amount > 0 && amount < SMALLEST_SHOWN / 2)
    return t("impact.lessThan", { value: formatNumber(SMALLEST_SHOWN, 2) });
  return formatNumber(amount, amount < 1 ? 2 : amount < wholeFrom ? 1 : 0);
}

export function figureText(
  figure: Figure,
  amount: number,
  { unit, fuelUnit, currency }: Measures,
): FigureText {
  switch (figure) {
    case "distance":
      return { value: formatAmount(fromKm(amount, unit), Infinity), unit };
    case "co2":
      return { value: formatAmount(amount), unit: t("impact.unit.kg") };
    case "money":
      return { value: formatMoney(amount, currency), unit: "" };
    case "trees":
      return { value: formatAmount(amount), unit: "" };
    case "fuel":
      return { value: formatAmount(amount / LITRES_PER[fuelUnit]), unit: t(`impact.unit.${fuelUnit}`) };
    case "calories":
      return { value: formatAmount(amount, 1), unit: t("impact.unit.kcal") };
  }
}

/** "92.4 kg" */
export function formatFigure(figure: Figure, amount: number, measures: Measures): string {
  const { value, unit } = figureText(figure, amount, measures);
  return unit === "" ? value : t("common.quantity", { value, unit });
}

/** "92.4 kg CO₂ avoided" */
export function describeFigure(figure: Figure, amount: number, measures: Measures): string {
  return t(`impact.phrase.${figure}`, { amount: formatFigure(figure, amount, measures) });
}

export function formatPeriod({ span, month }: Period): string {
  if (span === "all") return t("impact.span.all");
  return span === "year" ? yearOf(month) : formatMonth(month);
}

export function describeSettings(
  { carShare, fuelLPer100, fuelPrice, currency }: ImpactSettings,
  fuelUnit: FuelUnit,
): Record<"share" | "fuelUse" | "price", string> {
  // Pumps quote a tenth of a cent.
  const pumpPrice = numberFormatter({ style: "currency", currency, maximumFractionDigits: 3 });
  return {
    share: t("impact.percent", { value: formatNumber(carShare * 100, 2) }),
    fuelUse: t("common.quantity", {
      value: formatNumber(convertFuelUse(fuelLPer100, fuelUnit), 2),
      unit: t(`impact.fuelUseUnit.${fuelUnit}`),
    }),
    price: t("common.quantity", {
      value: pumpPrice.format(fuelPrice * LITRES_PER[fuelUnit]),
      unit: t(`impact.per.${fuelUnit}`),
    }),
  };
}
