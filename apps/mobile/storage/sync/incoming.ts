import type { Bike } from "@ebike/core/schemas/records";
import type { Changes, SyncedRecord } from "@ebike/core/schemas/sync";
import { bikeIdOf } from "@ebike/core/sync/recordSets";
import { RECORD_TYPES, type RecordType } from "@ebike/core/sync/recordTypes";
import { eq, sql } from "drizzle-orm";
import type { Tx } from "../store";
import { parkedRecords } from "../tables/account";
import { deletions } from "../tables/records";
import { addMissingItems, bikeOwners, deletedIds, isAmong, upsertRecords, type Placing } from "./bulk";
import { applyMarkers } from "./markers";

function byBike(records: readonly SyncedRecord[]): Map<string, SyncedRecord[]> {
  const groups = new Map<string, SyncedRecord[]>();
  for (const record of records) {
    const bikeId = bikeIdOf(record) ?? record.id;
    const group = groups.get(bikeId);
    if (group) group.push(record);
    else groups.set(bikeId, [record]);
  }
  return groups;
}

/** An unsent change is left alone: the server judges it when it is pushed, and answers with the winner. */
async function placeOrPark(
  tx: Tx,
  ownerId: string,
  type: RecordType,
  arrived: SyncedRecord[],
): Promise<void> {
  const groups = byBike(arrived);
  const ids = [...groups.keys(), ...arrived.map(({ id }) => id)];
  const deleted = await deletedIds(tx.db, isAmong(deletions.id, ids), eq(deletions.ownerId, ownerId));
  const owners = await bikeOwners(tx.db);
  const placing: Placing = { ownerId, pending: false, replaces: "acknowledged" };

  for (const [bikeId, group] of groups) {
    if (deleted.has(bikeId)) continue;
    const records = group.filter(({ id }) => !deleted.has(id));
    const needsNoBike = type === "bikes" || type === "impactSettings";
    if (owners.has(bikeId) ? owners.get(bikeId) === ownerId : needsNoBike) {
      await upsertRecords(tx, type, records, placing);
      if (type === "bikes") await addMissingItems(tx, records as Bike[], placing);
    } else {
      await tx.db.insert(parkedRecords).values({ type, bikeId, records });
    }
  }
}

/** Places what was waiting and now has its place, oldest first. Resolves to whether there was any. */
export async function releaseParked(tx: Tx, ownerId: string): Promise<boolean> {
  const hasPlace = sql`coalesce(
    (select ownerId is ${ownerId} from bikes where id = parkedRecords.bikeId), type = 'bikes')`;
  const released = await tx.db.delete(parkedRecords).where(hasPlace).returning();
  for (const { type, records } of released.sort((a, b) => a.position - b.position)) {
    await placeOrPark(tx, ownerId, type, records);
  }
  if (released.some(({ type }) => type === "bikes")) await releaseParked(tx, ownerId);
  return released.length > 0;
}

export function hasChanges(changes: Changes): boolean {
  return changes.deleted.length > 0 || RECORD_TYPES.some((type) => changes[type].length > 0);
}

/** Call `releaseParked` first: what is parked is older than anything that arrives now. */
export async function applyChanges(tx: Tx, ownerId: string, changes: Changes): Promise<void> {
  for (const type of RECORD_TYPES) {
    if (changes[type].length === 0) continue;
    await placeOrPark(tx, ownerId, type, changes[type]);
    if (type === "bikes") await releaseParked(tx, ownerId);
  }
  if (changes.deleted.length > 0) await applyMarkers(tx, ownerId, changes.deleted);
}
