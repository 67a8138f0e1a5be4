import { useMutation, useMutationState, useQueryClient } from "@tanstack/react-query";
import { useEffect, useReducer } from "react";
import { useStore } from "@/context/store";
import { readSyncProgress, type SyncProgress } from "@/storage/sync/progress";
import type { SyncOptions } from "@/storage/sync/syncer";
import { refusalOf } from "@/utils/httpClient";
import { useAccountLink } from "./useAccountLink";
import { useBackgroundTask } from "./useBackgroundTask";
import { LOCAL, useLocalQuery } from "./useLocalQuery";

const SYNCING = ["syncing"];
const PROGRESS = "syncProgress";

export function useSync(): (options: SyncOptions) => Promise<unknown> {
  const { sync } = useAccountLink();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: SYNCING,
    mutationFn: (options: SyncOptions) => sync(options),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [LOCAL, PROGRESS] }),
  }).mutateAsync;
}

/** Syncs at launch, after each write, on foreground and on reconnect. */
export function useBackgroundSync(): void {
  const store = useStore();
  const sync = useSync();
  const [writes, countWrite] = useReducer((count: number) => count + 1, 0);
  useEffect(() => store.subscribe(countWrite), [store]);
  useBackgroundTask(async () => void (await sync({})), writes);
}

export type SyncTrouble = "unreachable" | "accountFull" | "someRefused";

export interface SyncStatus {
  /** Unknown for a moment at first. */
  progress: SyncProgress | undefined;
  /** What the last finished run ran into. */
  trouble: SyncTrouble | null;
}

export function useSyncStatus(): SyncStatus {
  const { data: progress } = useLocalQuery([PROGRESS], readSyncProgress);
  const troubles = useMutationState({
    filters: {
      mutationKey: SYNCING,
      predicate: ({ state }) => state.status === "success" || state.status === "error",
    },
    select: ({ state: { data, error } }): SyncTrouble | null => {
      if (error === null) return data === "someRefused" ? data : null;
      return refusalOf(error)?.code === "accountFull" ? "accountFull" : "unreachable";
    },
  });
  return { progress, trouble: troubles.at(-1) ?? null };
}
