import type { ServiceRequest } from "@ebike/core/schemas/serviceRequest";
import type { PriorRecords } from "@ebike/core/service/requests";
import { inArray } from "drizzle-orm";
import type { Tx } from "./store";
import { serviceRequests } from "./tables/serviceRequests";

/** Queueing the same id again, as a double tap does, changes nothing. */
export async function queueRequest(tx: Tx, body: ServiceRequest, priorRecords: PriorRecords): Promise<void> {
  await tx.db
    .insert(serviceRequests)
    .values({ id: body.id, bikeId: body.bikeId, body, priorRecords, state: "queued", createdAt: tx.now })
    .onConflictDoNothing();
}

export async function dropRequests(tx: Tx, ids: string[]): Promise<void> {
  await tx.db.delete(serviceRequests).where(inArray(serviceRequests.id, ids));
}
