import { HeldByServer } from "./database/folderClaim";
import { readSettings } from "./settings";
import { handOver } from "./staff/handOver";
import { explainFailure, staffProgram } from "./staff/program";
import { TerminalDesk } from "./staff/terminalDesk";

const args = process.argv.slice(2);
const desk = new TerminalDesk();
const program = staffProgram(desk).hook("preAction", (_program, command) => {
  if (command.opts().demo) desk.purpose = "demo";
});

program
  .command("serve")
  .description("serve the API and the app's web build")
  .option("--demo", "use the demo's catalogue, switches and test cards")
  .addHelpText(
    "after",
    "\nSettings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL, TRUSTED_PROXY,\nPAYMENT_MODULE, PUBLIC_URL.",
  )
  .action(async () => (await import("./serve")).serve(readSettings(process.env), desk.purpose));

async function run(): Promise<number> {
  try {
    await program.parseAsync(args, { from: "user" });
    return 0;
  } catch (error) {
    if (!(error instanceof HeldByServer)) throw error;
    if (program.args[0] !== "serve") return await handOver(error.server, args, desk);
    error.server.destroy();
    throw error;
  } finally {
    await desk.close();
  }
}

// A reader such as `head` may close the pipe early.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code !== "EPIPE") throw error;
});
process.exitCode = await run().catch((error: unknown) => explainFailure(error, desk));
