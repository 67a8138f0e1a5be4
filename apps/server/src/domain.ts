import type { IncomingMessage, Server, ServerResponse } from "node:http";
import type { Day } from "@ebike/core/day";
import type { Command } from "commander";
import type { FastifyBaseLogger, FastifyInstance } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { Clock } from "./clock";
import type { Database } from "./database/database";
import type { DemoSwitches } from "./demo/switches";
import type { Settings } from "./settings";
import type { Desk } from "./staff/desk";

declare module "fastify" {
  interface FastifyRequest {
    /** Null for a guest, and for a token that is unknown or has expired. */
    userId: string | null;
  }
}

export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface AppContext {
  db: Database;
  clock: Clock;
  settings: Settings;
  /** Null outside demo mode. The switches change in place, so read them for each request. */
  demo: DemoSwitches | null;
}

/** What one folder adds to the server. Its tables are in its `tables.ts`, where drizzle-kit finds them. */
export interface Domain {
  /** All domains share one Fastify scope, so a hook added here runs for every API route. */
  routes?: (api: Api, context: AppContext) => void | Promise<void>;
  commands?: (program: Command, desk: Desk) => void;
  /** Runs once, in the transaction that marks a new database as the demo's. */
  seedDemo?: (db: Database, today: Day) => Promise<void>;
}
