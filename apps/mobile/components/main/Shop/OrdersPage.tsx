import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { useAction } from "@/hooks/useAction";
import { useOrderList } from "@/hooks/useOrders";
import { pageContent, PageFrame } from "../shared/PageFrame";
import { OfflineNotice } from "./OfflineNotice";
import { OrderCard } from "./OrderCard";

export function OrdersPage(): ReactNode {
  const { t } = useTranslation();
  const { orders, isPartial, refetch } = useOrderList();
  const refresh = useAction(refetch);
  return (
    <PageFrame title={t("orders.title")}>
      <FlatList
        data={orders}
        renderItem={({ item }) => <OrderCard order={item} />}
        contentContainerStyle={pageContent}
        initialNumToRender={8}
        windowSize={7}
        refreshing={refresh.isRunning}
        onRefresh={refresh.run}
        ListHeaderComponent={
          isPartial ? <OfflineNotice detail={t("orders.offline")} retry={refetch} /> : null
        }
      />
    </PageFrame>
  );
}
