import type { Product } from "@ebike/core/schemas/product";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { formatPrice } from "@/utils/shopText";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { PicturedRow } from "./PicturedRow";
import { StockPill } from "./StockPill";

export function ProductCard({ product }: { product: Product }): ReactNode {
  const navigation = useNavigation();
  const { id: productId, name, imageUrls, priceCents, currency, inStock } = product;
  return (
    <Card testID={`product-${productId}`} onPress={() => navigation.navigate("Product", { productId })}>
      <PicturedRow name={name} imageUrl={imageUrls[0]}>
        <AppText>{formatPrice(priceCents, currency)}</AppText>
        {!inStock && <StockPill inStock={false} />}
      </PicturedRow>
    </Card>
  );
}
