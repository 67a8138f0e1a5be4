import type { Db } from "../store";
import { activeAccount } from "../tables/account";
import { filledOutboxes } from "./outgoing";

export interface SyncProgress {
  syncedAt: number | null;
  /** How many changes the server has not acknowledged. */
  waiting: number;
}

export async function readSyncProgress(db: Db): Promise<SyncProgress> {
  const [account] = await db.select().from(activeAccount);
  const outboxes = account ? await filledOutboxes(db, account.userId) : [];
  return {
    syncedAt: account?.syncedAt ?? null,
    waiting: outboxes.reduce((sum, { count }) => sum + count, 0),
  };
}
