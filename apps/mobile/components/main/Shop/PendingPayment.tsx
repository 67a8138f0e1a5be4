import type { Order } from "@ebike/core/schemas/order";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/hooks/useAction";
import { useOrder, useOrderActions } from "@/hooks/useOrders";
import { formatTotal } from "@/utils/shopText";
import { showFailure } from "@/utils/toast";
import { Notice } from "../shared/Notice";
import { PillButton } from "../shared/PillButton";
import { OfflineNotice } from "./OfflineNotice";

/** While this shows, the app keeps asking how the payment stands. */
export function PendingPayment({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { remote } = useOrder(order.id);
  const actions = useOrderActions();
  const sayNotCancelled = (): void => showFailure(t("payment.cancelFailed"));
  const confirm = useAction(() => actions.confirm(order));
  const cancel = useAction(async () => {
    if ((await actions.cancel(order)).state === "pending") sayNotCancelled();
  }, sayNotCancelled);

  if (remote.isError) return <OfflineNotice detail={t("payment.unanswered")} retry={remote.refetch} />;
  if (order.paymentPageUrl === null) {
    return (
      <Notice
        alert
        tone="warning"
        icon="clock-outline"
        title={t("payment.checking")}
        detail={t("payment.checkingDetail")}
      />
    );
  }
  return (
    <Notice
      alert
      tone="warning"
      icon="shield-lock-outline"
      title={t("payment.confirm")}
      detail={t("payment.confirmDetail", { total: formatTotal(order) })}
    >
      <PillButton label={t("payment.openPage")} busy={confirm.isRunning} onPress={confirm.run} />
      <PillButton look="text" label={t("payment.cancel")} busy={cancel.isRunning} onPress={cancel.run} />
    </Notice>
  );
}
