import type { CheckoutRefusal } from "@ebike/core/schemas/checkout";
import type { Order } from "@ebike/core/schemas/order";
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const cartLines = sqliteTable("cartLines", {
  productId: text().primaryKey(),
  /** For when the shop no longer lists the product. */
  name: text().notNull(),
  qty: integer().notNull(),
});
export type StoredLine = typeof cartLines.$inferSelect;

/** The newest attempt to pay, written before it is sent. */
export const lastAttempt = sqliteTable("lastAttempt", {
  key: text().primaryKey(),
  /** Set once the server has said that the attempt made no order. */
  refusal: text().$type<CheckoutRefusal["code"]>(),
});

/** Orders placed on this device. */
export const orders = sqliteTable("orders", {
  id: text().primaryKey(),
  /** The key of the attempt that placed it. */
  token: text().notNull().unique(),
  /** Null for a guest's. */
  ownerId: text(),
  body: text({ mode: "json" }).$type<Order>().notNull(),
});
export type HeldOrder = typeof orders.$inferSelect;
