import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePreferences } from "@/context/preferences";
import { openAppSettings } from "@/device/appSettings";
import { useMayNotify } from "@/hooks/useMayNotify";
import { Notice } from "../shared/Notice";
import { PillButton } from "../shared/PillButton";

export function NotificationsOffNotice(): ReactNode {
  const { t } = useTranslation();
  const [{ hasAskedToNotify }] = usePreferences();
  const mayNotify = useMayNotify().data;
  // Android reports "denied" before it has been asked.
  if (!hasAskedToNotify || mayNotify !== false) return null;
  return (
    <Notice
      tone="info"
      icon="bell-off-outline"
      title={t("home.remindersOff")}
      detail={t("home.remindersOffDetail")}
    >
      <PillButton look="outlined" label={t("common.openSettings")} onPress={openAppSettings} />
    </Notice>
  );
}
