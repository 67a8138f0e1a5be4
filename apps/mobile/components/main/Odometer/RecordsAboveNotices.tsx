import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TrackedBike } from "@/hooks/useGarage";
import { useRecordsAbove } from "@/hooks/useServiceRecords";
import { formatDay, formatDistance } from "@/utils/format";
import { kindName } from "@/utils/serviceText";
import { Notice } from "../shared/Notice";
import { PillButton } from "../shared/PillButton";

/** Such a record would put its item's next service too late, so it stays in view until corrected. */
export function RecordsAboveNotices({
  tracked: { bike, riding, items },
}: {
  tracked: TrackedBike;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecordsAbove(bike.id, riding.latest.km);
  return items.flatMap((item) =>
    records
      .filter((record) => record.serviceItemId === item.id)
      .map((record) => (
        <Notice
          key={record.id}
          tone="warning"
          icon="alert-outline"
          title={t("odometer.recordAbove")}
          detail={t("odometer.recordAboveDetail", {
            item: kindName(item.kind),
            day: formatDay(record.doneDate),
            distance: formatDistance(record.doneKm, bike.units),
            current: formatDistance(riding.latest.km, bike.units),
          })}
        >
          <PillButton
            look="outlined"
            label={t("odometer.correctRecord")}
            onPress={() => navigation.navigate("ServiceRecord", { itemId: item.id, recordId: record.id })}
          />
        </Notice>
      )),
  );
}
