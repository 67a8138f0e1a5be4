import type { Day } from "@ebike/core/day";
import type { Database } from "../../database/database";
import type { DateOrder } from "./dateSpellings";

export interface ImportContext {
  today: Day;
  dateOrder?: DateOrder;
  /** Those in the database, and those in the files read so far. */
  modelIds: Set<string>;
  remark: (text: string) => void;
}

export interface CheckedFile {
  /** Each names its place in the file and its cause. One problem in any file stops the whole import. */
  problems: string[];
  count: number;
  save: (tx: Database) => Promise<void>;
}

/** One kind of file that `catalogue import` takes. */
export interface CatalogueSection {
  /** A plural noun, which is also the option: `--models <file>`. */
  name: string;
  description: string;
  /** `folder` is the file's own, where any files that it names are looked for. */
  check: (text: string, context: ImportContext, folder: string) => CheckedFile | Promise<CheckedFile>;
}
