import { toDay } from "@ebike/core/day";
import { lightFormat } from "date-fns/lightFormat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { SyncProgress } from "@/storage/sync/progress";
import { formatDay, formatNumber } from "@/utils/format";
import { palette } from "@/utils/palette";
import { IconLine } from "../shared/IconLine";

export function SyncLine({ syncedAt, waiting }: SyncProgress): ReactNode {
  const { t } = useTranslation();
  const isSettled = syncedAt !== null && waiting === 0;
  const moment = syncedAt !== null && {
    day: formatDay(toDay(syncedAt)),
    time: lightFormat(syncedAt, "HH:mm"),
  };
  return (
    <IconLine
      icon={isSettled ? "cloud-check" : "cloud-sync"}
      color={isSettled ? palette.green : palette.amber}
      title={
        waiting === 0
          ? t("account.sync.nothingWaiting")
          : t("account.sync.waiting", { count: waiting, value: formatNumber(waiting) })
      }
      detail={moment ? t("account.sync.last", moment) : t("account.sync.never")}
    />
  );
}
