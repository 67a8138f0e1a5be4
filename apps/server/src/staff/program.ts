import { Command, CommanderError } from "commander";
import manifest from "../../package.json" with { type: "json" };
import { rootCause } from "../database/failures";
import { DOMAINS } from "../domains";
import type { Desk } from "./desk";

function allowDemoOption(command: Command): void {
  if (command.commands.length > 0) command.commands.forEach(allowDemoOption);
  else command.option("--demo", "work on the demo's data");
}

/** The command line without `serve`. It never ends the process, which may be a running server's. */
export function staffProgram(desk: Desk): Command {
  const program = new Command("ebike-tracker")
    .description("The server and the staff commands of E Bike Service Tracker")
    .version(manifest.version)
    .configureOutput({ writeOut: desk.print, writeErr: desk.remark })
    .showHelpAfterError()
    .exitOverride();
  for (const domain of DOMAINS) domain.commands?.(program, desk);
  program.commands.forEach(allowDemoOption);
  return program;
}

/** Says why a command failed, and gives its exit code. */
export function explainFailure(error: unknown, { remark }: Pick<Desk, "remark">): number {
  // Commander has printed its own.
  if (error instanceof CommanderError) return error.exitCode;
  remark(`error: ${rootCause(error).message}\n`);
  return 1;
}
