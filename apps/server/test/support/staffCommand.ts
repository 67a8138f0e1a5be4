import type { Clock } from "../../src/clock";
import type { Database } from "../../src/database/database";
import type { Desk } from "../../src/staff/desk";
import { explainFailure, staffProgram } from "../../src/staff/program";

export interface CommandResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

/** Runs a staff command in this process, as a running server does. */
export async function runStaffCommand(
  db: Database,
  args: string[],
  { cwd = process.cwd(), clock = Date.now }: { cwd?: string; clock?: Clock } = {},
): Promise<CommandResult> {
  const result = { exitCode: 0, stdout: "", stderr: "" };
  const desk: Desk = {
    database: () => Promise.resolve(db),
    clock,
    cwd,
    print: (text) => void (result.stdout += text),
    remark: (text) => void (result.stderr += text),
  };
  try {
    await staffProgram(desk).parseAsync(args, { from: "user" });
  } catch (error) {
    result.exitCode = explainFailure(error, desk);
  }
  return result;
}
