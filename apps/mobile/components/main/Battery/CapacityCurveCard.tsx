import { capacityCurve } from "@ebike/core/battery/curve";
import { daysBetween } from "@ebike/core/day";
import { paceBetween } from "@ebike/core/service/forecast";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "@/context/today";
import { useBattery } from "@/hooks/useBattery";
import type { TrackedBike } from "@/hooks/useGarage";
import { formatMonth, formatWholeDistance } from "@/utils/format";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { Row } from "../shared/Row";
import { Stack } from "../shared/Stack";
import { CapacityChart } from "./CapacityChart";

export function CapacityCurveCard({ tracked }: { tracked: TrackedBike }): ReactNode {
  const { t } = useTranslation();
  const { bike, riding } = tracked;
  const { warranty } = useBattery(tracked);
  const now = { date: useToday(), km: riding.latest.km };
  const pace = riding.pace ?? paceBetween({ date: bike.purchaseDate, km: 0 }, now);
  const curve = capacityCurve(bike, now, pace ?? 0);
  const basis = pace === null ? "curveByAge" : riding.pace === null ? "curveAtAverage" : "curveAtPace";
  return (
    <Card>
      <AppText kind="heading" level={2}>
        {t("battery.curve")}
      </AppText>
      <Stack gap={2} aria-hidden>
        <CapacityChart
          curve={curve}
          warrantyDay={warranty && daysBetween(bike.purchaseDate, warranty.battery.end)}
        />
        <Row spread>
          <AppText kind="detail">{formatMonth(bike.purchaseDate)}</AppText>
          <AppText kind="detail">{formatMonth(curve.end)}</AppText>
        </Row>
      </Stack>
      <AppText>
        {t(`battery.${basis}`, {
          distance: formatWholeDistance((pace ?? 0) * 7, bike.units),
          percent: curve.endPercent,
          month: formatMonth(curve.end),
        })}
      </AppText>
    </Card>
  );
}
