import type { PaymentOptions } from "@ebike/core/schemas/checkout";
import { priceCart, type PricedCart } from "@ebike/core/shop/cart";
import { CommonActions, useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCart, type StoredCart } from "@/hooks/useCart";
import { useGoToTab } from "@/hooks/useGoToTab";
import { useShopCatalogue } from "@/hooks/useShopCatalogue";
import type { Attempt } from "@/storage/shop/attempt";
import type { StoredLine } from "@/storage/tables/shop";
import { BlankSlate } from "../shared/BlankSlate";
import { Page } from "../shared/Page";
import { Pending } from "../shared/Pending";
import { PillButton } from "../shared/PillButton";
import { AwaitingShop } from "./AwaitingShop";

export interface ReadyCart extends PricedCart<StoredLine>, Omit<StoredCart, "lines"> {
  payment: PaymentOptions;
  /** `CartNotice` says why. */
  isBlocked: boolean;
}

interface Props {
  title: string;
  children: (cart: ReadyCart) => ReactNode;
}

/** The last attempt, unless it had ended before this screen opened. Once it is paid, the confirmation takes over. */
function useFollowedAttempt(last: Attempt | null): Attempt | null {
  const navigation = useNavigation();
  const isInFront = useIsFocused();
  const [oldKey] = useState(last?.isOpen ? null : last?.key);
  const attempt = last?.key === oldKey ? null : last;
  const orderId = attempt?.stage === "paid" ? attempt.order?.id : undefined;

  useEffect(() => {
    if (orderId === undefined || !isInFront) return;
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [
          ...state.routes.filter(({ name }) => name === "Tabs"),
          { name: "Order", params: { orderId, isNew: true } },
        ],
      }),
    );
  }, [navigation, orderId, isInFront]);
  return attempt;
}

function PricedGate({ stored, title, children }: Props & { stored: StoredCart }): ReactNode {
  const { t } = useTranslation();
  const goToTab = useGoToTab();
  const catalogue = useShopCatalogue();
  const attempt = useFollowedAttempt(stored.attempt);
  if (attempt?.stage === "paid") return <Page title={title} />;
  if (stored.lines.length === 0 && !attempt?.isOpen) {
    return (
      <Page title={title}>
        <BlankSlate icon="cart-outline" title={t("cart.empty")}>
          <PillButton label={t("cart.browse")} onPress={() => goToTab("Shop")} />
        </BlankSlate>
      </Page>
    );
  }
  if (catalogue.data === undefined) {
    return (
      <Page title={title}>
        <AwaitingShop query={catalogue} detail={attempt?.isOpen ? t("payment.unanswered") : undefined} />
      </Page>
    );
  }
  const { products, payment } = catalogue.data;
  const priced = priceCart(stored.lines, products);
  const isBlocked =
    attempt?.isOpen || catalogue.isError || priced.outOfStockIds.length > 0 || !payment.isAvailable;
  return children({ ...stored, ...priced, attempt, payment, isBlocked });
}

/** Shows its children once there is a cart and today's prices for it, and otherwise says why not. */
export function CartGate(props: Props): ReactNode {
  const query = useCart();
  if (query.data !== undefined) return <PricedGate stored={query.data} {...props} />;
  return (
    <Page title={props.title}>
      <Pending query={query} />
    </Page>
  );
}
