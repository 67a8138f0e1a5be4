import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/hooks/useAction";
import { Notice } from "../shared/Notice";
import { PillButton } from "../shared/PillButton";

interface Props {
  name: string;
  bringBack: () => Promise<void>;
}

export function DeletedBikeNotice({ name, bringBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { run, isRunning } = useAction(bringBack);
  return (
    <Notice
      alert
      tone="warning"
      icon="delete-restore"
      title={t("account.restore.deletedBike", { name })}
      detail={t("account.restore.deletedBikeDetail")}
    >
      <PillButton label={t("account.restore.bringBack")} hint={name} busy={isRunning} onPress={run} />
    </Notice>
  );
}
