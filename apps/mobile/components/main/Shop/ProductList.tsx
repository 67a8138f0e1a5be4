import { CATEGORIES, type Category } from "@ebike/core/shop/products";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { useAction } from "@/hooks/useAction";
import { useOwnModel } from "@/hooks/useShopCatalogue";
import type { ShopCatalogue } from "@/storage/shop/catalogue";
import { BlankSlate } from "../shared/BlankSlate";
import { CheckRow } from "../shared/CheckRow";
import { ChoicePills } from "../shared/ChoicePills";
import { pageContent } from "../shared/PageFrame";
import { PillButton } from "../shared/PillButton";
import { Stack } from "../shared/Stack";
import { ProductCard } from "./ProductCard";

interface Filters {
  category: Category | "all";
  onlyFitting: boolean;
}

const NO_FILTERS: Filters = { category: "all", onlyFitting: false };

export function ProductList({
  catalogue,
  refetch,
}: {
  catalogue: ShopCatalogue;
  refetch: () => Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const ownModel = useOwnModel(catalogue.models);
  const refresh = useAction(refetch);
  const fitting = ownModel && filters.onlyFitting ? new Set(ownModel.compatibleProductIds) : null;
  const products = catalogue.products.filter(
    ({ id, category }) =>
      (filters.category === "all" || category === filters.category) && (fitting?.has(id) ?? true),
  );

  return (
    <FlatList
      data={products}
      renderItem={({ item }) => <ProductCard product={item} />}
      contentContainerStyle={pageContent}
      initialNumToRender={7}
      windowSize={7}
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      ListHeaderComponent={
        <Stack gap={4}>
          <ChoicePills
            label={t("shop.category")}
            choices={(["all", ...CATEGORIES] as const).map((value) => ({
              value,
              label: t(`shop.categories.${value}`),
            }))}
            value={filters.category}
            onChange={(category) => setFilters({ ...filters, category })}
          />
          {ownModel && (
            <CheckRow
              label={t("shop.fitsMyBike")}
              checked={filters.onlyFitting}
              onChange={(onlyFitting) => setFilters({ ...filters, onlyFitting })}
            />
          )}
        </Stack>
      }
      ListEmptyComponent={
        <BlankSlate icon="magnify" title={t("shop.noMatch")}>
          <PillButton label={t("shop.showAll")} onPress={() => setFilters(NO_FILTERS)} />
        </BlankSlate>
      }
    />
  );
}
