import { sql } from "drizzle-orm";
import type { Store } from "./store";

/** An app is killed rather than closed, so each launch reads through whatever its write-ahead log still holds. */
export async function emptyWriteAheadLog(store: Store): Promise<void> {
  await store.read((db) => db.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`));
}
