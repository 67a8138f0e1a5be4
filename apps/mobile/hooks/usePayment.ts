import type { Order } from "@ebike/core/schemas/order";
import { useNavigation } from "@react-navigation/native";
import { useIsMutating, useMutation, useQueryClient } from "@tanstack/react-query";
import { t } from "i18next";
import { useStore } from "@/context/store";
import { returnTo } from "@/device/paymentPage";
import { followUpAttempt, pay, readLastAttempt, type Purchase } from "@/storage/shop/attempt";
import type { StackParams } from "@/types/navigation";
import { http } from "@/utils/httpClient";
import { showFailure, showSuccess } from "@/utils/toast";
import { useBackgroundTask } from "./useBackgroundTask";
import { useOrderActions } from "./useOrders";
import { SHOP_CATALOGUE } from "./useShopCatalogue";

const PAYING = { mutationKey: ["paying"] };
const SCREENS_THAT_SHOW_OUTCOME: (keyof StackParams)[] = ["Cart", "Checkout", "Order"];

/** Tells a buyer who has gone elsewhere how their payment ended. Null is an attempt that made no order. */
function useOutcomeToast(): (order: Order | null) => void {
  const navigation = useNavigation();
  return (order) => {
    const front = navigation.getState()?.routes.at(-1)?.name;
    if (order?.state === "pending" || SCREENS_THAT_SHOW_OUTCOME.some((name) => name === front)) return;
    if (order?.state === "paid") showSuccess(t("orders.paidToast", { id: order.id }));
    else showFailure(t("orders.unpaidToast"));
  };
}

export function useIsPaying(): boolean {
  return useIsMutating(PAYING) > 0;
}

/** What came of it shows in the cart's attempt. */
export function usePay(): (purchase: Omit<Purchase, "returnTo">) => Promise<unknown> {
  const store = useStore();
  const queryClient = useQueryClient();
  const { confirm } = useOrderActions();
  const toastOutcome = useOutcomeToast();
  const { mutateAsync } = useMutation({
    ...PAYING,
    mutationFn: async (purchase: Omit<Purchase, "returnTo">) => {
      const order = await pay(store, http, { ...purchase, returnTo });
      const isAnswered = order !== null || (await store.read(readLastAttempt))?.isRefused;
      if (!isAnswered) return;
      toastOutcome(order);
      // A refusal means that prices, stock or payment have changed.
      if (order === null) await queryClient.refetchQueries({ queryKey: SHOP_CATALOGUE });
      else void confirm(order);
    },
  });
  return mutateAsync;
}

/** Finds out what became of the open attempt, if there is one. Resolves to whether it is still pending. */
export function useFollowUp(): () => Promise<boolean> {
  const store = useStore();
  const queryClient = useQueryClient();
  const toastOutcome = useOutcomeToast();
  return async () => {
    const attempt = await store.read(readLastAttempt);
    // Asking would close an attempt that is still on its way.
    if (!attempt?.isOpen || queryClient.isMutating(PAYING) > 0) return false;
    const order = await followUpAttempt(store, http, attempt.key);
    toastOutcome(order);
    return order?.state === "pending";
  };
}

/** Sees a payment through after a timeout or a restart, whatever screen is showing. */
export function useBackgroundFollowUp(): void {
  const followUp = useFollowUp();
  useBackgroundTask(async () => {
    if (await followUp()) throw new Error("The payment is still pending");
  }, useIsPaying());
}
