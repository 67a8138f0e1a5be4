import type { CartLine } from "@ebike/core/schemas/order";
import type { Product } from "@ebike/core/schemas/product";
import { MAX_CART_LINES, QUANTITY } from "@ebike/core/shop/cart";
import { eq, inArray, lt, ne, sql, type SQL } from "drizzle-orm";
import type { Db, Tx } from "../store";
import { cartLines, type StoredLine } from "../tables/shop";

function steppedQty(step: number): SQL {
  return sql`max(${QUANTITY.min}, min(${QUANTITY.max}, ${cartLines.qty} + ${step}))`;
}

/** In the order of adding. */
export function readCartLines(db: Db): Promise<StoredLine[]> {
  return db
    .select()
    .from(cartLines)
    .orderBy(sql`rowid`);
}

export async function addToCart(
  { db }: Tx,
  { id: productId, name }: Pick<Product, "id" | "name">,
): Promise<void> {
  if ((await db.$count(cartLines, ne(cartLines.productId, productId))) >= MAX_CART_LINES) {
    throw new Error("The cart is full");
  }
  await db
    .insert(cartLines)
    .values({ productId, name, qty: 1 })
    .onConflictDoUpdate({ target: cartLines.productId, set: { name, qty: steppedQty(1) } });
}

/** By a step rather than to a value, so that quick taps all count. */
export async function stepQuantity({ db }: Tx, productId: string, step: 1 | -1): Promise<void> {
  await db
    .update(cartLines)
    .set({ qty: steppedQty(step) })
    .where(eq(cartLines.productId, productId));
}

export async function removeFromCart({ db }: Tx, productIds: string[]): Promise<void> {
  await db.delete(cartLines).where(inArray(cartLines.productId, productIds));
}

/** What was added while the payment was open stays. */
export async function removeBought({ db }: Tx, bought: CartLine[]): Promise<void> {
  for (const { productId, qty } of bought) {
    await db
      .update(cartLines)
      .set({ qty: sql`${cartLines.qty} - ${qty}` })
      .where(eq(cartLines.productId, productId));
  }
  await db.delete(cartLines).where(lt(cartLines.qty, QUANTITY.min));
}
