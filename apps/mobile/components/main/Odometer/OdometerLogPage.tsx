import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useReadingSheet } from "@/context/readingSheet";
import { useDeletion } from "@/hooks/useDeletion";
import type { TrackedBike } from "@/hooks/useGarage";
import { useOdometerLog, useReadingActions } from "@/hooks/useReadings";
import type { LogEntry } from "@/storage/readings";
import { formatDay, formatDistance } from "@/utils/format";
import { Card } from "../shared/Card";
import { IconLine } from "../shared/IconLine";
import { PageFrame } from "../shared/PageFrame";
import { Pending } from "../shared/Pending";
import { PillButton } from "../shared/PillButton";
import { bikePage } from "../shared/recordPages";
import { Stack } from "../shared/Stack";
import { SwipeList } from "../shared/SwipeList";
import { LogEntryText } from "./LogEntryText";
import { RecordsAboveNotices } from "./RecordsAboveNotices";

function OdometerLog({ bikeId, tracked }: { bikeId: string; tracked: TrackedBike }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const log = useOdometerLog(bikeId);
  const actions = useReadingActions({ bikeId });
  const openSheet = useReadingSheet();
  const askThenDelete = useDeletion();
  const { units, startKm } = tracked.bike;

  function nameOf({ readingKm, date }: LogEntry): string {
    return t("odometer.entryName", { distance: formatDistance(readingKm, units), day: formatDay(date) });
  }

  function remove(entry: LogEntry): void {
    const question = {
      title: t("odometer.removeTitle", { name: nameOf(entry) }),
      detail: t("odometer.removeDetail"),
    };
    askThenDelete(question, () => actions.remove(entry.id));
  }

  const start = (
    <Card onPress={() => navigation.navigate("BikeForm", { bikeId })}>
      <IconLine
        chevron
        icon="flag-outline"
        title={t("odometer.start", { distance: formatDistance(startKm, units) })}
        detail={t("odometer.startDetail")}
      />
    </Card>
  );

  return (
    <PageFrame
      title={t("odometer.log")}
      action={<PillButton label={t("odometer.update")} onPress={() => openSheet({ bikeId })} />}
    >
      <SwipeList
        data={log.data}
        nameOf={nameOf}
        renderRow={(entry) => <LogEntryText entry={entry} unit={units} />}
        onEdit={({ id, readingKm, date }) =>
          openSheet({ bikeId, correctingId: id, initial: { km: readingKm, date } })
        }
        onDelete={remove}
        onEndReached={() => void (log.hasNextPage && log.fetchNextPage({ cancelRefetch: false }))}
        ListHeaderComponent={
          <Stack>
            <RecordsAboveNotices tracked={tracked} />
          </Stack>
        }
        ListFooterComponent={log.data === undefined || log.hasNextPage ? <Pending query={log} /> : start}
      />
    </PageFrame>
  );
}

export const OdometerLogPage = bikePage<{ bikeId: string }>(OdometerLog);
