export const SERVICE_KINDS = ["basic", "seasonal", "brakePads", "drivetrain", "tires"] as const;
export type ServiceKind = (typeof SERVICE_KINDS)[number];

/** What a rider can ask a dealer for: the tracked items, and a look at the battery. */
export const REQUEST_KINDS = [...SERVICE_KINDS, "batteryCheck"] as const;
export type RequestKind = (typeof REQUEST_KINDS)[number];

export interface Interval {
  intervalKm: number | null;
  intervalDays: number | null;
}

export interface ScheduleEntry extends Interval {
  kind: ServiceKind;
}

export const GENERIC_INTERVALS: Record<ServiceKind, Interval> = {
  basic: { intervalKm: 1_000, intervalDays: 180 },
  seasonal: { intervalKm: null, intervalDays: 365 },
  brakePads: { intervalKm: 1_500, intervalDays: null },
  drivetrain: { intervalKm: 3_000, intervalDays: 365 },
  tires: { intervalKm: 4_000, intervalDays: 730 },
};

/** All five kinds: the model's values where it has them, the generic ones elsewhere. */
export function fullSchedule(modelSchedule: readonly ScheduleEntry[] = []): ScheduleEntry[] {
  return SERVICE_KINDS.map(
    (kind) => modelSchedule.find((entry) => entry.kind === kind) ?? { kind, ...GENERIC_INTERVALS[kind] },
  );
}

export function isSameInterval(a: Interval, b: Interval): boolean {
  return a.intervalKm === b.intervalKm && a.intervalDays === b.intervalDays;
}
