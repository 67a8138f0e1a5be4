import type { Bike } from "@ebike/core/schemas/records";
import type { RecordSet, SyncedRecord } from "@ebike/core/schemas/sync";
import { serviceItemId } from "@ebike/core/service/itemId";
import { fullSchedule } from "@ebike/core/service/schedule";
import type { RecordType } from "@ebike/core/sync/recordTypes";
import { and, eq, getTableColumns, sql, type Column, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import type { SqlValue } from "../connection";
import { settingsInUse } from "../impactSettings";
import type { Db, Tx } from "../store";
import { bikes, deletions, recordTables } from "../tables/records";

const VALUES_PER_STATEMENT = 4_000;

/** When a record takes the place of the one with its id. */
const REPLACES = {
  acknowledged: "not pending",
  older: "updatedAt < excluded.updatedAt",
} as const;

export interface Placing {
  ownerId: string | null;
  pending: boolean;
  replaces: keyof typeof REPLACES;
}

/** `inArray` for lists of any length. */
export function isAmong(column: Column, ids: readonly (string | null)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`;
}

export async function bikeOwners(db: Db): Promise<Map<string, string | null>> {
  const rows = await db.select({ id: bikes.id, ownerId: bikes.ownerId }).from(bikes);
  return new Map(rows.map(({ id, ownerId }) => [id, ownerId]));
}

export async function deletedIds(db: Db, ...conditions: SQL[]): Promise<Set<string | null>> {
  const rows = await db
    .select({ id: deletions.id })
    .from(deletions)
    .where(and(...conditions));
  return new Set(rows.map(({ id }) => id));
}

/** Records as they are synced and exported, without this device's own columns. */
export async function selectRecords<Type extends RecordType>(
  db: Db,
  type: Type,
  where?: SQL,
  limit: number = Number.MAX_SAFE_INTEGER,
): Promise<SyncedRecord<Type>[]> {
  const table = recordTables[type as RecordType];
  const fields = Object.entries<SQLiteColumn>(getTableColumns(table)).filter(
    ([, column]) => column !== table.ownerId && column !== table.pending,
  );
  const rows: unknown[] = await db.select(Object.fromEntries(fields)).from(table).where(where).limit(limit);
  return rows as SyncedRecord<Type>[];
}

/** Everything that the rider sees on this device, whoever owns it. */
export async function selectRecordSet(db: Db): Promise<RecordSet> {
  const isInUse = eq(recordTables.impactSettings.id, (await settingsInUse(db))?.id ?? "");
  return {
    bikes: await selectRecords(db, "bikes"),
    serviceItems: await selectRecords(db, "serviceItems"),
    readings: await selectRecords(db, "readings"),
    serviceRecords: await selectRecords(db, "serviceRecords"),
    impactSettings: await selectRecords(db, "impactSettings", isInUse),
  };
}

/** Keeps their stamps, and never touches another owner's record. Gives how many were written. */
export async function upsertRecords(
  tx: Tx,
  type: RecordType,
  records: readonly SyncedRecord[],
  { ownerId, pending, replaces }: Placing,
): Promise<number> {
  const columns = Object.values<SQLiteColumn>(getTableColumns(recordTables[type]));
  const names = columns.map(({ name }) => name);
  const slots = `(${names.map(() => "?").join()})`;
  const perStatement = Math.floor(VALUES_PER_STATEMENT / names.length);

  let written = 0;
  for (let from = 0; from < records.length; from += perStatement) {
    const batch = records.slice(from, from + perStatement);
    const values: SqlValue[] = [];
    for (const record of batch) {
      const row: Record<string, unknown> = { ...record, ownerId, pending };
      for (const column of columns) {
        const value = row[column.name];
        values.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
      }
    }
    await tx.connection.query(
      `insert into ${type} (${names.join()}) values ${batch.map(() => slots).join()}
       on conflict (id) do update set ${names.map((name) => `${name} = excluded.${name}`).join()}
       where ownerId is excluded.ownerId and ${REPLACES[replaces]}`,
      values,
    );
    written += Number((await tx.connection.query("select changes()", []))[0]?.[0]);
  }
  return written;
}

/** A bike is usable before its items arrive. These are stamped 0, so any real version replaces them. */
export async function addMissingItems(tx: Tx, arrived: readonly Bike[], placing: Placing): Promise<void> {
  const items = arrived.flatMap(({ id: bikeId, makerModel }) =>
    fullSchedule(makerModel?.schedule).map((entry) => ({
      ...entry,
      id: serviceItemId(bikeId, entry.kind),
      bikeId,
      updatedAt: 0,
    })),
  );
  await upsertRecords(tx, "serviceItems", items, { ...placing, replaces: "older" });
}
