import type { Cover } from "@ebike/core/battery/warranty";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TrackedBike } from "@/hooks/useGarage";
import { palette } from "@/utils/palette";
import { describeTimeLeft } from "@/utils/warrantyText";
import { BookingActions } from "../Booking/BookingActions";
import { IconLine } from "../shared/IconLine";

export function CoverEndingOffer({ tracked, cover }: { tracked: TrackedBike; cover: Cover }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconLine
        icon="shield-alert"
        color={palette.amber}
        title={t("warranty.endsSoon")}
        detail={t("warranty.endsSoonDetail", { left: describeTimeLeft(cover) })}
      />
      <BookingActions tracked={tracked} kind="batteryCheck" label={t("warranty.bookCheck")} />
    </>
  );
}
