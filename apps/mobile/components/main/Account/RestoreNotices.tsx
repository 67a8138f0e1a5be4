import type { ExportProblem } from "@ebike/core/schemas/readExport";
import { EXPORT_FILE_BIKES, EXPORT_FILE_BYTES, MEGABYTE } from "@ebike/core/sync/limits";
import { RECORD_TYPES } from "@ebike/core/sync/recordTypes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Restored } from "@/hooks/useBackup";
import { formatNumber } from "@/utils/format";
import { Notice } from "../shared/Notice";
import { DeletedBikeNotice } from "./DeletedBikeNotice";

export type RestoreOutcome = Restored | ExportProblem | { problem: "failed" };

const LIMITS = { megabytes: EXPORT_FILE_BYTES / MEGABYTE, bikes: EXPORT_FILE_BIKES };

interface Props {
  outcome: RestoreOutcome;
  onChange: (outcome: RestoreOutcome) => void;
}

function amount(count: number): { count: number; value: string } {
  return { count, value: formatNumber(count) };
}

export function RestoreNotices({ outcome, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  if ("problem" in outcome) {
    const detail = t(`account.restore.${outcome.problem}`, { ...LIMITS, place: "", ...outcome });
    return (
      <Notice
        alert
        tone="danger"
        icon="file-alert-outline"
        title={t("account.restore.refused")}
        detail={detail}
      />
    );
  }

  const { written, deletedBikes, deletedRecords, bringBack } = outcome;
  const restored = RECORD_TYPES.filter((type) => written[type] > 0)
    .map((type) => t(`account.restore.${type}`, amount(written[type])))
    .join(", ");
  const leftOut = deletedRecords > 0 ? t("account.restore.deletedRecords", amount(deletedRecords)) : "";
  const summary = `${restored}\n${leftOut}`.trim();
  return (
    <>
      {(summary !== "" || deletedBikes.length === 0) && (
        <Notice
          alert
          tone="good"
          icon="check-circle"
          title={restored ? t("account.restore.done") : t("account.restore.nothingNew")}
          detail={summary || t("account.restore.alreadyHere")}
        />
      )}
      {deletedBikes.map(({ id, name }) => (
        <DeletedBikeNotice key={id} name={name} bringBack={() => bringBack(id).then(onChange)} />
      ))}
    </>
  );
}
