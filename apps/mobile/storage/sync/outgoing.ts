import type { Stamp } from "@ebike/core/schemas/sync";
import { PUSH_RECORDS } from "@ebike/core/sync/limits";
import { RECORD_TYPES, type RecordType } from "@ebike/core/sync/recordTypes";
import { and, eq, not, sql, type SQL } from "drizzle-orm";
import type { Db, Tx } from "../store";
import { activeAccount } from "../tables/account";
import { deletions, IS_PENDING, recordTables } from "../tables/records";
import { selectRecords } from "./bulk";

/** One type's unsent records, or its unsent deletions. */
export interface Outbox {
  type: RecordType;
  list: "records" | "deleted";
}

function isUnsentOf(ownerId: string): SQL {
  return sql`${IS_PENDING} and ownerId = ${ownerId}`;
}

function isOneOfVersions(stamps: readonly Stamp[]): SQL {
  const byId = JSON.stringify(Object.fromEntries(stamps.map(({ id, updatedAt }) => [id, updatedAt])));
  return sql`(id, updatedAt) in (select key, value from json_each(${byId}))`;
}

/** In the order to send them: deletions make room, and bikes go before their records. */
export async function filledOutboxes(
  db: Db,
  ownerId: string,
  among?: readonly Stamp[],
): Promise<(Outbox & { count: number })[]> {
  const isUnsent = and(isUnsentOf(ownerId), among && isOneOfVersions(among));
  const counts = [
    sql`select 'deleted', type, count(*) from ${deletions} where ${isUnsent} group by type`,
    ...RECORD_TYPES.map(
      (type) => sql`select 'records', ${type}, count(*) from ${recordTables[type]} where ${isUnsent}`,
    ),
  ];
  const rows = await db.values<[Outbox["list"], RecordType, number]>(sql.join(counts, sql` union all `));
  return rows.map(([list, type, count]) => ({ list, type, count })).filter(({ count }) => count > 0);
}

export function nextBatch(
  db: Db,
  ownerId: string,
  { type, list }: Outbox,
  skipped: readonly Stamp[],
): Promise<Stamp[]> {
  const isWanted = and(isUnsentOf(ownerId), not(isOneOfVersions(skipped)));
  if (list === "records") return selectRecords(db, type, isWanted, PUSH_RECORDS);
  return db
    .select({ id: deletions.id, updatedAt: deletions.updatedAt })
    .from(deletions)
    .where(and(isWanted, eq(deletions.type, type)))
    .limit(PUSH_RECORDS);
}

/** A record edited while its push was in flight has a later stamp, so it stays unsent. */
export async function acknowledge(
  tx: Tx,
  ownerId: string,
  { type, list }: Outbox,
  sent: readonly Stamp[],
): Promise<void> {
  const table = list === "deleted" ? deletions : recordTables[type];
  await tx.db
    .update(table)
    .set({ pending: false })
    .where(and(eq(table.ownerId, ownerId), isOneOfVersions(sent)));
}

/** Makes the next sync read and offer everything, which also refills a server that was put back to a backup. */
export async function startAfresh(tx: Tx, ownerId: string): Promise<void> {
  await tx.db.update(activeAccount).set({ cursor: 0 });
  for (const table of [...Object.values(recordTables), deletions]) {
    await tx.db.update(table).set({ pending: true }).where(eq(table.ownerId, ownerId));
  }
}
