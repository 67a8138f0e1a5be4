import type { Marker } from "@ebike/core/schemas/sync";
import { livingBikeId } from "@ebike/core/sync/copyIds";
import { recordsOfBike } from "@ebike/core/sync/recordSets";
import { RECORD_TYPES } from "@ebike/core/sync/recordTypes";
import { and, eq, sql } from "drizzle-orm";
import { followCombinations } from "../account/twinBikes";
import { restoreRecords } from "../backup/restore";
import type { Tx } from "../store";
import { parkedRecords, uncheckedBikes } from "../tables/account";
import { bikes, deletions, recordTables } from "../tables/records";
import { bikeOwners, deletedIds, isAmong, selectRecordSet } from "./bulk";
import { takingRequests } from "./movedRequests";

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
  for (const { id } of doomed) {
    await takingRequests(tx, id, async () => {
      const rescued = recordsOfBike(await selectRecordSet(tx.db), id, id);
      await tx.db.delete(bikes).where(eq(bikes.id, id));
      await restoreRecords(tx, rescued, { bringBack: [id] });
      return livingBikeId(id, await deletedIds(tx.db), await bikeOwners(tx.db));
    });
  }
}

export async function applyMarkers(tx: Tx, ownerId: string, markers: readonly Marker[]): Promise<void> {
  await tx.db.run(sql`
    insert or replace into ${deletions} (id, type, updatedAt, ownerId, pending)
    select value ->> 'id', value ->> 'type', value ->> 'updatedAt', ${ownerId}, 0
    from json_each(${JSON.stringify(markers)})`);
  await followCombinations(tx, ownerId);
  await rescueUncheckedBikes(tx, ownerId);

  for (const type of RECORD_TYPES) {
    const ids = markers.filter((marker) => marker.type === type).map(({ id }) => id);
    if (ids.length === 0) continue;
    const table = recordTables[type];
    await tx.db.delete(table).where(and(isAmong(table.id, ids), eq(table.ownerId, ownerId)));
    if (type === "bikes") await tx.db.delete(parkedRecords).where(isAmong(parkedRecords.bikeId, ids));
  }
}
