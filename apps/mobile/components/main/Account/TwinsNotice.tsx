import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useConfirmation } from "@/context/confirmation";
import { useAction } from "@/hooks/useAction";
import type { HeldTwins } from "@/hooks/useOwnership";
import { Notice } from "../shared/Notice";
import { PillButton } from "../shared/PillButton";

export function TwinsNotice({ first, second, combine }: HeldTwins): ReactNode {
  const { t } = useTranslation();
  const ask = useConfirmation();
  const names = { serial: first.serial ?? "", first: first.name, second: second.name };

  const combining = useAction(async () => {
    const question = { title: t("account.twins.question"), detail: t("account.twins.consequence", names) };
    if (await ask({ ...question, confirmLabel: t("account.twins.combine") })) await combine();
  });

  return (
    <Notice
      tone="warning"
      icon="content-duplicate"
      title={t("account.twins.title", names)}
      detail={t("account.twins.detail", names)}
    >
      <PillButton label={t("account.twins.combine")} onPress={combining.run} />
    </Notice>
  );
}
