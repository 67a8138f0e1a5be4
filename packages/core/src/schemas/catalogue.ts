import { z } from "zod";
import { BATTERY_WH, LABEL_LENGTH, WARRANTY_MONTHS } from "../limits";
import { SERVICE_KINDS } from "../service/schedule";
import {
  daySchema,
  hasAnInterval,
  NEEDS_AN_INTERVAL,
  numberWithin,
  requiredText,
  scheduleEntryShape,
  serialSchema,
  text,
} from "./fields";

export const catalogueIdSchema = requiredText(64);

export const modelSchema = z.object({
  id: catalogueIdSchema,
  brand: text(LABEL_LENGTH),
  name: requiredText(LABEL_LENGTH),
  warrantyMonthsFrame: numberWithin(WARRANTY_MONTHS).int(),
  warrantyMonthsBattery: numberWithin(WARRANTY_MONTHS).int(),
  batteryWh: numberWithin(BATTERY_WH).int(),
  schedule: z
    .array(z.object(scheduleEntryShape).refine(hasAnInterval, NEEDS_AN_INTERVAL))
    .max(SERVICE_KINDS.length)
    .refine(
      (entries) => new Set(entries.map(({ kind }) => kind)).size === entries.length,
      "A kind is repeated",
    ),
  bookingUrl: text(2_000).nullable(),
  compatibleProductIds: z.array(catalogueIdSchema).max(1_000),
});
export type Model = z.infer<typeof modelSchema>;

export const registrationSchema = z.object({
  serial: serialSchema,
  modelId: catalogueIdSchema,
  saleDate: daySchema,
});
export type Registration = z.infer<typeof registrationSchema>;
