import type { SyncedRecord } from "@ebike/core/schemas/sync";
import type { RecordType } from "@ebike/core/sync/recordTypes";
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { bikes } from "./records";

/** One row while someone is signed in. The token is in the keychain. */
export const activeAccount = sqliteTable("activeAccount", {
  userId: text().primaryKey(),
  email: text().notNull(),
  /** New at each sign-in, so that a reply meant for an earlier one is not applied. */
  signInId: text().notNull(),
  /** How far this device has read the account's changes. */
  cursor: integer().notNull(),
  syncedAt: integer(),
});

/** Pulled records that cannot be placed yet: their bike is on a later page, or another owner's here has its id. */
export const parkedRecords = sqliteTable("parkedRecords", {
  position: integer().primaryKey(),
  type: text().$type<RecordType>().notNull(),
  bikeId: text().notNull(),
  records: text({ mode: "json" }).$type<SyncedRecord[]>().notNull(),
});

/** Restored or merged since the last full pull, so the account may turn out to have deleted them earlier. */
export const uncheckedBikes = sqliteTable("uncheckedBikes", {
  bikeId: text()
    .primaryKey()
    .references(() => bikes.id, { onDelete: "cascade" }),
});
