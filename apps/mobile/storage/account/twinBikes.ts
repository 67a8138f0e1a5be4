import { earlierDay } from "@ebike/core/day";
import { combinationId, movedId } from "@ebike/core/sync/copyIds";
import { undeletedRecordsOfBike } from "@ebike/core/sync/recordSets";
import { desc, eq } from "drizzle-orm";
import { editBike, requireBike } from "../bikes";
import { deleteRecord } from "../records";
import type { Tx } from "../store";
import { deletedIds, selectRecordSet, upsertRecords, type Placing } from "../sync/bulk";
import { takingRequests } from "../sync/movedRequests";
import { bikes, deletions } from "../tables/records";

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

function placingOn({ ownerId }: BikeRow): Placing {
  return { ownerId, pending: true, replaces: "older" };
}

/** Two phones that both do this make the same records. */
function copyHistory(tx: Tx, { first, second }: Twins): Promise<void> {
  return takingRequests(tx, second.id, async () => {
    const [set, deleted] = [await selectRecordSet(tx.db), await deletedIds(tx.db)];
    const { readings, serviceRecords } = undeletedRecordsOfBike(set, second.id, first.id, deleted);
    await upsertRecords(tx, "readings", readings, placingOn(first));
    await upsertRecords(tx, "serviceRecords", serviceRecords, placingOn(first));
    return first.id;
  });
}

/** The lower start stays the start, and the higher becomes a reading. */
async function joinStarts(tx: Tx, { first, second }: Twins): Promise<void> {
  await editBike(tx, first.id, {
    startKm: Math.min(first.startKm, second.startKm),
    purchaseDate: earlierDay(first.purchaseDate, second.purchaseDate),
  });
  if (second.startKm === first.startKm) return;
  const { startKm: readingKm, addedOn: date, createdAt } = second.startKm > first.startKm ? second : first;
  const id = movedId(second.id, second.id, first.id);
  const reading = { id, bikeId: first.id, readingKm, date, createdAt, updatedAt: createdAt };
  await upsertRecords(tx, "readings", [reading], placingOn(first));
}

/** Moves the second's history and requests to the first, and deletes it. */
export async function combineTwins(tx: Tx, firstId: string, secondId: string): Promise<void> {
  const twins = { first: await requireBike(tx.db, firstId), second: await requireBike(tx.db, secondId) };
  await joinStarts(tx, twins);
  await copyHistory(tx, twins);
  await tx.db
    .insert(deletions)
    .values({
      id: combinationId(firstId, secondId),
      type: "bikes",
      ownerId: twins.second.ownerId,
      updatedAt: tx.now,
      pending: true,
    })
    .onConflictDoNothing();
  await deleteRecord(tx, "bikes", secondId);
}

/** The phone that combined two bikes moved only what it had. This one may hold more of the second's history. */
export async function followCombinations(tx: Tx, ownerId: string): Promise<void> {
  const marked = await deletedIds(tx.db, eq(deletions.type, "bikes"), eq(deletions.ownerId, ownerId));
  // Latest first, since the bike that took a history may itself have been combined into an earlier one.
  const held = await tx.db
    .select()
    .from(bikes)
    .where(eq(bikes.ownerId, ownerId))
    .orderBy(desc(bikes.createdAt), desc(bikes.id));
  for (const second of held.filter(({ id }) => marked.has(id))) {
    const first = held.find(({ id }) => marked.has(combinationId(id, second.id)));
    if (first === undefined) continue;
    await copyHistory(tx, { first, second });
    await tx.db.delete(bikes).where(eq(bikes.id, second.id));
  }
}
