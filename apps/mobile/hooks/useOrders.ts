import type { Order } from "@ebike/core/schemas/order";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { t } from "i18next";
import { useAccount } from "@/context/account";
import { useStore } from "@/context/store";
import { showPaymentPage } from "@/device/paymentPage";
import { readHeldOrder, readHeldOrders } from "@/storage/shop/heldOrders";
import { callOrder, fetchAccountOrders } from "@/storage/shop/remoteOrders";
import { http } from "@/utils/httpClient";
import { serverLink } from "@/utils/serverLink";
import { showFailure } from "@/utils/toast";
import { useLocalQuery } from "./useLocalQuery";
import { useRefreshInFront } from "./useRefreshInFront";

const ONE_ORDER = "order";
const ACCOUNT_ORDERS = "accountOrders";
const LOOK_EVERY_MS = 3_000;

export interface OrderList {
  /** Newest first: this device's, and the account's from any device. */
  orders: Order[];
  /** Some could not be read. */
  isPartial: boolean;
  refetch: () => Promise<unknown>;
}

export function useOrderList(): OrderList {
  const userId = useAccount()?.userId;
  const held = useLocalQuery(["orders"], readHeldOrders);
  const remote = useQuery({
    queryKey: [ACCOUNT_ORDERS, userId],
    queryFn: () => (userId === undefined ? [] : fetchAccountOrders(http)),
    gcTime: 0,
  });
  useRefreshInFront(remote.refetch);

  const byId = new Map<string, Order>();
  for (const order of [...(held.data ?? []), ...(remote.data ?? [])]) {
    if ((byId.get(order.id)?.state ?? "pending") === "pending") byId.set(order.id, order);
  }
  const orders = [...byId.values()].sort((a, b) => b.createdAt - a.createdAt);
  return { orders, isPartial: held.isError || remote.isError, refetch: remote.refetch };
}

export interface WatchedOrder {
  order: Order | undefined;
  remote: Pick<UseQueryResult, "isError" | "refetch">;
}

/** Keeps asking while the order is pending. One that this device holds or has listed can be read offline. */
export function useOrder(id: string): WatchedOrder {
  const store = useStore();
  const held = useLocalQuery([ONE_ORDER, id], (db) => readHeldOrder(db, id));
  const listed = useQueryClient().getQueryData<Order[]>([ACCOUNT_ORDERS, useAccount()?.userId]);
  const remote = useQuery({
    queryKey: [ONE_ORDER, id],
    queryFn: () => callOrder(store, http, id, "read"),
    enabled: !held.isPending && (held.data?.body.state ?? "pending") === "pending",
    refetchInterval: ({ state }) => ((state.data?.state ?? "pending") === "pending" ? LOOK_EVERY_MS : false),
    gcTime: 0,
  });
  // Unlike the query's own flag, this holds steady while the next try is under way.
  const isError = remote.errorUpdatedAt > remote.dataUpdatedAt;
  const order = held.data?.body ?? remote.data ?? listed?.find((one) => one.id === id);
  return { order, remote: { isError, refetch: remote.refetch } };
}

export interface OrderActions {
  /** Opens the order's payment page, if it has one, and settles on return. Never rejects. */
  confirm(order: Order): Promise<void>;
  cancel(order: Order): Promise<Order>;
}

export function useOrderActions(): OrderActions {
  const store = useStore();
  const queryClient = useQueryClient();
  return {
    async confirm({ id, paymentPageUrl }): Promise<void> {
      if (paymentPageUrl === null) return;
      await showPaymentPage(serverLink(paymentPageUrl)).catch(() => showFailure(t("payment.pageFailed")));
      await queryClient.refetchQueries({ queryKey: [ONE_ORDER, id] });
    },
    async cancel({ id }): Promise<Order> {
      const order = await callOrder(store, http, id, "cancel");
      queryClient.setQueryData([ONE_ORDER, id], order);
      return order;
    },
  };
}
