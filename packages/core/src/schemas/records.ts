import { z } from "zod";
import {
  BATTERY_WH,
  BIKE_NAME_LENGTH,
  LABEL_LENGTH,
  NOTES_LENGTH,
  RANGE_PER_CHARGE_KM,
  READING_KM,
  SERVICE_COST,
  START_KM,
} from "../limits";
import { BASELINES } from "../service/lastDone";
import { UNITS } from "../units";
import { catalogueIdSchema, modelSchema } from "./catalogue";
import {
  daySchema,
  hasAnInterval,
  idSchema,
  instantSchema,
  NEEDS_AN_INTERVAL,
  numberWithin,
  requiredText,
  scheduleEntryShape,
  serialSchema,
  text,
} from "./fields";

const recordShape = { id: idSchema, updatedAt: instantSchema };

export const bikeSchema = z.object({
  ...recordShape,
  name: requiredText(BIKE_NAME_LENGTH),
  brand: text(LABEL_LENGTH),
  model: text(LABEL_LENGTH),
  purchaseDate: daySchema,
  addedOn: daySchema,
  startKm: numberWithin(START_KM),
  units: z.enum(UNITS),
  batteryWh: numberWithin(BATTERY_WH).int().nullable(),
  rangePerChargeKm: numberWithin(RANGE_PER_CHARGE_KM).int(),
  baseline: z.enum(BASELINES),
  servicedOn: daySchema.nullable(),
  servicedKm: numberWithin(START_KM).nullable(),
  isMakerBike: z.boolean(),
  serial: serialSchema.nullable(),
  modelId: catalogueIdSchema.nullable(),
  saleDate: daySchema.nullable(),
  warrantyEnd: daySchema.nullable(),
  makerModel: modelSchema.nullable(),
  createdAt: instantSchema,
});
export type Bike = z.infer<typeof bikeSchema>;

/** An entry in a bike's odometer log. */
export const readingSchema = z.object({
  ...recordShape,
  bikeId: idSchema,
  readingKm: numberWithin(READING_KM),
  date: daySchema,
  createdAt: instantSchema,
});
export type Reading = z.infer<typeof readingSchema>;

/** Status and last-done are derived, so they are neither stored nor synced. */
export const serviceItemSchema = z
  .object({ ...recordShape, bikeId: idSchema, ...scheduleEntryShape })
  .refine(hasAnInterval, NEEDS_AN_INTERVAL);
export type ServiceItem = z.infer<typeof serviceItemSchema>;

export const serviceRecordSchema = z.object({
  ...recordShape,
  bikeId: idSchema,
  serviceItemId: idSchema,
  doneDate: daySchema,
  doneKm: numberWithin(READING_KM),
  notes: text(NOTES_LENGTH),
  cost: numberWithin(SERVICE_COST).nullable(),
});
export type ServiceRecord = z.infer<typeof serviceRecordSchema>;
