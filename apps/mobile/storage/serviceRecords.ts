import type { ServiceRecord } from "@ebike/core/schemas/records";
import { and, desc, eq, gt } from "drizzle-orm";
import { requireBike } from "./bikes";
import { insertRecord } from "./records";
import type { Db, Tx } from "./store";
import { serviceRecords } from "./tables/records";

const HALF_A_METRE_KM = 0.0005;

export const NEWEST_RECORD_FIRST = [
  desc(serviceRecords.doneDate),
  desc(serviceRecords.doneKm),
  desc(serviceRecords.updatedAt),
];

export async function addServiceRecord(
  tx: Tx,
  record: Omit<ServiceRecord, "id" | "updatedAt">,
): Promise<string> {
  const id = tx.newId();
  const { ownerId } = await requireBike(tx.db, record.bikeId);
  await insertRecord(tx, "serviceRecords", { ...record, id, ownerId });
  return id;
}

export async function serviceHistory(db: Db, itemId: string): Promise<ServiceRecord[]> {
  return db
    .select()
    .from(serviceRecords)
    .where(eq(serviceRecords.serviceItemId, itemId))
    .orderBy(...NEWEST_RECORD_FIRST);
}

/** Records that a corrected or deleted reading has left above the odometer. */
export async function recordsAbove(db: Db, bikeId: string, currentKm: number): Promise<ServiceRecord[]> {
  return db
    .select()
    .from(serviceRecords)
    .where(and(eq(serviceRecords.bikeId, bikeId), gt(serviceRecords.doneKm, currentKm + HALF_A_METRE_KM)));
}
