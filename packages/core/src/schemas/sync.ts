import { z } from "zod";
import { serviceItemId } from "../service/itemId";
import { PUSH_RECORDS } from "../sync/limits";
import { RECORD_TYPES, type RecordType } from "../sync/recordTypes";
import { idSchema, instantSchema } from "./fields";
import { impactSettingsSchema } from "./impactSettings";
import { bikeSchema, readingSchema, serviceItemSchema, serviceRecordSchema } from "./records";

const stampSchema = z.object({ id: idSchema, updatedAt: instantSchema });
export type Stamp = z.infer<typeof stampSchema>;

export const recordSetSchema = z.object({
  bikes: z.array(bikeSchema),
  serviceItems: z.array(
    serviceItemSchema.refine(({ id, bikeId, kind }) => id === serviceItemId(bikeId, kind), {
      path: ["id"],
      error: "Expected the version 5 UUID of the kind, in the namespace of the bike's id",
      when: ({ issues }) => issues.length === 0,
    }),
  ),
  readings: z.array(readingSchema),
  serviceRecords: z.array(serviceRecordSchema),
  impactSettings: z.array(stampSchema.extend(impactSettingsSchema.shape)),
});
export type RecordSet = z.infer<typeof recordSetSchema>;
export type SyncedRecord<Type extends RecordType = RecordType> = RecordSet[Type][number];

const markerSchema = stampSchema.extend({ type: z.enum(RECORD_TYPES) });
/** What is left of a deleted record. A bike's marker stands for all of its records too. */
export type Marker = z.infer<typeof markerSchema>;

const changesSchema = recordSetSchema.extend({ deleted: z.array(markerSchema) });
export type Changes = z.infer<typeof changesSchema>;

const cursorSchema = z.int().min(0);

export interface Push {
  records: SyncedRecord[];
  deleted: Stamp[];
}

export function pushSchema(type: RecordType): z.ZodType<Push> {
  return z.strictObject({
    records: z.array(recordSetSchema.shape[type].element).max(PUSH_RECORDS).default([]),
    deleted: z.array(stampSchema).max(PUSH_RECORDS).default([]),
  });
}

/** Holds the server's version of each record that it did not keep exactly as sent. */
export const pushReplySchema = changesSchema.extend({ cursorBefore: cursorSchema, cursor: cursorSchema });

export const pullQuerySchema = z.object({ after: z.coerce.number().int().min(0).default(0) });

export const pageSchema = changesSchema.extend({ cursor: cursorSchema, hasMore: z.boolean() });
export type Page = z.infer<typeof pageSchema>;
