import { Command } from "commander";
import { OperatorError } from "./operatorError";
import { serve } from "./serve";
import { readSettings } from "./settings";

const program = new Command("ebike-tracker");
program
  .command("serve")
  .description("serve the API and the app's web build")
  .option("--demo", "use the demo's data")
  .action(({ demo = false }: { demo?: boolean }) => serve(readSettings(process.env), demo));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
