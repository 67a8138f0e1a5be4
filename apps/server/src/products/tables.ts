import { LABEL_LENGTH } from "@ebike/core/limits";
import { CATEGORIES, MAX_IMAGES, PRICE_CENTS } from "@ebike/core/shop/products";
import { sql } from "drizzle-orm";
import { bigint, boolean, check, customType, pgTable, text } from "drizzle-orm/pg-core";
import { CATALOGUE_ID_LENGTH } from "../catalogue/tables";
import { isOneOf, isTrimmedText, isWithin, matches } from "../database/checks";

export const products = pgTable(
  "products",
  {
    id: text().primaryKey(),
    category: text({ enum: CATEGORIES }).notNull(),
    name: text().notNull(),
    priceCents: bigint({ mode: "number" }).notNull(),
    currency: text().notNull(),
    imageUrls: text().array().notNull().default([]),
    inStock: boolean().notNull(),
    /** No longer listed. In a cart it counts as out of stock. */
    retired: boolean().notNull().default(false),
  },
  (table) => [
    check("products_id", isTrimmedText(table.id, CATALOGUE_ID_LENGTH)),
    check("products_category", isOneOf(table.category, CATEGORIES)),
    check("products_name", isTrimmedText(table.name, { min: 1, max: LABEL_LENGTH })),
    check("products_price_cents", isWithin(table.priceCents, PRICE_CENTS)),
    check("products_currency", matches(table.currency, /^[A-Z]{3}$/)),
    check(
      "products_image_urls",
      sql`cardinality(${table.imageUrls}) <= ${MAX_IMAGES} and array_position(${table.imageUrls}, null) is null`.inlineParams(),
    ),
  ],
);

const bytea = customType<{ data: Uint8Array }>({ dataType: () => "bytea" });

/** In the database, so that every server process has them and a backup holds them. */
export const productImages = pgTable("product_images", {
  /** A hash of the content, with the extension of its format. */
  name: text().primaryKey(),
  contentType: text().notNull(),
  content: bytea().notNull(),
});
