import { createRequire } from "node:module";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { execa } from "execa";
import type { CommandResult } from "./staffCommand";

const TSX = pathToFileURL(createRequire(import.meta.url).resolve("tsx")).href;
const FROM_SOURCE = ["--import", TSX, join(import.meta.dirname, "../../src/cli.ts")];

/** A developer's own settings must not lead a test to real data. */
const NEUTRAL_ENV = {
  PORT: "0",
  HOST: "",
  DATA_DIR: "",
  DATABASE_URL: "",
  TRUSTED_PROXY: "",
  PAYMENT_MODULE: "",
};

type Env = Record<string, string>;

function spawnCli(args: string[], env: Env, cwd?: string) {
  return execa(process.execPath, [...FROM_SOURCE, ...args], {
    env: { ...NEUTRAL_ENV, ...env },
    cwd,
    reject: false,
    stripFinalNewline: false,
  });
}

/** Runs `ebike-tracker` to its end, in a process of its own. */
export async function runCli(args: string[], env: Env = {}, cwd?: string): Promise<CommandResult> {
  const { exitCode = -1, stdout, stderr } = await spawnCli(args, env, cwd);
  return { exitCode, stdout, stderr };
}

export interface StartingServer {
  /** Its URL, once it listens. */
  listening: Promise<string>;
  /** Sends the signal, waits for the end and gives the exit code. */
  stop: (signal?: "SIGTERM" | "SIGKILL") => Promise<number | undefined>;
}

export type ServerProcess = Pick<StartingServer, "stop"> & { url: string };

/** `ebike-tracker serve` on a free loopback port. Give it a DATA_DIR or a DATABASE_URL. */
export function spawnServer(env: Env, args = ["--demo"]): StartingServer {
  const child = spawnCli(["serve", ...args], env);
  return {
    listening: new Promise((resolve, reject) => {
      child.stdout.once("data", (line) => resolve(/http:\S+/.exec(String(line))![0]));
      void child.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)));
    }),
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      return (await child).exitCode;
    },
  };
}
