import type { ItemOutlook } from "@ebike/core/service/outlook";
import type { Unit } from "@ebike/core/units";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { tones } from "@/utils/palette";
import { describeLimit, type LimitName } from "@/utils/serviceText";
import { AppText } from "../shared/AppText";
import { Meter } from "../shared/Meter";
import { Row } from "../shared/Row";
import { Stack } from "../shared/Stack";
import { STATUS_LOOKS } from "./serviceLooks";

export function LimitBar({
  item,
  name,
  unit,
}: {
  item: ItemOutlook;
  name: LimitName;
  unit: Unit;
}): ReactNode {
  const { t } = useTranslation();
  const limit = item[name];
  if (limit === null) return null;
  const label = t(`service.limits.${name}`);
  // With neither limit started on, there is nothing yet to tell them apart.
  const isAhead = item.firstLimit === name && (limit.shareLeft < 1 || item.forecast !== null);
  const tone = limit.status === "ok" ? undefined : STATUS_LOOKS[limit.status].tone;
  return (
    <Stack gap={4}>
      <Row spread gap={4}>
        <AppText kind="detail">
          {isAhead && item.distance && item.time ? t("service.comesFirst", { limit: label }) : label}
        </AppText>
        <AppText kind="label" tone={tone}>
          {describeLimit(name, limit.left, unit)}
        </AppText>
      </Row>
      <Meter share={1 - limit.shareLeft} color={tones[tone ?? "info"].edge} />
    </Stack>
  );
}
