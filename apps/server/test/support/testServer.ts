import type { FastifyInstance } from "fastify";
import { buildApp } from "../../src/app";
import type { Clock } from "../../src/clock";
import type { Database } from "../../src/database/database";
import { dedicate } from "../../src/demo/purpose";
import { readSettings } from "../../src/settings";
import { freshDatabase } from "./freshDatabase";

export interface TestServerOptions {
  /** With the demo's data and switches. True unless given. */
  demo?: boolean;
  clock?: Clock;
  /** Settings, spelt as in the environment. */
  env?: Record<string, string>;
  /** Another test server's database, to act as its second process. */
  db?: Database;
  webFolder?: string;
}

export interface TestServer {
  /** Call routes with `app.inject`. */
  app: FastifyInstance;
  db: Database;
  /** Every line logged so far. */
  logs: string[];
  /** Listens on a free loopback port and gives its URL. */
  listen: () => Promise<string>;
  close: () => Promise<void>;
}

/** The real app on a fresh database. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { demo = true, clock = () => Date.now(), env = {}, webFolder = "" } = options;
  const { db, close } = options.db ? { db: options.db, close: undefined } : await freshDatabase();
  await dedicate(db, demo ? "demo" : "live", clock);
  const logs: string[] = [];
  const log = { write: (line: string) => void logs.push(line) };
  const app = await buildApp({ db, clock, demo, settings: readSettings(env), webFolder, log });
  return {
    app,
    db,
    logs,
    listen: () => app.listen({ port: 0, host: "127.0.0.1" }),
    async close() {
      await app.close();
      await close?.();
    },
  };
}
