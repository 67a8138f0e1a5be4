import { sqliteTable, text } from "drizzle-orm/sqlite-core";

/** One row while someone is signed in. */
export const activeAccount = sqliteTable("activeAccount", { userId: text().primaryKey() });
