import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/context/account";
import { useAction } from "@/hooks/useAction";
import { useUnsynced } from "@/hooks/useOwnership";
import { Notice } from "../shared/Notice";
import { PillButton } from "../shared/PillButton";

export function UnsyncedNotices(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { canMerge, guestBikeNames, keptBikeNames, merge } = useUnsynced();
  const merging = useAction(merge);
  return (
    <>
      {canMerge && (
        <Notice
          tone="info"
          icon="cellphone"
          title={t("account.merge.deviceOnly")}
          detail={guestBikeNames.join(", ") || t("account.merge.settingsOnly")}
        >
          <PillButton
            look="outlined"
            label={t("account.merge.later")}
            busy={merging.isRunning}
            onPress={merging.run}
          />
        </Notice>
      )}
      {keptBikeNames.length > 0 && (
        <Notice
          tone="info"
          icon="cloud-off-outline"
          title={account ? t("account.merge.keptOther") : t("account.merge.keptGuest")}
          detail={t("account.merge.keptDetail", { names: keptBikeNames.join(", ") })}
        />
      )}
    </>
  );
}
