export const UNITS = ["km", "mi"] as const;
export type Unit = (typeof UNITS)[number];

const KM_PER: Record<Unit, number> = { km: 1, mi: 1.609344 };

export function fromKm(km: number, unit: Unit): number {
  return km / KM_PER[unit];
}

/** `to − from`, to the metre, so that floating-point dust never decides a comparison. */
export function kmBetween(from: number, to: number): number {
  return (Math.round(to * 1000) - Math.round(from * 1000)) / 1000;
}

/** An odometer figure as screens show it: one decimal at most. */
export function shownDistance(km: number, unit: Unit): number {
  return Math.round(fromKm(km, unit) * 10) / 10;
}

/** An interval or a range as screens show it. */
export function shownWhole(km: number, unit: Unit): number {
  return Math.round(fromKm(km, unit));
}

/** Distance left or over as screens show it: whole from 10 up, and never 0 unless it is 0. */
export function shownRemainder(km: number, unit: Unit): number {
  if (km === 0) return 0;
  const size = Math.abs(km);
  return fromKm(size, unit) >= 10 ? shownWhole(size, unit) : Math.max(0.1, shownDistance(size, unit));
}

/**
 * Converts a typed figure. One that matches how any of `knownKm` is shown means that very value,
 * so rounding for display never causes a refusal.
 */
export function toKm(typed: number, unit: Unit, knownKm: readonly number[] = []): number {
  return knownKm.find((km) => shownDistance(km, unit) === typed) ?? typed * KM_PER[unit];
}
