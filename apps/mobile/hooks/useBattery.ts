import { estimateBattery, type BatteryEstimate } from "@ebike/core/battery/estimate";
import { warrantyOf, type Warranty } from "@ebike/core/battery/warranty";
import { useToday } from "@/context/today";
import type { TrackedBike } from "./useGarage";

export interface Battery {
  estimate: BatteryEstimate;
  warranty: Warranty | null;
}

export function useBattery({ bike, riding }: Pick<TrackedBike, "bike" | "riding">): Battery {
  const today = useToday();
  return {
    estimate: estimateBattery(bike, { km: riding.latest.km, date: today }),
    warranty: warrantyOf(bike, today),
  };
}
