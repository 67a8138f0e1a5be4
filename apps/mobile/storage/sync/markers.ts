import type { Marker } from "@ebike/core/schemas/sync";
import { RECORD_TYPES } from "@ebike/core/sync/recordTypes";
import { and, eq, sql } from "drizzle-orm";
import { restoreRecords } from "../backup/restore";
import type { Tx } from "../store";
import { parkedRecords, uncheckedBikes } from "../tables/account";
import { bikes, deletions, recordTables } from "../tables/records";
import { isAmong, selectRecordSet } from "./bulk";

/**
 * A bike that was just restored or merged must not vanish because the account deleted it some time before.
 * It carries on as a copy.
 */
export async function rescueUncheckedBikes(tx: Tx, ownerId: string): Promise<void> {
  const doomed = await tx.db
    .select({ id: bikes.id })
    .from(uncheckedBikes)
    .innerJoin(bikes, and(eq(bikes.id, uncheckedBikes.bikeId), eq(bikes.ownerId, ownerId)))
    .innerJoin(deletions, and(eq(deletions.id, bikes.id), eq(deletions.ownerId, ownerId)));
  if (doomed.length === 0) return;
  const ids = doomed.map(({ id }) => id);
  const set = await selectRecordSet(tx.db);
  await tx.db.delete(bikes).where(isAmong(bikes.id, ids));
  const rescued = { ...set, bikes: set.bikes.filter(({ id }) => ids.includes(id)), impactSettings: [] };
  await restoreRecords(tx, rescued, { bringBack: ids });
}

export async function applyMarkers(tx: Tx, ownerId: string, markers: readonly Marker[]): Promise<void> {
  await tx.db.run(sql`
    insert or replace into ${deletions} (id, type, updatedAt, ownerId, pending)
    select value ->> 'id', value ->> 'type', value ->> 'updatedAt', ${ownerId}, 0
    from json_each(${JSON.stringify(markers)})`);
  await rescueUncheckedBikes(tx, ownerId);

  for (const type of RECORD_TYPES) {
    const ids = markers.filter((marker) => marker.type === type).map(({ id }) => id);
    if (ids.length === 0) continue;
    const table = recordTables[type];
    await tx.db.delete(table).where(and(isAmong(table.id, ids), eq(table.ownerId, ownerId)));
    if (type === "bikes") await tx.db.delete(parkedRecords).where(isAmong(parkedRecords.bikeId, ids));
  }
}
