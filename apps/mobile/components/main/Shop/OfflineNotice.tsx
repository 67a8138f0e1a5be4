import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../shared/Notice";
import { RetryButton } from "./RetryButton";

/** For a screen that still has something to show, or typed text to keep. */
export function OfflineNotice({ detail, retry }: { detail: string; retry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice alert tone="warning" icon="cloud-off-outline" title={t("shop.unavailable")} detail={detail}>
      <RetryButton retry={retry} />
    </Notice>
  );
}
