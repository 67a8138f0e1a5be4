import type { AttentionStatus } from "@ebike/core/service/status";
import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** No foreign key: an entry outlives a deleted bike until its notification has been cancelled. */
export const reminderLedger = sqliteTable(
  "reminderLedger",
  {
    itemId: text().notNull(),
    cycle: text().notNull(),
    status: text().$type<AttentionStatus>().notNull(),
    fireAt: integer().notNull(),
    title: text().notNull(),
    body: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.itemId, table.cycle, table.status] })],
);
