import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCart } from "@/hooks/useCart";
import { PillButton } from "../shared/PillButton";

export function CartButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useCart().data?.lines.reduce((sum, { qty }) => sum + qty, 0) ?? 0;
  return (
    <PillButton
      icon="cart"
      look={count > 0 ? "filled" : "outlined"}
      label={count > 0 ? t("cart.withCount", { count }) : t("cart.title")}
      onPress={() => navigation.navigate("Cart")}
    />
  );
}
