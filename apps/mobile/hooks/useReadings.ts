import type { Day } from "@ebike/core/day";
import type { OdometerPoint } from "@ebike/core/odometer/point";
import type { Neighbours } from "@ebike/core/odometer/readingRules";
import { useInfiniteQuery, type UseInfiniteQueryResult, type UseQueryResult } from "@tanstack/react-query";
import type { ReadingTask } from "@/context/readingSheet";
import { useStore } from "@/context/store";
import {
  logBeginning,
  logPage,
  neighboursOn,
  odometerOn,
  saveReading,
  type LogEntry,
} from "@/storage/readings";
import { deleteRecord } from "@/storage/records";
import { LOCAL, useLocalQuery } from "./useLocalQuery";

export interface ReadingActions {
  neighbours(date: Day): Promise<Neighbours>;
  save(point: OdometerPoint): Promise<void>;
  remove(id: string): Promise<void>;
}

export function useReadingActions({ bikeId, correctingId }: ReadingTask): ReadingActions {
  const store = useStore();
  return {
    neighbours: (date) => store.read((db) => neighboursOn(db, bikeId, date, correctingId)),
    save: (point) => store.write((tx) => saveReading(tx, bikeId, point, correctingId)),
    remove: (id) => store.write((tx) => deleteRecord(tx, "readings", id)),
  };
}

export function useNeighbours({ bikeId, correctingId }: ReadingTask, date: Day): Neighbours | undefined {
  const key = ["neighbours", bikeId, date, correctingId];
  return useLocalQuery(key, (db) => neighboursOn(db, bikeId, date, correctingId)).data;
}

/** Null where the log cannot tell, and undefined without a date or while it is read. */
export function useOdometerOn(bikeId: string, date: Day | undefined): number | null | undefined {
  const { data } = useLocalQuery(["odometerOn", bikeId, date], async (db) =>
    date === undefined ? null : odometerOn(db, bikeId, date),
  );
  return date === undefined ? undefined : data;
}

export function useLogBeginning(bikeId = ""): UseQueryResult<OdometerPoint | null> {
  return useLocalQuery(["logBeginning", bikeId], (db) => logBeginning(db, bikeId));
}

export function useOdometerLog(bikeId: string): UseInfiniteQueryResult<LogEntry[]> {
  const store = useStore();
  return useInfiniteQuery({
    queryKey: [LOCAL, "odometerLog", bikeId],
    queryFn: ({ pageParam }) => store.read((db) => logPage(db, bikeId, pageParam)),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: ({ pages }) => pages.flatMap((page) => page.entries),
    gcTime: 0,
  });
}
