import type { ItemOutlook } from "@ebike/core/service/outlook";
import type { Unit } from "@ebike/core/units";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatDay } from "@/utils/format";
import { describeLastDone } from "@/utils/serviceText";
import { AppText } from "../shared/AppText";
import { Stack } from "../shared/Stack";
import { LimitBar } from "./LimitBar";

export function ItemProgress({ item, unit }: { item: ItemOutlook; unit: Unit }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <LimitBar item={item} name="distance" unit={unit} />
      <LimitBar item={item} name="time" unit={unit} />
      <Stack gap={2}>
        {item.forecast !== null && (
          <AppText kind="detail">
            {t(item.isForecastPassed ? "service.forecastPassed" : "service.forecast", {
              day: formatDay(item.forecast),
            })}
          </AppText>
        )}
        <AppText kind="detail">{describeLastDone(item, unit)}</AppText>
      </Stack>
    </>
  );
}
