import type { Address } from "@ebike/core/schemas/order";
import type { Product } from "@ebike/core/schemas/product";
import type { UseQueryResult } from "@tanstack/react-query";
import { useStore } from "@/context/store";
import { readLastAttempt, type Attempt } from "@/storage/shop/attempt";
import { addToCart, readCartLines, removeFromCart, stepQuantity } from "@/storage/shop/cart";
import { readLastAddress } from "@/storage/shop/heldOrders";
import type { StoredLine } from "@/storage/tables/shop";
import { reportFailedSave } from "./useAction";
import { useLocalQuery } from "./useLocalQuery";

export interface StoredCart {
  lines: StoredLine[];
  attempt: Attempt | null;
  lastAddress: Address | null;
}

/** One read, so that a cart is never seen emptied without the payment that emptied it. */
export function useCart(): UseQueryResult<StoredCart> {
  return useLocalQuery(["cart"], async (db) => {
    const [lines, attempt] = [await readCartLines(db), await readLastAttempt(db)];
    return { lines, attempt, lastAddress: lines.length > 0 ? await readLastAddress(db) : null };
  });
}

export interface CartActions {
  add(product: Product): void;
  step(productId: string, step: 1 | -1): void;
  remove(productIds: string[]): void;
}

export function useCartActions(): CartActions {
  const store = useStore();
  return {
    add: (product) => void store.write((tx) => addToCart(tx, product)).catch(reportFailedSave),
    step: (productId, step) =>
      void store.write((tx) => stepQuantity(tx, productId, step)).catch(reportFailedSave),
    remove: (productIds) => void store.write((tx) => removeFromCart(tx, productIds)).catch(reportFailedSave),
  };
}
