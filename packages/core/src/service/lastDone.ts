import type { OdometerPoint } from "../odometer/point";
import type { Bike } from "../schemas/records";

/** What an item with no record counts from: the day added, a stated last service, or new. */
export const BASELINES = ["added", "serviced", "never"] as const;
export type Baseline = (typeof BASELINES)[number];

export interface LastDone extends OdometerPoint {
  source: Baseline | "record";
}

export type BikeHistory = Pick<
  Bike,
  "baseline" | "servicedOn" | "servicedKm" | "purchaseDate" | "addedOn" | "startKm"
>;

function baselineOf(bike: BikeHistory): LastDone {
  if (bike.baseline === "never") return { source: "never", date: bike.purchaseDate, km: 0 };
  if (bike.baseline === "serviced" && bike.servicedOn !== null && bike.servicedKm !== null) {
    return { source: "serviced", date: bike.servicedOn, km: bike.servicedKm };
  }
  return { source: "added", date: bike.addedOn, km: bike.startKm };
}

/** Any record beats a guess, but an older one does not rewind a service that the rider stated. */
export function lastDoneOf(bike: BikeHistory, newestRecord: OdometerPoint | null): LastDone {
  const baseline = baselineOf(bike);
  if (newestRecord === null) return baseline;
  if (baseline.source === "serviced" && newestRecord.date < baseline.date) return baseline;
  return { source: "record", ...newestRecord };
}
