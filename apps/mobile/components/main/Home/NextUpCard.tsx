import { expectedDate } from "@ebike/core/service/outlook";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TrackedItem } from "@/hooks/useGarage";
import { formatDay } from "@/utils/format";
import { describeLimits } from "@/utils/serviceText";
import { RequestProgress } from "../Booking/RequestProgress";
import { ItemHeading } from "../Service/ItemHeading";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { Stack } from "../shared/Stack";

export function NextUpCard({ tracked, item }: TrackedItem): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const expected = expectedDate(item);
  const isEstimate = item.firstLimit === "distance" && expected !== null;
  const estimate = item.isForecastPassed ? "service.forecastPassed" : "home.expectedAround";
  const day = expected ?? item.time?.dueDate;
  return (
    <Card testID="next-up" onPress={() => navigation.navigate("ServiceDetail", { itemId: item.id })}>
      <Stack gap={6}>
        <AppText kind="label" tone="neutral">
          {t("home.nextUp")}
        </AppText>
        <ItemHeading item={item} />
        <Stack gap={0}>
          <AppText>{describeLimits(item, tracked.bike.units).join(" · ")}</AppText>
          {day !== undefined && (
            <AppText kind="detail">
              {t(isEstimate ? estimate : "home.expectedBy", { day: formatDay(day) })}
            </AppText>
          )}
        </Stack>
      </Stack>
      <RequestProgress tracked={tracked} kind={item.kind} />
    </Card>
  );
}
