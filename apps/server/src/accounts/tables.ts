import { bigint, index, integer, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  recoveryHash: text().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  /** The `seq` of this user's latest synced change. */
  lastSeq: bigint({ mode: "number" }).notNull().default(0),
  storedBytes: integer().notNull().default(0),
});

export const tokens = pgTable(
  "tokens",
  {
    hash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    expiresAt: bigint({ mode: "number" }).notNull(),
  },
  (table) => [index("tokens_by_user").on(table.userId)],
);
