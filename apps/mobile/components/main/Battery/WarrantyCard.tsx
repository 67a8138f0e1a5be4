import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { useBattery } from "@/hooks/useBattery";
import type { TrackedBike } from "@/hooks/useGarage";
import { formatDay } from "@/utils/format";
import { tones } from "@/utils/palette";
import { describeCover, describeTimeLeft } from "@/utils/warrantyText";
import { BookingActions } from "../Booking/BookingActions";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { FactRow } from "../shared/FactRow";
import { Row } from "../shared/Row";
import { Stack } from "../shared/Stack";
import { StatusPill } from "../shared/StatusPill";
import { CoverEndingOffer } from "./CoverEndingOffer";
import { WarrantyTimeline } from "./WarrantyTimeline";

const LOOKS = {
  active: { tone: "good", icon: "shield-check" },
  endsSoon: { tone: "warning", icon: "shield-alert" },
  expired: { tone: "neutral", icon: "shield-off-outline" },
} as const;

export function WarrantyCard({ tracked }: { tracked: TrackedBike }): ReactNode {
  const { t } = useTranslation();
  const { warranty } = useBattery(tracked);
  if (warranty === null) return null;
  const { battery, frame, model, serial, saleDate } = warranty;
  const look = LOOKS[battery.state];
  const endsSoon = battery.state === "endsSoon";
  return (
    <Card tone={look.tone} testID="warranty">
      <Stack gap={2} accessible>
        <Row spread>
          <AppText kind="label" tone="neutral" level={2}>
            {t("warranty.battery")}
          </AppText>
          <StatusPill {...look} strong label={t(`warranty.pills.${battery.state}`)} />
        </Row>
        <AppText kind="title">{describeCover(battery)}</AppText>
        {!endsSoon && <AppText>{describeTimeLeft(battery)}</AppText>}
      </Stack>
      <WarrantyTimeline saleDate={saleDate} cover={battery} color={tones[look.tone].edge} />
      {endsSoon && <CoverEndingOffer tracked={tracked} cover={battery} />}
      <Divider />
      <Stack gap={6}>
        <FactRow label={t("warranty.frame")} value={describeCover(frame)} />
        <FactRow label={t("warranty.model")} value={`${model.brand} ${model.name}`.trim()} />
        <FactRow label={t("warranty.serial")} value={serial} />
        <FactRow label={t("warranty.sold")} value={formatDay(saleDate)} />
      </Stack>
      {!endsSoon && (
        <BookingActions quiet tracked={tracked} kind="batteryCheck" label={t("warranty.contactDealer")} />
      )}
      <AppText kind="detail">{t("warranty.claims")}</AppText>
    </Card>
  );
}
