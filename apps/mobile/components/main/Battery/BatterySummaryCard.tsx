import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useBattery } from "@/hooks/useBattery";
import type { TrackedBike } from "@/hooks/useGarage";
import { useGoToTab } from "@/hooks/useGoToTab";
import { formatNumber } from "@/utils/format";
import { describeCover } from "@/utils/warrantyText";
import { Card } from "../shared/Card";
import { FactRow } from "../shared/FactRow";
import { IconLine } from "../shared/IconLine";
import { Meter } from "../shared/Meter";
import { Stack } from "../shared/Stack";
import { CoverEndingOffer } from "./CoverEndingOffer";

export function BatterySummaryCard({ tracked }: { tracked: TrackedBike }): ReactNode {
  const { t } = useTranslation();
  const goToTab = useGoToTab();
  const { estimate, warranty } = useBattery(tracked);
  const { percent, cycles } = estimate;
  return (
    <Stack gap={2} testID="battery-summary">
      <Card onPress={() => goToTab("Battery")}>
        <IconLine
          chevron
          icon="battery-heart-variant"
          title={t("battery.summary", { percent })}
          detail={t("battery.summaryDetail", { count: cycles, value: formatNumber(cycles) })}
        />
        <Meter share={percent / 100} />
        {warranty && <FactRow label={t("warranty.battery")} value={describeCover(warranty.battery)} />}
      </Card>
      {warranty?.battery.state === "endsSoon" && (
        <Card tone="warning">
          <CoverEndingOffer tracked={tracked} cover={warranty.battery} />
        </Card>
      )}
    </Stack>
  );
}
