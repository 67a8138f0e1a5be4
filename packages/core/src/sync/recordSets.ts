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

function without(deleted: ReadonlySet<string | null>, set: RecordSet): RecordSet {
  const isLive = ({ id }: { id: string }): boolean => !deleted.has(id);
  return { ...set, readings: set.readings.filter(isLive), serviceRecords: set.serviceRecords.filter(isLive) };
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

/** As `recordsOfBike`, less the history that was deleted under either of the bike's ids. */
export function undeletedRecordsOfBike(
  set: RecordSet,
  from: string,
  to: string,
  deleted: ReadonlySet<string | null>,
): RecordSet {
  return without(deleted, recordsOfBike(without(deleted, set), from, to));
}
