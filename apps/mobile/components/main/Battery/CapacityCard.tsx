import { CAPACITY_FLOOR_PERCENT } from "@ebike/core/battery/estimate";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useBattery } from "@/hooks/useBattery";
import type { TrackedBike } from "@/hooks/useGarage";
import { formatNumber } from "@/utils/format";
import { palette } from "@/utils/palette";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { IconLine } from "../shared/IconLine";
import { PillButton } from "../shared/PillButton";
import { Row } from "../shared/Row";
import { Stack } from "../shared/Stack";
import { CapacityGauge } from "./CapacityGauge";

export function CapacityCard({ tracked }: { tracked: TrackedBike }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { percent, wh, isAtFloor } = useBattery(tracked).estimate;
  const { id: bikeId, batteryWh } = tracked.bike;
  return (
    <Card testID="capacity">
      <Stack gap={0}>
        <AppText kind="label" tone="neutral" level={2}>
          {t("battery.capacity")}
        </AppText>
        <Row spread>
          <AppText kind="figure">{t("battery.percent", { value: percent })}</AppText>
          {wh === null || batteryWh === null ? (
            <PillButton
              look="text"
              label={t("battery.addCapacity")}
              onPress={() => navigation.navigate("BikeForm", { bikeId })}
            />
          ) : (
            <AppText kind="detail">
              <AppText kind="heading">{t("battery.wh", { value: formatNumber(wh) })}</AppText>{" "}
              {t("battery.whWhenNew", { value: formatNumber(batteryWh) })}
            </AppText>
          )}
        </Row>
      </Stack>
      <CapacityGauge percent={percent} />
      {isAtFloor && (
        <IconLine
          icon="alert-outline"
          color={palette.amber}
          title={t("battery.floor", { percent: CAPACITY_FLOOR_PERCENT })}
          detail={t("battery.floorDetail")}
        />
      )}
      <AppText kind="detail">{t("battery.method")}</AppText>
    </Card>
  );
}
