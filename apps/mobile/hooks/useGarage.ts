import type { Day } from "@ebike/core/day";
import { serviceOutlook, type ItemOutlook, type ServiceOutlook } from "@ebike/core/service/outlook";
import { useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { usePreferences } from "@/context/preferences";
import { useStore } from "@/context/store";
import { useToday } from "@/context/today";
import { readGarage, type GarageEntry } from "@/storage/garage";
import type { Store } from "@/storage/store";
import { LOCAL } from "./useLocalQuery";

/** A bike, with its odometer and what is due today. */
export interface TrackedBike extends GarageEntry, ServiceOutlook {}

export function garageQuery(store: Store): UseQueryOptions<GarageEntry[]> {
  return { queryKey: [LOCAL, "garage"], queryFn: () => store.read(readGarage), staleTime: Infinity };
}

// Many components ask at once, and date maths is slow on a phone.
const lastTracked = new WeakMap<GarageEntry, { today: Day; tracked: TrackedBike }>();

function track(entry: GarageEntry, today: Day): TrackedBike {
  const last = lastTracked.get(entry);
  if (last?.today === today) return last.tracked;
  const tracked = { ...entry, ...serviceOutlook(entry.bike, entry.histories, entry.riding, today) };
  lastTracked.set(entry, { today, tracked });
  return tracked;
}

/** Every bike. Launch reads this before the first screen, so it is never loading. */
export function useGarage(): TrackedBike[] {
  const today = useToday();
  const { data } = useQuery(garageQuery(useStore()));
  return (data ?? []).map((entry) => track(entry, today));
}

export function useSelectedBike(): TrackedBike | undefined {
  const garage = useGarage();
  const [{ selectedBikeId }] = usePreferences();
  return garage.find(({ bike }) => bike.id === selectedBikeId) ?? garage[0];
}

export function useBike(bikeId: string | undefined): TrackedBike | undefined {
  return useGarage().find(({ bike }) => bike.id === bikeId);
}

export interface TrackedItem {
  tracked: TrackedBike;
  item: ItemOutlook;
}

export function useServiceItem(itemId: string): TrackedItem | undefined {
  return useGarage()
    .flatMap((tracked) => tracked.items.map((item) => ({ tracked, item })))
    .find(({ item }) => item.id === itemId);
}
