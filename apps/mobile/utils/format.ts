import type { Day } from "@ebike/core/day";
import { readNumber } from "@ebike/core/readNumber";
import { shownDistance, shownRemainder, shownWhole, type Unit } from "@ebike/core/units";
import { t } from "i18next";
import { deviceLocale } from "@/device/locale";

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.NumberFormat>();

export function numberFormatter(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.NumberFormat(deviceLocale, options);
  formatters.set(key, formatter);
  return formatter;
}

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return numberFormatter({ maximumFractionDigits }).format(value);
}

/** A number as the starting text of a field. */
export function toFieldText(value: number | null): string {
  return value === null
    ? ""
    : numberFormatter({ maximumFractionDigits: 4, useGrouping: false }).format(value);
}

export function distanceFieldText(km: number | null | undefined, unit: Unit): string {
  return toFieldText(km === null || km === undefined ? null : shownDistance(km, unit));
}

export function fromFieldText(text: string): number | null {
  return readNumber(text, toFieldText(1.5).includes(",") ? "," : ".");
}

export function formatMoney(amount: number, currency: string): string {
  return numberFormatter({ style: "currency", currency }).format(amount);
}

export function formatDistance(km: number, unit: Unit): string {
  return t("common.quantity", { value: formatNumber(shownDistance(km, unit), 1), unit });
}

export function formatRemainder(km: number, unit: Unit): string {
  return t("common.quantity", { value: formatNumber(shownRemainder(km, unit), 1), unit });
}

/** For intervals and ranges, which are whole numbers in either unit. */
export function formatWholeDistance(km: number, unit: Unit): string {
  return t("common.quantity", { value: formatNumber(shownWhole(km, unit)), unit });
}

/** "Jan", from a day or a `YYYY-MM` month. */
export function formatMonthName(day: string): string {
  return t("common.months").split(" ")[Number(day.slice(5, 7)) - 1] ?? "";
}

/** "Jan 2027" */
export function formatMonth(day: string): string {
  return t("common.month", { month: formatMonthName(day), year: day.slice(0, 4) });
}

/** "06 Jan 2027" */
export function formatDay(day: Day): string {
  return t("common.day", { day: day.slice(8), month: formatMonthName(day), year: day.slice(0, 4) });
}

/** "3 Jan" for a day in this year, and the full date otherwise. */
export function formatNearDay(day: Day, today: Day): string {
  if (day.slice(0, 4) !== today.slice(0, 4)) return formatDay(day);
  return t("common.nearDay", { day: String(Number(day.slice(8))), month: formatMonthName(day) });
}

export function formatDays(days: number): string {
  return t("common.days", { count: days, value: formatNumber(days) });
}

export function formatMonths(totalMonths: number): string {
  const years = t("common.years", { count: Math.floor(totalMonths / 12) });
  const months = t("common.monthCount", { count: totalMonths % 12 });
  if (totalMonths < 12) return months;
  return totalMonths % 12 === 0 ? years : `${years} ${months}`;
}
