import { execFile } from "node:child_process";
import { once } from "node:events";
import { appendFile, chown, mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { createPostgresDatabase } from "./freshDatabase";

const run = promisify(execFile);

export interface PostgresCluster {
  /** Its maintenance database; fit for TEST_DATABASE_URL. */
  url: string;
  /** Makes an empty database and gives its URL. */
  createDatabase: () => Promise<string>;
  start: () => Promise<void>;
  /** "immediate" is a crash: the next start has to recover. */
  stop: (mode?: "fast" | "immediate") => Promise<void>;
  /** Stops it and removes its files. */
  destroy: () => Promise<void>;
}

async function outputOf(command: string, ...args: string[]): Promise<string> {
  return (await run(command, args)).stdout.trim();
}

/** PostgreSQL refuses to run as root. */
async function unprivilegedUser(): Promise<{ uid: number; gid: number } | null> {
  if (process.getuid?.() !== 0) return null;
  return {
    uid: Number(await outputOf("id", "-u", "postgres")),
    gid: Number(await outputOf("id", "-g", "postgres")),
  };
}

async function freePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** A throwaway PostgreSQL on a loopback port, from the binaries in PG_BINDIR or `pg_config --bindir`. */
export async function startPostgresCluster(): Promise<PostgresCluster> {
  const binaries = process.env.PG_BINDIR || (await outputOf("pg_config", "--bindir"));
  const folder = await mkdtemp(join(tmpdir(), "ebike-postgres-"));
  const user = await unprivilegedUser();
  if (user) await chown(folder, user.uid, user.gid);
  const tool = (name: string, ...args: string[]) =>
    run(join(binaries, name), ["-D", folder, ...args], { ...user, cwd: folder });

  await tool("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync");
  const port = await freePort();
  await appendFile(
    join(folder, "postgresql.conf"),
    `port = ${port}\nlisten_addresses = '127.0.0.1'\nunix_socket_directories = ''\n`,
  );

  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  let running = false;
  const cluster: PostgresCluster = {
    url,
    createDatabase: async () => (await createPostgresDatabase(url)).url,
    async start() {
      await tool("pg_ctl", "start", "--wait", "--log", join(folder, "server.log"));
      running = true;
    },
    async stop(mode = "fast") {
      await tool("pg_ctl", "stop", "--wait", "--mode", mode);
      running = false;
    },
    async destroy() {
      if (running) await cluster.stop("immediate");
      await rm(folder, { recursive: true, force: true });
    },
  };
  await cluster.start();
  return cluster;
}
