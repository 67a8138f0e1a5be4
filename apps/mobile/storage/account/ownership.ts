import { BIKE_RECORD_TYPES } from "@ebike/core/sync/recordTypes";
import { eq, isNull, sql } from "drizzle-orm";
import { settingsKeyOf } from "../impactSettings";
import { currentOwnerId } from "../records";
import { releaseOrdersToGuest } from "../shop/heldOrders";
import type { Db, Tx } from "../store";
import { upsertRecords } from "../sync/bulk";
import { rescueUncheckedBikes } from "../sync/markers";
import { uncheckedBikes } from "../tables/account";
import { bikes, deletions, impactSettings, recordTables } from "../tables/records";

/** Where both have impact settings, the newer ones stay. */
async function handOver(tx: Tx, from: string | null, to: string | null): Promise<void> {
  const isTheirs = sql`ownerId is ${from}`;
  for (const type of ["bikes", ...BIKE_RECORD_TYPES] as const) {
    await tx.db.update(recordTables[type]).set({ ownerId: to, pending: true }).where(isTheirs);
  }
  const settings = await tx.db.delete(impactSettings).where(isTheirs).returning();
  const rekeyed = settings.map((row) => ({ ...row, ...settingsKeyOf(to) }));
  await upsertRecords(tx, "impactSettings", rekeyed, { ownerId: to, pending: true, replaces: "older" });
}

export async function hasGuestData(db: Db): Promise<boolean> {
  const counts = [bikes, impactSettings].map((table) => db.$count(table, isNull(table.ownerId)));
  return (await Promise.all(counts)).some((count) => count > 0);
}

/** Gives the guest's records to whoever is signed in. The guest's deletions stay behind. */
export async function mergeGuestData(tx: Tx): Promise<void> {
  const userId = await currentOwnerId(tx.db);
  if (userId === null) throw new Error("Nobody is signed in");
  const guestBikes = tx.db.select({ bikeId: bikes.id }).from(bikes).where(isNull(bikes.ownerId));
  await tx.db.insert(uncheckedBikes).select(guestBikes).onConflictDoNothing();
  await handOver(tx, null, userId);
  await rescueUncheckedBikes(tx, userId);
}

/** What a deleted account leaves on this device becomes the guest's. */
export async function releaseToGuest(tx: Tx, userId: string): Promise<void> {
  await handOver(tx, userId, null);
  await releaseOrdersToGuest(tx, userId);
  await tx.db.update(deletions).set({ ownerId: null }).where(eq(deletions.ownerId, userId));
}
