import { RECORD_TYPES } from "@ebike/core/sync/recordTypes";
import { bigint, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/tables";

/** Every synced record of every type. Ids are unique within an account only, so none reaches into another. */
export const records = pgTable(
  "records",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    id: uuid().notNull(),
    type: text({ enum: RECORD_TYPES }).notNull(),
    /** The bike that the record belongs to. Null for a bike, for settings and for a marker. */
    bikeId: uuid(),
    /** The place of the record's latest change among its user's changes. */
    seq: bigint({ mode: "number" }).notNull(),
    updatedAt: bigint({ mode: "number" }).notNull(),
    /** The record as JSON text, which is sent on without being parsed again. Null once it is deleted. */
    body: text(),
    /** Hashes of the latest versions that came stamped in the future, by which a resend is recognised. */
    clamped: text().array(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.userId, table.type] }),
    index("records_by_seq").on(table.userId, table.seq),
  ],
);

export type StoredRecord = Omit<typeof records.$inferSelect, "userId" | "seq">;
