import { bigint, pgTable, text } from "drizzle-orm/pg-core";

/** The stand-in's own books, kept apart from the orders as a processor's are. Empty outside demo mode. */
export const demoPayments = pgTable("demo_payments", {
  ref: text().primaryKey(),
  orderId: text().notNull().unique("demo_payments_one_for_each_order"),
  totalCents: bigint({ mode: "number" }).notNull(),
  currency: text().notNull(),
  status: text({ enum: ["pending", "paid", "declined"] }).notNull(),
  returnUrl: text().notNull(),
});
export type DemoPayment = typeof demoPayments.$inferSelect;
