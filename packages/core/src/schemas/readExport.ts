import { z } from "zod";
import { EXPORT_FILE_BIKES } from "../sync/limits";
import { bikeIdOf, emptyRecordSet } from "../sync/recordSets";
import { RECORD_TYPES } from "../sync/recordTypes";
import { EXPORT_FORMAT, EXPORT_VERSION } from "./exportFile";
import { recordSetSchema, type RecordSet, type SyncedRecord } from "./sync";

export type ExportProblem =
  | { problem: "foreign" | "cutOff" | "newer" | "tooLarge" }
  /** `place` is a path such as `readings[3].date`. */
  | { problem: "damaged"; place: string };

const anyVersionSchema = z.looseObject({ format: z.literal(EXPORT_FORMAT), version: z.unknown().optional() });

function damagedAt(...path: PropertyKey[]): ExportProblem {
  return { problem: "damaged", place: z.core.toDotPath(path) };
}

/** Checks one record at a time and stops at the first fault, so a large bad file is refused quickly. */
function readRecords(file: Record<string, unknown>): RecordSet | ExportProblem {
  const set = emptyRecordSet();
  const bikeIds = new Set<string | null>([null]);
  for (const type of RECORD_TYPES) {
    const list = file[type];
    if (!Array.isArray(list)) return damagedAt(type);
    if (type === "bikes" && list.length > EXPORT_FILE_BIKES) return { problem: "tooLarge" };
    for (const [index, given] of list.entries()) {
      const { data, error } = recordSetSchema.shape[type].element.safeParse(given);
      if (error) return damagedAt(type, index, ...(error.issues[0]?.path ?? []));
      if (!bikeIds.has(bikeIdOf(data))) return damagedAt(type, index, "bikeId");
      if (type === "bikes") bikeIds.add(data.id);
      (set[type] as SyncedRecord[]).push(data);
    }
  }
  return set;
}

export function readExport(text: string): RecordSet | ExportProblem {
  if (!text.includes(EXPORT_FORMAT)) return { problem: text.trim() === "" ? "cutOff" : "foreign" };
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { problem: "cutOff" };
  }
  const file = anyVersionSchema.safeParse(json).data;
  if (file === undefined) return { problem: "foreign" };
  if (file.version === EXPORT_VERSION) return readRecords(file);
  return typeof file.version === "number" && file.version > EXPORT_VERSION
    ? { problem: "newer" }
    : damagedAt("version");
}
