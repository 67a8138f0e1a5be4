import { earlierDay } from "@ebike/core/day";
import { movedId } from "@ebike/core/sync/copyIds";
import { recordsOfBike } from "@ebike/core/sync/recordSets";
import { editBike, requireBike } from "../bikes";
import { deleteRecord } from "../records";
import type { Tx } from "../store";
import { selectRecordSet, upsertRecords, type Placing } from "../sync/bulk";
import type { bikes } from "../tables/records";

type BikeRow = typeof bikes.$inferSelect;

/** One bike that was registered twice, on two phones or before a restore. */
export interface Twins {
  first: BikeRow;
  second: BikeRow;
}

/** `held` is in the order added, which is the same on every device. */
export function findTwins(held: readonly BikeRow[]): Twins | undefined {
  for (const second of held) {
    const first = held.find(({ serial, ownerId }) => serial === second.serial && ownerId === second.ownerId);
    if (second.serial !== null && first && first !== second) return { first, second };
  }
  return undefined;
}

/** Moves the second's history to the first and deletes it. Two phones that both do so make the same records. */
export async function combineTwins(tx: Tx, firstId: string, secondId: string): Promise<void> {
  const [first, second] = [await requireBike(tx.db, firstId), await requireBike(tx.db, secondId)];
  const { readings, serviceRecords } = recordsOfBike(await selectRecordSet(tx.db), secondId, firstId);
  if (second.startKm !== first.startKm) {
    // The lower start stays the start, and the higher becomes a reading.
    const { startKm, addedOn, createdAt } = second.startKm > first.startKm ? second : first;
    const id = movedId(secondId, secondId, firstId);
    readings.push({
      id,
      bikeId: firstId,
      readingKm: startKm,
      date: addedOn,
      createdAt,
      updatedAt: createdAt,
    });
  }
  await deleteRecord(tx, "bikes", secondId);
  await editBike(tx, firstId, {
    startKm: Math.min(first.startKm, second.startKm),
    purchaseDate: earlierDay(first.purchaseDate, second.purchaseDate),
  });
  const placing: Placing = { ownerId: first.ownerId, pending: true, replaces: "older" };
  await upsertRecords(tx, "readings", readings, placing);
  await upsertRecords(tx, "serviceRecords", serviceRecords, placing);
}
