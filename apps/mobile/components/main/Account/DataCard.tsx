import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/hooks/useAction";
import { useBackup } from "@/hooks/useBackup";
import { showFailure } from "@/utils/toast";
import { PillButton } from "../shared/PillButton";
import { Row } from "../shared/Row";
import { RestoreNotices, type RestoreOutcome } from "./RestoreNotices";
import { SettingCard } from "./SettingCard";

export function DataCard(): ReactNode {
  const { t } = useTranslation();
  const backup = useBackup();
  const [outcome, setOutcome] = useState<RestoreOutcome | null>(null);
  const exporting = useAction(backup.exportDevice, () => showFailure(t("account.data.exportFailed")));
  const restoring = useAction(
    async () => {
      setOutcome(null);
      setOutcome(await backup.restore());
    },
    () => setOutcome({ problem: "failed" }),
  );

  return (
    <SettingCard topic="data">
      {outcome && <RestoreNotices outcome={outcome} onChange={setOutcome} />}
      <Row wrap>
        <PillButton
          grow
          look="outlined"
          label={t("account.data.export")}
          busy={exporting.isRunning}
          onPress={exporting.run}
        />
        <PillButton
          grow
          look="outlined"
          label={t("account.data.restore")}
          busy={restoring.isRunning}
          onPress={restoring.run}
        />
      </Row>
    </SettingCard>
  );
}
