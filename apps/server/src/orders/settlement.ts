import type { OrderState } from "@ebike/core/shop/orders";
import { and, eq, sql, type Column, type SQL } from "drizzle-orm";
import type { FastifyBaseLogger } from "fastify";
import type { AppContext } from "../domain";
import type { PaymentProcessor, PaymentResult } from "../payments/processor";
import { chooseProcessor } from "../payments/setUp";
import { orders, type StoredOrder } from "./tables";

/** All that settling an order needs. */
export interface Till extends AppContext {
  processor: PaymentProcessor | null;
  log: FastifyBaseLogger;
}

export async function openTill(context: AppContext, log: FastifyBaseLogger): Promise<Till> {
  return { ...context, log, processor: await chooseProcessor(context) };
}

/** What to do with a payment that is still waiting for the buyer. */
export type Wish = "check" | "cancel";

interface Verdict {
  state: OrderState;
  result: PaymentResult;
}

async function askProcessor(processor: PaymentProcessor, order: StoredOrder, wish: Wish): Promise<Verdict> {
  const { id: orderId, totalCents, currency, lines, returnUrl, testCard, paymentRef } = order;
  // With no reference on record the charge may or may not have been made. Repeating it is how to find out.
  const standing = await (paymentRef
    ? processor.check(paymentRef)
    : processor.charge({ orderId, totalCents, currency, lines, returnUrl, testCard }));
  const isCancelling = standing.status === "pending" && wish === "cancel";
  const result = isCancelling ? await processor.cancel(standing.ref) : standing;
  if (result.status !== "declined") return { state: result.status, result };
  return { state: isCancelling ? "cancelled" : "failed", result };
}

function unlessAccountDeleted(column: Column): SQL {
  return sql`case when not ${orders.accountDeleted} then ${column} end`;
}

async function record(
  { db, clock }: Till,
  order: StoredOrder,
  { state, result }: Verdict,
): Promise<StoredOrder> {
  const paymentPageUrl = result.status === "pending" ? result.pageUrl : null;
  if (state === "pending" && paymentPageUrl === order.paymentPageUrl) return order;
  const isThisOrder = eq(orders.id, order.id);
  const [changed] = await db
    .update(orders)
    .set({
      state,
      paymentRef: result.ref,
      paymentPageUrl,
      paidAt: state === "paid" ? new Date(clock()) : null,
      ...(result.status === "declined" && {
        contact: unlessAccountDeleted(orders.contact),
        address: unlessAccountDeleted(orders.address),
      }),
    })
    // A slow answer must not undo what another request has settled meanwhile.
    .where(and(isThisOrder, eq(orders.state, "pending")))
    .returning();
  return changed ?? (await db.select().from(orders).where(isThisOrder))[0] ?? order;
}

/**
 * Brings a pending order into line with the processor. Any number of processes may do so at once. Only the
 * processor's word ends an order: while it cannot be asked, the order stays pending.
 */
export async function settle(till: Till, order: StoredOrder, wish: Wish = "check"): Promise<StoredOrder> {
  if (order.state !== "pending" || !till.processor) return order;
  const verdict = await askProcessor(till.processor, order, wish).catch((err: unknown) => {
    till.log.error({ err, orderId: order.id }, "The payment processor gave no answer");
    return null;
  });
  return verdict ? record(till, order, verdict) : order;
}
