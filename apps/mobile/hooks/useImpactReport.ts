import { impactOf } from "@ebike/core/impact/figures";
import { monthOf } from "@ebike/core/impact/month";
import { clampPeriod, periodKm, type Period } from "@ebike/core/impact/period";
import { timelineOf } from "@ebike/core/impact/timeline";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { usePreferences } from "@/context/preferences";
import { useStore } from "@/context/store";
import { useToday } from "@/context/today";
import { readMonthlyDistance } from "@/storage/monthlyDistance";
import type { ImpactReport, ImpactScope } from "@/types/impact";
import { useGarage, type TrackedBike } from "./useGarage";
import { useImpactSettings, useMeasures } from "./useImpactSettings";
import { LOCAL } from "./useLocalQuery";

export function useImpactReport(
  { bike }: TrackedBike,
  scope: ImpactScope,
  wanted: Period,
): { report: ImpactReport | undefined; query: UseQueryResult } {
  const store = useStore();
  const today = useToday();
  const garage = useGarage();
  const settings = useImpactSettings();
  const [{ units }] = usePreferences();
  const measures = useMeasures(scope === "all" ? units : bike.units);
  const bikeIds = scope === "all" ? garage.map((tracked) => tracked.bike.id) : [bike.id];
  const query = useQuery({
    queryKey: [LOCAL, "monthlyDistance", bikeIds],
    queryFn: () => store.read((db) => readMonthlyDistance(db, bikeIds)),
    gcTime: 0,
    // The page would otherwise collapse for a frame when the scope changes.
    placeholderData: keepPreviousData,
  });
  if (query.data === undefined) return { report: undefined, query };

  const timeline = timelineOf(query.data, monthOf(today));
  const period = clampPeriod(timeline, wanted);
  const impact = impactOf(periodKm(timeline, period), settings);
  return { report: { timeline, period, settings, measures, impact }, query };
}
