import { QUANTITY, type PricedLine } from "@ebike/core/shop/cart";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useCartActions } from "@/hooks/useCart";
import type { StoredLine } from "@/storage/tables/shop";
import { palette } from "@/utils/palette";
import { formatPrice } from "@/utils/shopText";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { RoundButton } from "../shared/RoundButton";
import { Row } from "../shared/Row";
import { PicturedRow } from "./PicturedRow";
import { StockPill } from "./StockPill";

export function CartLineCard(line: PricedLine<StoredLine>): ReactNode {
  const { t } = useTranslation();
  const actions = useCartActions();
  const { productId, qty, product, isOutOfStock } = line;
  const name = product?.name ?? line.name;
  const onSale = isOutOfStock ? undefined : product;
  return (
    <Card testID={`cart-${productId}`} tone={isOutOfStock ? "danger" : undefined}>
      <PicturedRow name={name} imageUrl={product?.imageUrls[0]}>
        {onSale ? (
          <AppText kind="detail">
            {t("cart.each", { price: formatPrice(onSale.priceCents, onSale.currency) })}
          </AppText>
        ) : (
          <StockPill inStock={false} />
        )}
      </PicturedRow>
      <Row spread>
        <Row gap={4}>
          <Row gap={0} style={styles.stepper}>
            <RoundButton
              icon="minus"
              label={t("cart.fewer", { name })}
              disabled={qty <= QUANTITY.min || isOutOfStock}
              onPress={() => actions.step(productId, -1)}
            />
            <AppText
              kind="subheading"
              centered
              role="status"
              aria-label={t("cart.quantity", { name, qty })}
              style={styles.quantity}
            >
              {qty}
            </AppText>
            <RoundButton
              icon="plus"
              label={t("cart.more", { name })}
              disabled={qty >= QUANTITY.max || isOutOfStock}
              onPress={() => actions.step(productId, 1)}
            />
          </Row>
          <RoundButton
            icon="delete-outline"
            color={palette.redText}
            label={t("cart.remove", { name })}
            onPress={() => actions.remove([productId])}
          />
        </Row>
        {onSale && (
          <AppText kind="subheading" style={styles.price}>
            {formatPrice(onSale.priceCents * qty, onSale.currency)}
          </AppText>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: 23, borderWidth: 1, borderColor: palette.border, backgroundColor: palette.page },
  quantity: { minWidth: 22 },
  price: { marginLeft: "auto" },
});
