import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useRefreshInFront } from "@/hooks/useRefreshInFront";
import { useShopCatalogue } from "@/hooks/useShopCatalogue";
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
      {query.isSuccess ? (
        <ProductList catalogue={query.data} refetch={query.refetch} />
      ) : (
        <ScrollView contentContainerStyle={pageContent}>
          <AwaitingShop query={query} />
        </ScrollView>
      )}
    </PageFrame>
  );
}
