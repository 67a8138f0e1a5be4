import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useConfirmation } from "@/context/confirmation";
import { useAccountActions } from "@/hooks/useAccountActions";
import { useAction } from "@/hooks/useAction";
import { useSync, useSyncStatus } from "@/hooks/useSync";
import { showSuccess } from "@/utils/toast";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { IconLine } from "../shared/IconLine";
import { PillButton } from "../shared/PillButton";
import { Row } from "../shared/Row";
import { SyncLine } from "./SyncLine";

export function SignedInCard({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const ask = useConfirmation();
  const actions = useAccountActions();
  const sync = useSync();
  const { progress, trouble } = useSyncStatus();
  // A failure shows in the card, as that of any other sync does.
  const syncNow = useAction(() => sync({ retryRefused: true }).catch(() => undefined));

  const signOut = useAction(async () => {
    const question = {
      title: t("account.signOutTitle"),
      detail: t("account.signOutDetail"),
      confirmLabel: t("account.signOut"),
    };
    if (progress?.waiting && !(await ask(question))) return;
    await actions.signOut();
    showSuccess(t("account.signedOut"));
  });

  return (
    <Card>
      <IconLine icon="account-circle" title={email} detail={t("account.signedIn")} />
      {progress && <SyncLine {...progress} />}
      {trouble && (
        <AppText kind="detail" tone="warning" role="alert">
          {t(`account.sync.${trouble}`)}
        </AppText>
      )}
      <Row wrap>
        <PillButton grow label={t("account.sync.now")} busy={syncNow.isRunning} onPress={syncNow.run} />
        <PillButton grow look="outlined" label={t("account.signOut")} onPress={signOut.run} />
      </Row>
    </Card>
  );
}
