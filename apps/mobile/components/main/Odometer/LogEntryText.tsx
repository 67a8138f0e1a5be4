import type { Unit } from "@ebike/core/units";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { LogEntry } from "@/storage/readings";
import { formatDay, formatDistance } from "@/utils/format";
import { AppText } from "../shared/AppText";

export function LogEntryText({ entry, unit }: { entry: LogEntry; unit: Unit }): ReactNode {
  const { t } = useTranslation();
  const isCounted = entry.gainKm >= 0;
  const gain = isCounted && t("odometer.gain", { distance: formatDistance(entry.gainKm, unit) });
  return (
    <>
      <AppText kind="heading">{formatDistance(entry.readingKm, unit)}</AppText>
      <AppText kind="detail">{[formatDay(entry.date), gain].filter(Boolean).join(" · ")}</AppText>
      {!isCounted && (
        <AppText kind="detail" tone="warning">
          {t("odometer.uncounted")}
        </AppText>
      )}
    </>
  );
}
