import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/hooks/useAction";
import { PillButton } from "../shared/PillButton";

export function RetryButton({ retry }: { retry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  // If it fails again, the message beside it still stands.
  const action = useAction(
    async () => retry(),
    () => undefined,
  );
  return <PillButton label={t("common.retry")} busy={action.isRunning} onPress={action.run} />;
}
