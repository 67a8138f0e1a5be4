import type { Product } from "@ebike/core/schemas/product";
import { MAX_CART_LINES, QUANTITY } from "@ebike/core/shop/cart";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCart, useCartActions } from "@/hooks/useCart";
import { AppText } from "../shared/AppText";
import { PillButton } from "../shared/PillButton";
import { Row } from "../shared/Row";
import { Stack } from "../shared/Stack";

export function AddToCart({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useCartActions();
  const lines = useCart().data?.lines ?? [];
  const qty = lines.find(({ productId }) => productId === product.id)?.qty ?? 0;
  const isFull = qty === 0 ? lines.length >= MAX_CART_LINES : qty >= QUANTITY.max;
  const note =
    qty === 0
      ? t("product.cartFull", { count: lines.length })
      : t(isFull ? "product.mostInCart" : "product.inCart", { qty });
  return (
    <Stack gap={4}>
      <PillButton
        icon="cart-plus"
        label={t("product.add")}
        disabled={isFull || !product.inStock}
        onPress={() => actions.add(product)}
      />
      {(qty > 0 || isFull) && (
        <Row spread>
          <AppText kind="label" aria-live="polite">
            {note}
          </AppText>
          <PillButton look="text" label={t("product.viewCart")} onPress={() => navigation.navigate("Cart")} />
        </Row>
      )}
    </Stack>
  );
}
