import { DEFAULT_RANGE_PER_CHARGE_KM } from "@ebike/core/battery/estimate";
import { ANY_BRAND, type MakerFacts } from "@ebike/core/battery/warranty";
import type { Bike } from "@ebike/core/schemas/records";
import { serviceItemId } from "@ebike/core/service/itemId";
import { fullSchedule, isSameInterval, type ScheduleEntry } from "@ebike/core/service/schedule";
import { eq } from "drizzle-orm";
import { currentOwnerId, insertRecord, RecordGoneError, updateRecord, type RecordChanges } from "./records";
import type { Db, Tx } from "./store";
import { bikes, serviceItems } from "./tables/records";

/** What the rider says about a bike. */
export type BikeDetails = Omit<
  Bike,
  keyof MakerFacts | "id" | "addedOn" | "rangePerChargeKm" | "createdAt" | "updatedAt"
>;

export async function requireBike(db: Db, id: string): Promise<typeof bikes.$inferSelect> {
  const [bike] = await db.select().from(bikes).where(eq(bikes.id, id));
  if (bike === undefined) throw new RecordGoneError();
  return bike;
}

export async function addBike(tx: Tx, details: BikeDetails, maker: MakerFacts = ANY_BRAND): Promise<string> {
  const id = tx.newId();
  const ownerId = await currentOwnerId(tx.db);
  await insertRecord(tx, "bikes", {
    ...details,
    ...maker,
    id,
    ownerId,
    addedOn: tx.today,
    rangePerChargeKm: DEFAULT_RANGE_PER_CHARGE_KM,
    createdAt: tx.now,
  });
  for (const entry of fullSchedule(maker.makerModel?.schedule)) {
    // Stamped before any edit, since another phone can change an interval before these reach it.
    await insertRecord({ ...tx, now: 1 }, "serviceItems", {
      ...entry,
      id: serviceItemId(id, entry.kind),
      bikeId: id,
      ownerId,
    });
  }
  return id;
}

/** Touches only the items that differ, so that nothing is synced for no reason. */
export async function installSchedule(
  tx: Tx,
  bikeId: string,
  schedule: readonly ScheduleEntry[],
): Promise<void> {
  const items = await tx.db.select().from(serviceItems).where(eq(serviceItems.bikeId, bikeId));
  for (const entry of fullSchedule(schedule)) {
    const item = items.find(({ kind }) => kind === entry.kind);
    if (item && !isSameInterval(item, entry)) await updateRecord(tx, "serviceItems", item.id, entry);
  }
}

export async function editBike(tx: Tx, id: string, changes: RecordChanges<"bikes">): Promise<void> {
  await updateRecord(tx, "bikes", id, changes);
  if (changes.makerModel) await installSchedule(tx, id, changes.makerModel.schedule);
}
