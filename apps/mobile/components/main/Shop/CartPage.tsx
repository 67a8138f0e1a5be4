import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { useRefreshInFront } from "@/hooks/useRefreshInFront";
import { useShopCatalogue } from "@/hooks/useShopCatalogue";
import { pageContent, PageFrame } from "../shared/PageFrame";
import { PillButton } from "../shared/PillButton";
import { Stack } from "../shared/Stack";
import { CartGate } from "./CartGate";
import { CartLineCard } from "./CartLineCard";
import { CartNotice } from "./CartNotice";
import { TotalRow } from "./TotalRow";

export function CartPage(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useRefreshInFront(useShopCatalogue().refetch);
  return (
    <CartGate title={t("cart.title")}>
      {(cart) => (
        <PageFrame title={t("cart.title")}>
          <FlatList
            data={cart.lines}
            keyExtractor={({ productId }) => productId}
            renderItem={({ item }) => <CartLineCard {...item} />}
            contentContainerStyle={pageContent}
            initialNumToRender={5}
            windowSize={5}
            ListFooterComponent={
              <Stack>
                <TotalRow total={cart.total} />
                <CartNotice cart={cart} />
                <PillButton
                  label={t("checkout.title")}
                  disabled={cart.isBlocked}
                  onPress={() => navigation.navigate("Checkout")}
                />
              </Stack>
            }
          />
        </PageFrame>
      )}
    </CartGate>
  );
}
