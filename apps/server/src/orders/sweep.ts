import { and, eq, lte, sql } from "drizzle-orm";
import { settle, type Till } from "./settlement";
import { orders } from "./tables";

export const SWEEP_EVERY_MS = 60_000;
/** After this, a price and a stock level are too old to honour. */
export const PAY_WITHIN_MS = 60 * 60_000;
const ORDERS_PER_SWEEP = 20;

/** Settles orders whose buyers never came back to ask, and cancels those that nobody will pay. */
export async function sweepPendingOrders(till: Till): Promise<void> {
  const now = till.clock();
  const waiting = await till.db
    .select()
    .from(orders)
    .where(and(eq(orders.state, "pending"), lte(orders.createdAt, new Date(now - SWEEP_EVERY_MS))))
    // So that orders which cannot be settled hold up no others, and processes share the work.
    .orderBy(sql`random()`)
    .limit(ORDERS_PER_SWEEP);
  await Promise.all(
    waiting.map((order) => {
      const isAbandoned = order.accountDeleted || now - order.createdAt.getTime() >= PAY_WITHIN_MS;
      return settle(till, order, isAbandoned ? "cancel" : "check");
    }),
  );
}
