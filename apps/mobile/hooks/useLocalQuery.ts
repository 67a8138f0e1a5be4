import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "@/context/store";
import type { Db } from "@/storage/store";

/** Every query whose key starts with this is read again after each write. */
export const LOCAL = "local";

export function useLocalQuery<T>(key: readonly unknown[], read: (db: Db) => Promise<T>): UseQueryResult<T> {
  const store = useStore();
  // Dropped once unused, so that a reopened screen never starts from old rows.
  return useQuery({
    queryKey: [LOCAL, ...key],
    queryFn: () => store.read(read),
    staleTime: Infinity,
    gcTime: 0,
  });
}
