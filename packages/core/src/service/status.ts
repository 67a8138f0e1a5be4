import { daysBetween, plusDays, type Day } from "../day";
import type { OdometerPoint } from "../odometer/point";
import { kmBetween } from "../units";
import type { Interval } from "./schedule";

/** From best to worst. */
export const SERVICE_STATUSES = ["ok", "dueSoon", "due", "overdue"] as const;
export type ServiceStatus = (typeof SERVICE_STATUSES)[number];
export type AttentionStatus = Extract<ServiceStatus, "due" | "overdue">;

const DUE_SOON_DAYS = 14;

/** One of an item's two limits. `left` is in km or days, and negative once it is passed. */
export interface Limit {
  status: ServiceStatus;
  left: number;
  shareLeft: number;
}

export interface Assessment {
  status: ServiceStatus;
  distance: (Limit & { dueKm: number }) | null;
  time: (Limit & { dueDate: Day }) | null;
}

export function severity(status: ServiceStatus): number {
  return SERVICE_STATUSES.indexOf(status);
}

export function needsAttention(status: ServiceStatus): status is AttentionStatus {
  return status === "due" || status === "overdue";
}

function limitOf(left: number, interval: number, soonWithin: number): Limit {
  const status = left < 0 ? "overdue" : left === 0 ? "due" : left <= soonWithin ? "dueSoon" : "ok";
  return { status, left, shareLeft: left / interval };
}

function distanceLimit(intervalKm: number, lastKm: number, currentKm: number): Assessment["distance"] {
  const dueKm = lastKm + intervalKm;
  return { ...limitOf(kmBetween(currentKm, dueKm), intervalKm, intervalKm / 10), dueKm };
}

function timeLimit(intervalDays: number, lastDate: Day, today: Day): Assessment["time"] {
  const dueDate = plusDays(lastDate, intervalDays);
  return { ...limitOf(daysBetween(today, dueDate), intervalDays, DUE_SOON_DAYS), dueDate };
}

/** Whichever limit is worse gives the status. A null interval is ignored. */
export function assess(interval: Interval, lastDone: OdometerPoint, now: OdometerPoint): Assessment {
  const { intervalKm, intervalDays } = interval;
  const distance = intervalKm === null ? null : distanceLimit(intervalKm, lastDone.km, now.km);
  const time = intervalDays === null ? null : timeLimit(intervalDays, lastDone.date, now.date);
  const byDistance = distance?.status ?? "ok";
  const byTime = time?.status ?? "ok";
  return { status: severity(byDistance) > severity(byTime) ? byDistance : byTime, distance, time };
}

function lowestShareLeft({ distance, time }: Assessment): number {
  return Math.min(distance?.shareLeft ?? Infinity, time?.shareLeft ?? Infinity);
}

export function worstFirst(a: Assessment, b: Assessment): number {
  return severity(b.status) - severity(a.status) || lowestShareLeft(a) - lowestShareLeft(b);
}
