import { daysBetween, plusDays, type Day } from "../day";
import type { OdometerPoint } from "../odometer/point";
import { kmBetween } from "../units";

export const PACE_WINDOW_DAYS = 90;
const SHORTEST_SPAN_DAYS = 7;
const FURTHEST_FORECAST_DAYS = 3_650;

/** Km per day between the first and last points of the window, or null if they are too close. */
export function paceBetween(first: OdometerPoint, last: OdometerPoint): number | null {
  const days = daysBetween(first.date, last.date);
  return days < SHORTEST_SPAN_DAYS ? null : kmBetween(first.km, last.km) / days;
}

/** When the odometer should reach `targetKm`; null if it has, or will not within ten years. */
export function forecastDate(latest: OdometerPoint, pace: number | null, targetKm: number): Day | null {
  const kmLeft = kmBetween(latest.km, targetKm);
  if (pace === null || pace <= 0 || kmLeft <= 0) return null;
  const days = Math.ceil(kmLeft / pace);
  return days > FURTHEST_FORECAST_DAYS ? null : plusDays(latest.date, days);
}
