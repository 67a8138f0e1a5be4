import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useBattery } from "@/hooks/useBattery";
import type { TrackedBike } from "@/hooks/useGarage";
import { formatMonths, formatNumber, formatWholeDistance } from "@/utils/format";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { FactRow } from "../shared/FactRow";
import { Meter } from "../shared/Meter";
import { PillButton } from "../shared/PillButton";
import { Stack } from "../shared/Stack";
import { Tile } from "../shared/Tile";
import { TileGrid } from "../shared/TileGrid";

export function BatteryFigures({ tracked }: { tracked: TrackedBike }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { estimate } = useBattery(tracked);
  const { id: bikeId, rangePerChargeKm, units } = tracked.bike;
  // A scale of at least one point keeps a week-old battery from showing a full bar.
  const scale = Math.max(1, estimate.lossFromUse + estimate.lossFromAge);
  return (
    <>
      <TileGrid>
        <Tile
          testID="cycles"
          icon="battery-sync"
          value={formatNumber(estimate.cycles)}
          label={t("battery.cycles")}
        />
        <Tile
          testID="age"
          icon="calendar-clock"
          value={formatMonths(estimate.ageMonths)}
          label={t("battery.age")}
        />
      </TileGrid>
      <Card>
        <AppText kind="heading" level={2}>
          {t("battery.loss")}
        </AppText>
        {(["lossFromUse", "lossFromAge"] as const).map((cause) => (
          <Stack key={cause} gap={4}>
            <FactRow
              label={t(`battery.${cause}`)}
              value={t("battery.percent", { value: formatNumber(estimate[cause], 1) })}
            />
            <Meter share={estimate[cause] / scale} />
          </Stack>
        ))}
        <AppText kind="detail">
          {t("battery.assumed", { distance: formatWholeDistance(rangePerChargeKm, units) })}
        </AppText>
        <PillButton
          look="outlined"
          label={t("battery.editAssumptions")}
          onPress={() => navigation.navigate("ChargingAssumptions", { bikeId })}
        />
      </Card>
    </>
  );
}
