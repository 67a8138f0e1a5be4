import { usePreventRemove } from "@react-navigation/native";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useConfirmation } from "@/context/confirmation";
import type { RouteProps } from "@/types/navigation";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { Notice } from "../shared/Notice";
import { Page } from "../shared/Page";
import { PillButton } from "../shared/PillButton";

export function RecoveryCodePage({ route, navigation }: RouteProps<"RecoveryCode">): ReactNode {
  const { t } = useTranslation();
  const ask = useConfirmation();
  const isSaved = useRef(false);
  const code = route.params.recoveryCode;

  usePreventRemove(true, async ({ data }) => {
    const question = { title: t("account.code.leaveTitle"), confirmLabel: t("account.code.saved") };
    if (isSaved.current || (await ask(question))) navigation.dispatch(data.action);
  });

  function finish(): void {
    isSaved.current = true;
    navigation.goBack();
  }

  return (
    <Page title={t("account.code.title")}>
      <Notice tone="warning" icon="key" title={t("account.code.warning")} detail={t("account.code.detail")} />
      <Card>
        <AppText kind="heading" centered selectable testID="recovery-code">
          {code}
        </AppText>
        <AppText kind="detail" centered>
          {t("account.code.howToSave")}
        </AppText>
      </Card>
      <PillButton label={t("account.code.saved")} onPress={finish} />
    </Page>
  );
}
