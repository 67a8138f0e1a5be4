import { bigint, integer, pgTable, text } from "drizzle-orm/pg-core";

export const rateWindows = pgTable("rate_windows", {
  /** A hash of the rule's name and of whom it counts. */
  key: text().primaryKey(),
  uses: integer().notNull(),
  endsAt: bigint({ mode: "number" }).notNull(),
});
