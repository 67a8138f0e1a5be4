import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { execa } from "execa";
import { CLI } from "./cli";

export interface ServerOptions {
  /** Demo mode is the default. */
  demo?: boolean;
  /** Settings such as DATABASE_URL. */
  env?: Record<string, string>;
  /** Another copy of the command, such as an installed one. */
  cli?: string;
}

export interface RunningServer {
  url: string;
  pid: number;
  stop: () => Promise<void>;
}

/** Starts the built server on a free loopback port, with a data folder that is removed when it stops. */
export async function startServer({
  demo = true,
  env,
  cli = CLI,
}: ServerOptions = {}): Promise<RunningServer> {
  const dataFolder = await mkdtemp(join(tmpdir(), "ebike-server-"));
  const server = execa(process.execPath, [cli, "serve", ...(demo ? ["--demo"] : [])], {
    // A DATABASE_URL in the developer's shell must never receive test data.
    env: {
      HOST: "127.0.0.1",
      PORT: "0",
      DATA_DIR: dataFolder,
      DATABASE_URL: undefined,
      PAYMENT_MODULE: undefined,
      ...env,
    },
    stderr: "inherit",
    buffer: false,
    reject: false,
  });

  async function stop(): Promise<void> {
    server.kill();
    await server;
    await rm(dataFolder, { recursive: true, force: true });
  }

  for await (const line of createInterface(server.stdout)) {
    const url = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
    if (url && server.pid) return { url, pid: server.pid, stop };
  }
  await stop();
  throw new Error("The server ended before it was ready.");
}
