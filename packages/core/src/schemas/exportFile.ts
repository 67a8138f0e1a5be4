import { z } from "zod";
import { recordSetSchema } from "./sync";

export const EXPORT_FORMAT = "ebike-tracker-export";
export const EXPORT_VERSION = 1;

const headerSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.literal(EXPORT_VERSION),
  exportedAt: z.iso.datetime(),
});

/** The server adds what else it holds about the rider. Restoring reads the records only. */
export const exportFileSchema = z.looseObject({ ...headerSchema.shape, ...recordSetSchema.shape });

export function exportHeader(now: number): z.infer<typeof headerSchema> {
  return { format: EXPORT_FORMAT, version: EXPORT_VERSION, exportedAt: new Date(now).toISOString() };
}
