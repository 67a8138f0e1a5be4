import { readFile } from "node:fs/promises";
import { onTestFinished } from "vitest";
import { openDatabase } from "../../src/database/open";
import { operatorsDatabase } from "./operatorsDatabase";
import { startTestServer, type TestServer } from "./testServer";

export { default as VERSION_1_RIDER } from "../fixtures/database-v1-rider.json" with { type: "json" };

/** When the fixtures were made. Their tokens expire 90 days later. */
export const VERSION_1_TIME = Date.parse("2027-01-06T12:00:00Z");

/** Today's server, started on a database that version 1 left. It stops when the test ends. */
export async function startOnVersion1Database(): Promise<TestServer> {
  const { settings, run } = await operatorsDatabase();
  const dump = await readFile(new URL("../fixtures/database-v1.sql", import.meta.url), "utf8");
  await run(`drop schema if exists drizzle, public cascade; create schema public; ${dump}`);
  const { db, close } = await openDatabase(settings, "demo");
  onTestFinished(close);
  const server = await startTestServer({ db, clock: () => VERSION_1_TIME });
  onTestFinished(server.close);
  return server;
}
