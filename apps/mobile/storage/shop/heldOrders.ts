import type { Address, Order } from "@ebike/core/schemas/order";
import { desc, eq, sql } from "drizzle-orm";
import { currentOwnerId } from "../records";
import type { Db, Tx } from "../store";
import { orders, type HeldOrder } from "../tables/shop";
import { removeBought } from "./cart";

export async function readHeldOrder(db: Db, id: string): Promise<HeldOrder | null> {
  const [held] = await db.select().from(orders).where(eq(orders.id, id));
  return held ?? null;
}

/** Newest first. An account's orders show only while it is signed in. */
export async function readHeldOrders(db: Db, most = -1): Promise<Order[]> {
  const found = await db
    .select({ body: orders.body })
    .from(orders)
    .where(sql`${orders.ownerId} is null or ${orders.ownerId} is ${await currentOwnerId(db)}`)
    .orderBy(desc(sql`rowid`))
    .limit(most);
  return found.map(({ body }) => body);
}

export async function readLastAddress(db: Db): Promise<Address | null> {
  return (await readHeldOrders(db, 1))[0]?.address ?? null;
}

/** Stores the server's word on an order, and takes a paid one's items from the cart: together, and once. */
export async function holdOrder(tx: Tx, token: string, order: Order): Promise<void> {
  const held = await readHeldOrder(tx.db, order.id);
  // Answers can arrive twice, and out of order.
  if (held !== null && held.body.state !== "pending") return;
  const row = { id: order.id, token, ownerId: order.userId, body: order };
  await tx.db.insert(orders).values(row).onConflictDoUpdate({ target: orders.id, set: row });
  if (order.state === "paid") await removeBought(tx, order.lines);
}

export async function releaseOrdersToGuest({ db }: Tx, userId: string): Promise<void> {
  await db.update(orders).set({ ownerId: null }).where(eq(orders.ownerId, userId));
}
