import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useRefreshInFront } from "@/hooks/useRefreshInFront";
import { useShopCatalogue } from "@/hooks/useShopCatalogue";
import { BlankSlate } from "../shared/BlankSlate";
import { pageContent, PageFrame } from "../shared/PageFrame";
import { AwaitingShop } from "./AwaitingShop";
import { CartButton } from "./CartButton";
import { ProductList } from "./ProductList";

export function ShopPage(): ReactNode {
  const { t } = useTranslation();
  const query = useShopCatalogue();
  useRefreshInFront(query.refetch);
  return (
    <PageFrame title={t("tabs.Shop")} action={<CartButton />}>
      {query.isSuccess && query.data.products.length > 0 ? (
        <ProductList catalogue={query.data} refetch={query.refetch} />
      ) : (
        <ScrollView contentContainerStyle={pageContent}>
          {query.isSuccess ? (
            <BlankSlate icon="shopping-outline" title={t("shop.empty")} detail={t("shop.emptyDetail")} />
          ) : (
            <AwaitingShop query={query} />
          )}
        </ScrollView>
      )}
    </PageFrame>
  );
}
