import type { ServiceRecord } from "@ebike/core/schemas/records";
import type { Interval } from "@ebike/core/service/schedule";
import type { UseQueryResult } from "@tanstack/react-query";
import { useStore } from "@/context/store";
import { deleteRecord, updateRecord } from "@/storage/records";
import { addServiceRecord, recordsAbove, serviceHistory } from "@/storage/serviceRecords";
import { useLocalQuery } from "./useLocalQuery";

export type RecordDetails = Pick<ServiceRecord, "doneDate" | "doneKm" | "notes" | "cost">;

export interface ServiceActions {
  /** Resolves to the new record's id. */
  markDone(details: RecordDetails): Promise<string>;
  editRecord(id: string, details: RecordDetails): Promise<void>;
  removeRecord(id: string): Promise<void>;
  changeInterval(interval: Interval): Promise<void>;
}

export function useServiceActions({
  id: serviceItemId,
  bikeId,
}: {
  id: string;
  bikeId: string;
}): ServiceActions {
  const store = useStore();
  return {
    markDone: (details) => store.write((tx) => addServiceRecord(tx, { ...details, serviceItemId, bikeId })),
    editRecord: (id, details) => store.write((tx) => updateRecord(tx, "serviceRecords", id, details)),
    removeRecord: (id) => store.write((tx) => deleteRecord(tx, "serviceRecords", id)),
    changeInterval: (interval) =>
      store.write((tx) => updateRecord(tx, "serviceItems", serviceItemId, interval)),
  };
}

export function useServiceHistory(itemId: string): UseQueryResult<ServiceRecord[]> {
  return useLocalQuery(["serviceHistory", itemId], (db) => serviceHistory(db, itemId));
}

export function useRecordsAbove(bikeId: string, currentKm: number): ServiceRecord[] {
  return (
    useLocalQuery(["recordsAbove", bikeId, currentKm], (db) => recordsAbove(db, bikeId, currentKm)).data ?? []
  );
}
