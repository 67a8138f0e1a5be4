import type { TestCardName } from "@ebike/core/schemas/checkout";
import type { Contact } from "@ebike/core/schemas/contact";
import type { Address, OrderLine } from "@ebike/core/schemas/order";
import { ORDER_STATES } from "@ebike/core/shop/orders";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  index,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
  type PgInsertValue,
} from "drizzle-orm/pg-core";
import { users } from "../accounts/tables";
import { isOneOf } from "../database/checks";

/** Every key is used once: by the order that shares it, or else by a refusal or a question that closed it. */
export const attemptKeys = pgTable("attempt_keys", {
  /** Hashed, because the key also reads the order. */
  keyHash: text().primaryKey(),
});

export const orders = pgTable(
  "orders",
  {
    id: text().primaryKey(),
    keyHash: text()
      .notNull()
      .unique("orders_one_for_each_key")
      .references(() => attemptKeys.keyHash),
    /** Null for a guest, and once the account is deleted. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    accountDeleted: boolean().notNull().default(false),
    lines: jsonb().$type<OrderLine[]>().notNull(),
    totalCents: bigint({ mode: "number" }).notNull(),
    currency: text().notNull(),
    contact: jsonb().$type<Contact>(),
    address: jsonb().$type<Address>(),
    state: text({ enum: ORDER_STATES }).notNull().default("pending"),
    // Kept so that a charge can be repeated word for word after a crash.
    returnUrl: text().notNull(),
    testCard: text().$type<TestCardName>(),
    paymentRef: text().notNull().default(""),
    paymentPageUrl: text(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    paidAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    check("orders_state", isOneOf(table.state, ORDER_STATES)),
    check("orders_paid_at", sql`(${table.state} = 'paid') = (${table.paidAt} is not null)`),
    index("orders_by_user").on(table.userId, table.createdAt),
    index("orders_by_payment").on(table.paidAt),
    index("orders_pending")
      .on(table.createdAt)
      .where(sql`${table.state} = 'pending'`),
  ],
);
export type StoredOrder = typeof orders.$inferSelect;
export type NewOrder = Omit<PgInsertValue<typeof orders>, "keyHash">;
