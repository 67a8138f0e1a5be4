import { useQueryClient } from "@tanstack/react-query";
import { useStore } from "@/context/store";
import { refreshMakerBikes } from "@/storage/makerCatalogue";
import { http } from "@/utils/httpClient";
import { useBackgroundTask } from "./useBackgroundTask";

const FRESH_FOR_MS = 15 * 60_000;

export function useMakerRefresh(): void {
  const store = useStore();
  const queryClient = useQueryClient();
  useBackgroundTask(async () => {
    await queryClient.fetchQuery({
      queryKey: ["makerRefresh"],
      queryFn: () => refreshMakerBikes(store, http).then(() => null),
      staleTime: FRESH_FOR_MS,
      gcTime: Infinity,
    });
  });
}
