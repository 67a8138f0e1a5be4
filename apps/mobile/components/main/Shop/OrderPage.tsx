import { toDay } from "@ebike/core/day";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useGoToTab } from "@/hooks/useGoToTab";
import { useOrder } from "@/hooks/useOrders";
import type { RouteProps } from "@/types/navigation";
import { formatDay } from "@/utils/format";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { FactRow } from "../shared/FactRow";
import { Notice } from "../shared/Notice";
import { Page } from "../shared/Page";
import { PillButton } from "../shared/PillButton";
import { Row } from "../shared/Row";
import { AwaitingShop } from "./AwaitingShop";
import { DeliveryCard } from "./DeliveryCard";
import { OrderStatePill } from "./OrderStatePill";
import { PendingPayment } from "./PendingPayment";
import { ReceiptCard } from "./ReceiptCard";

/** Also the Order Confirmation, for an order that has just been paid. */
export function OrderPage({ route }: RouteProps<"Order">): ReactNode {
  const { orderId, isNew } = route.params;
  const { t } = useTranslation();
  const goToTab = useGoToTab();
  const { order, remote } = useOrder(orderId);
  const title = t(isNew ? "orders.confirmation" : "orders.one");
  if (order === undefined) {
    return (
      <Page title={title}>
        <AwaitingShop query={remote} />
      </Page>
    );
  }
  const { state } = order;
  return (
    <Page title={title}>
      {isNew && (
        <Notice
          alert
          tone="good"
          icon="check-circle"
          title={t("orders.thanks")}
          detail={t("orders.thanksDetail")}
        />
      )}
      {state === "pending" && <PendingPayment order={order} />}
      <Card>
        <FactRow label={t("orders.number")} value={order.id} />
        <FactRow label={t("orders.placed")} value={formatDay(toDay(order.createdAt))} />
        <Row spread accessible>
          <AppText kind="detail">{t("orders.status")}</AppText>
          <OrderStatePill state={state} />
        </Row>
        {(state === "failed" || state === "cancelled") && <AppText>{t("orders.notCharged")}</AppText>}
      </Card>
      <ReceiptCard lines={order.lines} total={order} />
      <DeliveryCard order={order} />
      {isNew && <PillButton label={t("orders.keepShopping")} onPress={() => goToTab("Shop")} />}
    </Page>
  );
}
