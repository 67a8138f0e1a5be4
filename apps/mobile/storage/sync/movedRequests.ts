import { readGarage, type GarageEntry } from "../garage";
import type { Tx } from "../store";
import { serviceRequests } from "../tables/serviceRequests";

async function entryOf({ db }: Tx, bikeId: string): Promise<GarageEntry | undefined> {
  return (await readGarage(db)).find(({ bike }) => bike.id === bikeId);
}

/** Takes a bike's service requests along when `moveHistory` carries it on under the id that it returns. */
export async function takingRequests(
  tx: Tx,
  fromBikeId: string,
  moveHistory: () => Promise<string>,
): Promise<void> {
  const from = await entryOf(tx, fromBikeId);
  const bikeId = await moveHistory();
  const to = await entryOf(tx, bikeId);
  for (const { kinds, ...request } of from?.requests ?? []) {
    // Records under the new id would otherwise pass for work done since the request was made.
    const priorRecords = Object.fromEntries(kinds.map((kind) => [kind, to?.newestRecords[kind] ?? null]));
    const row = { ...request, bikeId, body: { ...request.body, bikeId }, priorRecords };
    await tx.db
      .insert(serviceRequests)
      .values(row)
      .onConflictDoUpdate({ target: serviceRequests.id, set: row });
  }
}
