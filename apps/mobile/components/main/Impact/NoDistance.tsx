import type { Period } from "@ebike/core/impact/period";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useReadingSheet } from "@/context/readingSheet";
import type { TrackedBike } from "@/hooks/useGarage";
import { formatDistance } from "@/utils/format";
import { formatPeriod } from "@/utils/impactText";
import { BlankSlate } from "../shared/BlankSlate";
import { PillButton } from "../shared/PillButton";

/** For a period with no riding in it or, without `period`, a bike with none at all. */
export function NoDistance({
  tracked: { bike },
  period,
}: {
  tracked: TrackedBike;
  period?: Period;
}): ReactNode {
  const { t } = useTranslation();
  const openSheet = useReadingSheet();
  const distance = formatDistance(bike.startKm, bike.units);
  return (
    <BlankSlate
      icon={period ? "calendar-blank" : "leaf"}
      title={period ? t("impact.emptyPeriod", { period: formatPeriod(period) }) : t("impact.empty")}
      detail={period ? t("impact.emptyPeriodDetail") : t("impact.emptyDetail", { distance })}
    >
      <PillButton
        icon="counter"
        label={t("impact.updateOdometer")}
        onPress={() => openSheet({ bikeId: bike.id })}
      />
    </BlankSlate>
  );
}
