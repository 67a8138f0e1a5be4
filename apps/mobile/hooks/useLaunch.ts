import { QueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { systemClock } from "@/device/clock";
import { asSoleInstance } from "@/device/soleInstance";
import { openConnection } from "@/device/sqlite";
import { NewerDatabaseError } from "@/storage/migrate";
import { readPreferences, type Preferences } from "@/storage/preferences";
import { openStore, type Store } from "@/storage/store";
import { garageQuery } from "./useGarage";
import { impactSettingsQuery } from "./useImpactSettings";
import { LOCAL } from "./useLocalQuery";

export interface OpenedApp {
  store: Store;
  queryClient: QueryClient;
  preferences: Preferences;
}

export type LaunchProblem = "elsewhere" | "newer" | "failed";
export type Launch = { state: "opening" } | { state: LaunchProblem } | ({ state: "open" } & OpenedApp);

async function openApp(onWaiting: () => void): Promise<OpenedApp> {
  const [connection, preferences] = await Promise.all([
    asSoleInstance(openConnection, onWaiting),
    readPreferences(),
  ]);
  const store = await openStore(connection, { clock: systemClock, newId: () => randomUUID() });
  const queryClient = new QueryClient({
    defaultOptions: {
      // Left to itself, the library pauses every query while it believes that it is offline.
      queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: "always" },
    },
  });
  store.subscribe(() => queryClient.invalidateQueries({ queryKey: [LOCAL] }));
  await Promise.all([
    queryClient.fetchQuery(garageQuery(store)),
    queryClient.fetchQuery(impactSettingsQuery(store)),
  ]);
  return { store, queryClient, preferences };
}

/** Opens the device's data and reads what the first screen shows. */
export function useLaunch(): Launch {
  const [launch, setLaunch] = useState<Launch>({ state: "opening" });
  useEffect(() => {
    openApp(() => setLaunch({ state: "elsewhere" })).then(
      (opened) => setLaunch({ state: "open", ...opened }),
      (error: unknown) => setLaunch({ state: error instanceof NewerDatabaseError ? "newer" : "failed" }),
    );
  }, []);
  return launch;
}
