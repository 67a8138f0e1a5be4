import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFollowUp, useIsPaying } from "@/hooks/usePayment";
import { useShopCatalogue } from "@/hooks/useShopCatalogue";
import { formatTotal } from "@/utils/shopText";
import { Notice } from "../shared/Notice";
import type { ReadyCart } from "./CartGate";
import { OfflineNotice } from "./OfflineNotice";
import { OutOfStockNotice } from "./OutOfStockNotice";
import { PendingPayment } from "./PendingPayment";

/** The first thing that stands between the cart and paying for it, or else how the last try ended. */
export function CartNotice({
  cart: { attempt, outOfStockIds, payment, total },
}: {
  cart: ReadyCart;
}): ReactNode {
  const { t } = useTranslation();
  const catalogue = useShopCatalogue();
  const followUp = useFollowUp();
  if (useIsPaying()) return null;

  if (attempt?.isOpen) {
    return attempt.order ? (
      <PendingPayment order={attempt.order} />
    ) : (
      <OfflineNotice detail={t("payment.unanswered")} retry={followUp} />
    );
  }
  if (catalogue.isError)
    return <OfflineNotice detail={t("shop.unavailableDetail")} retry={catalogue.refetch} />;
  if (outOfStockIds.length > 0) return <OutOfStockNotice productIds={outOfStockIds} />;
  if (payment.isAvailable && attempt === null) return null;

  const { stage } = attempt ?? {};
  const ending = stage === "failed" || stage === "cancelled" || stage === "priceChanged" ? stage : "notMade";
  const topic = payment.isAvailable ? ending : "unavailable";
  return (
    <Notice
      alert
      tone={topic === "failed" ? "danger" : "warning"}
      icon={topic === "priceChanged" ? "tag-outline" : "credit-card-off-outline"}
      title={t(`payment.${topic}`)}
      detail={t(`payment.${topic}Detail`, { total: total ? formatTotal(total) : "" })}
    />
  );
}
