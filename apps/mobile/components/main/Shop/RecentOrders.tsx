import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useOrderList } from "@/hooks/useOrders";
import { palette } from "@/utils/palette";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { PillButton } from "../shared/PillButton";
import { Stack } from "../shared/Stack";
import { OrderCard } from "./OrderCard";

const SHOWN = 3;

/** The order list on the Account tab. */
export function RecentOrders(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orders, isPartial } = useOrderList();
  return (
    <Card>
      <Stack gap={2}>
        <AppText kind="heading" level={2}>
          {t("orders.title")}
        </AppText>
        {(isPartial || orders.length === 0) && (
          <AppText kind="detail">{t(isPartial ? "orders.offline" : "orders.none")}</AppText>
        )}
      </Stack>
      {orders.slice(0, SHOWN).map((order) => (
        <OrderCard key={order.id} order={order} style={styles.order} />
      ))}
      {orders.length > SHOWN && (
        <PillButton
          look="outlined"
          label={t("orders.all", { count: orders.length })}
          onPress={() => navigation.navigate("Orders")}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  order: { padding: 12, backgroundColor: palette.page },
});
