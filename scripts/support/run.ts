import { execa } from "execa";

/** Runs a program, the workspace's own first, in this terminal. It ends when this process does. */
export const run = execa({ preferLocal: true, stdio: "inherit" });

/** What followed `--` in `npm run <command> -- …`. */
export const commandArguments = process.argv.slice(2);
