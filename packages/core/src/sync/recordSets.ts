import type { RecordSet, SyncedRecord } from "../schemas/sync";
import { serviceItemId } from "../service/itemId";
import { SERVICE_KINDS } from "../service/schedule";
import { movedId } from "./copyIds";

export function emptyRecordSet(): RecordSet {
  return { bikes: [], serviceItems: [], readings: [], serviceRecords: [], impactSettings: [] };
}

/** Null for a bike itself, and for settings. */
export function bikeIdOf(record: SyncedRecord): string | null {
  return "bikeId" in record ? record.bikeId : null;
}

/** One bike's part of a set, as it would be under the id `to`. */
export function recordsOfBike(set: RecordSet, from: string, to: string): RecordSet {
  const itemIds = new Map(SERVICE_KINDS.map((kind) => [serviceItemId(from, kind), serviceItemId(to, kind)]));
  function moved<Child extends { id: string; bikeId: string }>(records: Child[]): Child[] {
    return records
      .filter(({ bikeId }) => bikeId === from)
      .map((record) => ({
        ...record,
        bikeId: to,
        id: itemIds.get(record.id) ?? movedId(record.id, from, to),
      }));
  }
  return {
    bikes: set.bikes.filter(({ id }) => id === from).map((bike) => ({ ...bike, id: to })),
    serviceItems: moved(set.serviceItems),
    readings: moved(set.readings),
    serviceRecords: moved(set.serviceRecords).map((record) => ({
      ...record,
      serviceItemId: itemIds.get(record.serviceItemId) ?? record.serviceItemId,
    })),
    impactSettings: [],
  };
}
