import { warrantyOf, type MakerFacts } from "@ebike/core/battery/warranty";
import { fullSchedule } from "@ebike/core/service/schedule";
import type { Unit } from "@ebike/core/units";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { useToday } from "@/context/today";
import { describeInterval, kindName } from "@/utils/serviceText";
import { describeCover } from "@/utils/warrantyText";
import { Card } from "../shared/Card";
import { FactRow } from "../shared/FactRow";
import { IconLine } from "../shared/IconLine";
import { Stack } from "../shared/Stack";

export function RegistrationSummary({ maker, unit }: { maker: MakerFacts; unit: Unit }): ReactNode {
  const { t } = useTranslation();
  const warranty = warrantyOf(maker, useToday());
  if (warranty === null) return null;
  return (
    <Card tone="info">
      <IconLine
        icon="check-decagram"
        title={t("bike.recognised", { serial: warranty.serial })}
        detail={t("bike.recognisedDetail")}
      />
      <FactRow label={t("warranty.battery")} value={describeCover(warranty.battery)} />
      <Divider />
      <Stack gap={6}>
        {fullSchedule(warranty.model.schedule).map((entry) => (
          <FactRow key={entry.kind} label={kindName(entry.kind)} value={describeInterval(entry, unit)} />
        ))}
      </Stack>
    </Card>
  );
}
