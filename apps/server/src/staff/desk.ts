import type { Clock } from "../clock";
import type { Database } from "../database/database";

/**
 * All that a staff command may touch. It can be running inside the server that holds the embedded database,
 * so it never uses `process` or `console`, and it fails by throwing an `OperatorError`.
 */
export interface Desk {
  /** Opens at the first call and closes when the command ends. Call it before printing or writing anything. */
  database: () => Promise<Database>;
  clock: Clock;
  /** The folder in which the command was typed. Resolve every path against it. */
  cwd: string;
  /** Writes to standard output: the command's result. */
  print: (text: string) => void;
  /** Writes to standard error: progress and remarks. */
  remark: (text: string) => void;
}
