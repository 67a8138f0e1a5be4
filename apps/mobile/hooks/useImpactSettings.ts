import { defaultImpactSettings } from "@ebike/core/impact/defaults";
import type { ImpactSettings } from "@ebike/core/schemas/impactSettings";
import type { UseQueryResult } from "@tanstack/react-query";
import { regionCurrency } from "@/device/locale";
import { readImpactSettings } from "@/storage/impactSettings";
import { useLocalQuery } from "./useLocalQuery";

export function useImpactSettings(): UseQueryResult<ImpactSettings> {
  return useLocalQuery(
    ["impactSettings"],
    async (db) => (await readImpactSettings(db)) ?? defaultImpactSettings(regionCurrency),
  );
}

/** The label on the rider's own amounts: savings and service costs. */
export function useCurrency(): string {
  return useImpactSettings().data?.currency ?? regionCurrency;
}
