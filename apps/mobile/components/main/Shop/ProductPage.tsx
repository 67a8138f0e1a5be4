import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRefreshInFront } from "@/hooks/useRefreshInFront";
import { useShopCatalogue } from "@/hooks/useShopCatalogue";
import type { ShopCatalogue } from "@/storage/shop/catalogue";
import type { RouteProps } from "@/types/navigation";
import { formatPrice } from "@/utils/shopText";
import { AppText } from "../shared/AppText";
import { BlankSlate } from "../shared/BlankSlate";
import { Page } from "../shared/Page";
import { Row } from "../shared/Row";
import { Stack } from "../shared/Stack";
import { AddToCart } from "./AddToCart";
import { AwaitingShop } from "./AwaitingShop";
import { CartButton } from "./CartButton";
import { CompatibilityCard } from "./CompatibilityCard";
import { ProductGallery } from "./ProductGallery";
import { StockPill } from "./StockPill";

function ProductDetails({
  productId,
  catalogue,
}: {
  productId: string;
  catalogue: ShopCatalogue;
}): ReactNode {
  const { t } = useTranslation();
  const product = catalogue.products.find(({ id }) => id === productId);
  if (product === undefined) return <BlankSlate icon="shopping-outline" title={t("product.retired")} />;
  return (
    <>
      <ProductGallery product={product} />
      <Stack gap={2}>
        <AppText kind="heading" level={2}>
          {product.name}
        </AppText>
        <Row spread>
          <AppText kind="title">{formatPrice(product.priceCents, product.currency)}</AppText>
          <StockPill inStock={product.inStock} />
        </Row>
        <AppText kind="detail">{t("shop.inclusive")}</AppText>
      </Stack>
      <AddToCart product={product} />
      <CompatibilityCard product={product} models={catalogue.models} />
    </>
  );
}

export function ProductPage({ route }: RouteProps<"Product">): ReactNode {
  const { t } = useTranslation();
  const query = useShopCatalogue();
  useRefreshInFront(query.refetch, !query.isSuccess);
  return (
    <Page title={t("product.title")} action={<CartButton />}>
      {query.isSuccess ? (
        <ProductDetails productId={route.params.productId} catalogue={query.data} />
      ) : (
        <AwaitingShop query={query} />
      )}
    </Page>
  );
}
