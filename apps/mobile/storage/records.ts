import type { RecordType } from "@ebike/core/sync/recordTypes";
import { eq, sql } from "drizzle-orm";
import type { Db, Tx } from "./store";
import { activeAccount } from "./tables/account";
import { deletions, recordTables } from "./tables/records";

type Row<T extends RecordType> = (typeof recordTables)[T]["$inferSelect"];
export type NewRecord<T extends RecordType> = Omit<Row<T>, "updatedAt" | "pending">;
export type RecordChanges<T extends RecordType> = Partial<Omit<NewRecord<T>, "id" | "ownerId">>;

/** The record was deleted, here or on another phone, while its form was open. */
export class RecordGoneError extends Error {}

/** Who owns a new bike or new settings. A bike's records take the bike's owner instead. */
export async function currentOwnerId(db: Db): Promise<string | null> {
  const [account] = await db.select({ userId: activeAccount.userId }).from(activeAccount);
  return account?.userId ?? null;
}

export async function insertRecord<T extends RecordType>(
  tx: Tx,
  type: T,
  record: NewRecord<T>,
): Promise<void> {
  const row = { ...record, updatedAt: tx.now, pending: true } as Row<RecordType>;
  await tx.db.insert(recordTables[type as RecordType]).values(row);
}

/** Stamps the edit later than the version that it changes, whatever the device's clock says. */
export async function updateRecord<T extends RecordType>(
  tx: Tx,
  type: T,
  id: string,
  changes: RecordChanges<T>,
): Promise<void> {
  const table = recordTables[type as RecordType];
  const updated = await tx.db
    .update(table)
    .set({ ...changes, updatedAt: sql`max(${tx.now}, ${table.updatedAt} + 1)`, pending: true })
    .where(eq(table.id, id))
    .returning({ id: table.id });
  if (updated.length === 0) throw new RecordGoneError();
}

export async function deleteRecord(tx: Tx, type: RecordType, id: string): Promise<void> {
  const table = recordTables[type];
  const [gone] = await tx.db
    .delete(table)
    .where(eq(table.id, id))
    .returning({ ownerId: table.ownerId, updatedAt: table.updatedAt });
  if (gone === undefined) return;
  const updatedAt = Math.max(tx.now, gone.updatedAt + 1);
  await tx.db.insert(deletions).values({ id, type, ownerId: gone.ownerId, updatedAt, pending: true });
}
