import type { Product } from "@ebike/core/schemas/product";
import { CATEGORIES } from "@ebike/core/shop/products";
import { and, not, sql, type SQL } from "drizzle-orm";
import type { Database } from "../database/database";
import { products } from "./tables";

/** What is not retired, by category and then by name. `soldOut` is the demo's switch. */
export async function productsOnSale(db: Database, only?: SQL, soldOut = false): Promise<Product[]> {
  const found = await db
    .select()
    .from(products)
    .where(and(not(products.retired), only))
    .orderBy(
      sql`array_position(${sql.param(CATEGORIES)}::text[], ${products.category})`,
      products.name,
      products.id,
    );
  return soldOut ? found.map((product) => ({ ...product, inStock: false })) : found;
}
