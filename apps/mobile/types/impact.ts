import type { Impact } from "@ebike/core/impact/figures";
import type { FuelUnit } from "@ebike/core/impact/fuelUnits";
import type { Period } from "@ebike/core/impact/period";
import type { Timeline } from "@ebike/core/impact/timeline";
import type { ImpactSettings } from "@ebike/core/schemas/impactSettings";
import type { Unit } from "@ebike/core/units";

/** What impact figures are shown in. */
export interface Measures {
  unit: Unit;
  fuelUnit: FuelUnit;
  currency: string;
}

export type ImpactScope = "bike" | "all";

/** One period's impact, and all that it was worked out from. */
export interface ImpactReport {
  timeline: Timeline;
  period: Period;
  settings: ImpactSettings;
  measures: Measures;
  impact: Impact;
}
