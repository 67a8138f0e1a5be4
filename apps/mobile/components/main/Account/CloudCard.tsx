import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccountActions } from "@/hooks/useAccountActions";
import { useAction } from "@/hooks/useAction";
import { useBackup } from "@/hooks/useBackup";
import { useDeletion } from "@/hooks/useDeletion";
import { showSuccess } from "@/utils/toast";
import { PillButton } from "../shared/PillButton";
import { Row } from "../shared/Row";
import { reportFailedCall } from "./refusals";
import { SettingCard } from "./SettingCard";

export function CloudCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askThenDelete = useDeletion();
  const { deleteAccount } = useAccountActions();
  const exporting = useAction(useBackup().exportAccount, reportFailedCall);
  const deleting = useAction(
    () => deleteAccount().then(() => showSuccess(t("account.cloud.deleted"))),
    reportFailedCall,
  );
  const question = { title: t("account.cloud.deleteTitle"), detail: t("account.cloud.deleteDetail") };

  return (
    <SettingCard topic="cloud">
      <Row wrap>
        <PillButton
          grow
          look="outlined"
          label={t("account.cloud.export")}
          busy={exporting.isRunning}
          onPress={exporting.run}
        />
        <PillButton
          grow
          look="outlined"
          label={t("account.code.replace")}
          onPress={() => navigation.navigate("ReplaceRecoveryCode")}
        />
      </Row>
      <PillButton
        danger
        look="text"
        label={t("account.cloud.delete")}
        busy={deleting.isRunning}
        onPress={() => askThenDelete(question, async () => deleting.run())}
      />
    </SettingCard>
  );
}
