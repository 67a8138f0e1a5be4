import { defaultImpactSettings } from "@ebike/core/impact/defaults";
import type { ImpactSettings } from "@ebike/core/schemas/impactSettings";
import type { Unit } from "@ebike/core/units";
import { useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { usePreferences } from "@/context/preferences";
import { useStore } from "@/context/store";
import { regionCurrency } from "@/device/locale";
import { readImpactSettings, saveImpactSettings } from "@/storage/impactSettings";
import type { Store } from "@/storage/store";
import type { Measures } from "@/types/impact";
import { LOCAL } from "./useLocalQuery";

export const DEFAULT_IMPACT_SETTINGS: ImpactSettings = defaultImpactSettings(regionCurrency);

export function impactSettingsQuery(store: Store): UseQueryOptions<ImpactSettings | null> {
  return {
    queryKey: [LOCAL, "impactSettings"],
    queryFn: () => store.read(readImpactSettings),
    staleTime: Infinity,
    gcTime: Infinity,
  };
}

/** Launch reads these before the first screen, so Home's figures never change as it loads. */
export function useImpactSettings(): ImpactSettings {
  return useQuery(impactSettingsQuery(useStore())).data ?? DEFAULT_IMPACT_SETTINGS;
}

export function useSaveImpactSettings(): (settings: ImpactSettings) => Promise<void> {
  const store = useStore();
  return (settings) => store.write((tx) => saveImpactSettings(tx, settings));
}

/** The label on the rider's own amounts: savings and service costs. */
export function useCurrency(): string {
  return useImpactSettings().currency;
}

export function useMeasures(unit: Unit): Measures {
  const [{ fuelUnit }] = usePreferences();
  const currency = useCurrency();
  return { unit, fuelUnit: unit === "mi" ? fuelUnit : "litre", currency };
}
