import {
  attemptOutcomeSchema,
  checkoutRefusalSchema,
  type Checkout,
  type CheckoutRefusal,
} from "@ebike/core/schemas/checkout";
import { orderSchema, type Order } from "@ebike/core/schemas/order";
import type { OrderState } from "@ebike/core/shop/orders";
import type { AxiosInstance } from "axios";
import { eq } from "drizzle-orm";
import { refusalOf } from "@/utils/httpClient";
import type { Db, Store, Tx } from "../store";
import { lastAttempt, orders } from "../tables/shop";
import { readCartLines } from "./cart";
import { holdOrder } from "./heldOrders";

type Outcome = Order | CheckoutRefusal["code"];
export type Purchase = Omit<Checkout, "attemptKey">;

export interface Attempt {
  key: string;
  stage: "unanswered" | OrderState | CheckoutRefusal["code"];
  /** It may have charged, or yet may, so no other can start. */
  isOpen: boolean;
  /** It made no order, and never will. */
  isRefused: boolean;
  order: Order | null;
}

export async function readLastAttempt(db: Db): Promise<Attempt | null> {
  const [row] = await db
    .select({ key: lastAttempt.key, refusal: lastAttempt.refusal, order: orders.body })
    .from(lastAttempt)
    .leftJoin(orders, eq(orders.token, lastAttempt.key));
  if (row === undefined) return null;
  const stage = row.refusal ?? row.order?.state ?? "unanswered";
  const isOpen = stage === "unanswered" || stage === "pending";
  return { key: row.key, stage, isOpen, isRefused: row.refusal !== null, order: row.order };
}

async function beginAttempt({ db, newId }: Tx, { lines }: Purchase): Promise<string | null> {
  const cart = await readCartLines(db);
  // A screen that has not caught up with a payment still shows what was just bought.
  const isInCart = lines.every((line) =>
    cart.some(({ productId, qty }) => productId === line.productId && qty >= line.qty),
  );
  if (!isInCart || (await readLastAttempt(db))?.isOpen) return null;
  const key = newId();
  await db.delete(lastAttempt);
  await db.insert(lastAttempt).values({ key });
  return key;
}

function recordOutcome(store: Store, key: string, outcome: Outcome): Promise<Order | null> {
  return store.write(async (tx) => {
    if (typeof outcome !== "string") return holdOrder(tx, key, outcome).then(() => outcome);
    await tx.db.update(lastAttempt).set({ refusal: outcome }).where(eq(lastAttempt.key, key));
    return null;
  });
}

/**
 * Sends one attempt, once, unless another is open. Without the server's own answer it stays open until
 * `followUpAttempt` gets one. Rejects only if nothing was sent.
 */
export async function pay(store: Store, http: AxiosInstance, purchase: Purchase): Promise<Order | null> {
  const attemptKey = await store.write((tx) => beginAttempt(tx, purchase));
  if (attemptKey === null) return null;
  return http
    .post("/checkout", { ...purchase, attemptKey })
    .then(
      ({ data }): Outcome => orderSchema.parse(data),
      (error: unknown) => checkoutRefusalSchema.shape.code.parse(refusalOf(error)?.code),
    )
    .then((outcome) => recordOutcome(store, attemptKey, outcome))
    .catch(() => null);
}

/** Asks rather than resends, so that a tap made offline is never charged days later. */
export async function followUpAttempt(
  store: Store,
  http: AxiosInstance,
  attemptKey: string,
): Promise<Order | null> {
  const { order } = attemptOutcomeSchema.parse((await http.post("/checkout/outcome", { attemptKey })).data);
  return recordOutcome(store, attemptKey, order ?? "attemptClosed");
}
