import { createHash } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Database } from "../database/database";
import { attemptKeys, orders, type NewOrder, type StoredOrder } from "./tables";

export function hashOfKey(attemptKey: string): string {
  return createHash("sha256").update(attemptKey).digest("base64url");
}

export async function orderOfAttempt(db: Database, attemptKey: string): Promise<StoredOrder | undefined> {
  const [order] = await db
    .select()
    .from(orders)
    .where(eq(orders.keyHash, hashOfKey(attemptKey)));
  return order;
}

/**
 * Spends a key on an order, or with null on nothing, which closes it for good. Of all who try at once, in
 * any process, one wins; each is given the winner's order, if it made one.
 */
export function spendKey(
  db: Database,
  attemptKey: string,
  order: NewOrder | null,
): Promise<StoredOrder | undefined> {
  const keyHash = hashOfKey(attemptKey);
  return db.transaction(async (tx) => {
    // A loser waits here until the winner has committed.
    const [won] = await tx.insert(attemptKeys).values({ keyHash }).onConflictDoNothing().returning();
    if (!won) return orderOfAttempt(tx, attemptKey);
    if (!order) return undefined;
    const [placed] = await tx
      .insert(orders)
      .values({ ...order, keyHash })
      .returning();
    return placed;
  });
}
