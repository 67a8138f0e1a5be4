import type { Cover } from "@ebike/core/battery/warranty";
import { t } from "i18next";
import { formatDay, formatDays, formatMonths } from "./format";

export function describeCover({ state, end }: Cover): string {
  return state === "expired" ? t("warranty.expired") : t("warranty.activeUntil", { day: formatDay(end) });
}

export function describeTimeLeft({ state, end, daysLeft, monthsLeft }: Cover): string {
  if (state === "expired") return t("warranty.endedOn", { day: formatDay(end) });
  if (daysLeft === 0) return t("warranty.lastDay");
  return t("warranty.left", { amount: monthsLeft < 3 ? formatDays(daysLeft) : formatMonths(monthsLeft) });
}
