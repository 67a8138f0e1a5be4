import { z } from "zod";
import { EARLIEST_DAY, INTERVAL_DAYS, INTERVAL_KM, type Bounds } from "../limits";
import { normaliseSerial, SERIAL_PATTERN } from "../serial";
import { SERVICE_KINDS, type Interval } from "../service/schedule";

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const STORABLE_TEXT = /^[^\0\ud800-\udfff]*$/u;

export function text(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength).regex(STORABLE_TEXT);
}

export function requiredText(maxLength: number): z.ZodString {
  return text(maxLength).min(1);
}

export function numberWithin({ min, max }: Bounds): z.ZodNumber {
  return z.number().min(min).max(max);
}

export const idSchema = z.uuid().toLowerCase();
export const daySchema = z.iso
  .date()
  .refine((day) => day >= EARLIEST_DAY, `Too early: before ${EARLIEST_DAY}`);

/** Milliseconds since 1970. */
export const instantSchema = z.int().min(0).max(8.64e15);

export const serialSchema = z.string().max(200).overwrite(normaliseSerial).regex(SERIAL_PATTERN);

export const scheduleEntryShape = {
  kind: z.enum(SERVICE_KINDS),
  intervalKm: numberWithin(INTERVAL_KM).int().nullable(),
  intervalDays: numberWithin(INTERVAL_DAYS).int().nullable(),
};

export function hasAnInterval({ intervalKm, intervalDays }: Interval): boolean {
  return intervalKm !== null || intervalDays !== null;
}

export const NEEDS_AN_INTERVAL = "Needs intervalKm, intervalDays or both";
