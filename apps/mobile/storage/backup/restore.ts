import type { RecordSet } from "@ebike/core/schemas/sync";
import { livingBikeId } from "@ebike/core/sync/copyIds";
import { recordsOfBike, undeletedRecordsOfBike } from "@ebike/core/sync/recordSets";
import { RECORD_TYPES } from "@ebike/core/sync/recordTypes";
import { settingsKeyToWrite } from "../impactSettings";
import { currentOwnerId } from "../records";
import type { Tx } from "../store";
import { addMissingItems, bikeOwners, deletedIds, upsertRecords, type Placing } from "../sync/bulk";
import { uncheckedBikes } from "../tables/account";

export interface RestoreReport {
  /** How many records of each type were missing here, or older here. */
  written: Record<keyof RecordSet, number>;
  /** Left out because they were deleted since. They can be brought back. */
  deletedBikes: { id: string; name: string }[];
  /** How many readings and service records were left out because they were deleted since. */
  deletedRecords: number;
}

function countHistory({ readings, serviceRecords }: RecordSet): number {
  return readings.length + serviceRecords.length;
}

/** Adds what is missing and updates what is older. It never deletes, and a second run changes nothing. */
export async function restoreRecords(
  tx: Tx,
  set: RecordSet,
  { bringBack = [] }: { bringBack?: readonly string[] } = {},
): Promise<RestoreReport> {
  const [owners, deleted] = [await bikeOwners(tx.db), await deletedIds(tx.db)];
  const newOwnerId = await currentOwnerId(tx.db);
  const written = { bikes: 0, serviceItems: 0, readings: 0, serviceRecords: 0, impactSettings: 0 };
  const report: RestoreReport = { written, deletedBikes: [], deletedRecords: 0 };

  for (const { id, name } of set.bikes) {
    const bikeId = livingBikeId(id, deleted, owners);
    const heldBy = owners.get(bikeId);
    if (heldBy === undefined && bikeId !== id && !bringBack.includes(id)) {
      report.deletedBikes.push({ id, name });
      continue;
    }

    const inFile = recordsOfBike(set, id, id);
    const wanted = undeletedRecordsOfBike(inFile, id, bikeId, deleted);
    report.deletedRecords += countHistory(inFile) - countHistory(wanted);

    const placing: Placing = {
      ownerId: heldBy === undefined ? newOwnerId : heldBy,
      pending: true,
      replaces: "older",
    };
    for (const type of RECORD_TYPES) written[type] += await upsertRecords(tx, type, wanted[type], placing);
    await addMissingItems(tx, wanted.bikes, placing);
    if (heldBy === undefined) await tx.db.insert(uncheckedBikes).values({ bikeId }).onConflictDoNothing();
  }

  const key = await settingsKeyToWrite(tx.db);
  const settings = set.impactSettings.map((record) => ({ ...record, id: key.id }));
  const placing: Placing = { ownerId: key.ownerId, pending: true, replaces: "older" };
  written.impactSettings = await upsertRecords(tx, "impactSettings", settings, placing);
  return report;
}
