import type { Order } from "@ebike/core/schemas/order";
import { and, desc, eq, inArray } from "drizzle-orm";
import { users } from "../accounts/tables";
import type { Database } from "../database/database";
import { asOrder } from "./answer";
import { settle, type Till } from "./settlement";
import { orders } from "./tables";

/** Newest first. */
export async function ordersOfAccount(
  db: Database,
  userId: string,
  most = Number.MAX_SAFE_INTEGER,
): Promise<Order[]> {
  const found = await db
    .select()
    .from(orders)
    .where(eq(orders.userId, userId))
    .orderBy(desc(orders.createdAt))
    .limit(most);
  return found.map(asOrder);
}

/** Asks the processor, so call it outside transactions. */
export async function cancelPendingOrders(till: Till, userId: string): Promise<void> {
  const pending = await till.db
    .select()
    .from(orders)
    .where(and(eq(orders.userId, userId), eq(orders.state, "pending")));
  await Promise.all(pending.map((order) => settle(till, order, "cancel")));
}

/**
 * Call it in the transaction that deletes the account. An order that is still pending may turn out to be
 * paid, so it keeps its address until it is settled.
 */
export async function releaseOrders(tx: Database, userId: string): Promise<void> {
  // Holds back any order that is being placed just now.
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("update");
  const isTheirs = eq(orders.userId, userId);
  await tx.update(orders).set({ accountDeleted: true }).where(isTheirs);
  await tx
    .update(orders)
    .set({ contact: null, address: null })
    .where(and(isTheirs, inArray(orders.state, ["failed", "cancelled"])));
}
