import { createHash, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { readMigrationFiles } from "drizzle-orm/migrator";
import pg from "pg";
import manifest from "../../package.json" with { type: "json" };
import type { OpenDatabase } from "../../src/database/database";
import { migrateEmbedded } from "../../src/database/embedded";
import { openPostgres } from "../../src/database/postgres";
import { MIGRATIONS } from "../../src/database/version";

/** Creating a PGlite database takes seconds, so one is migrated for each schema and kept for copying. */
async function migratedTemplate(): Promise<Blob> {
  const schema = JSON.stringify([
    readMigrationFiles(MIGRATIONS),
    manifest.dependencies["@electric-sql/pglite"],
  ]);
  const name = createHash("sha256").update(schema).digest("hex").slice(0, 16);
  const file = join(import.meta.dirname, "../../../../node_modules/.cache/ebike-tracker", `${name}.tar`);
  if (!existsSync(file)) {
    const client = await PGlite.create();
    const { close } = await migrateEmbedded(client);
    await client.exec("checkpoint");
    const dump = await client.dumpDataDir("none");
    await close();
    const draft = `${file}.${randomUUID()}`;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(draft, Buffer.from(await dump.arrayBuffer()));
    await rename(draft, file);
  }
  return new Blob([await readFile(file)]);
}

/** A migrated, empty PGlite: in memory, or in the given folder. */
export async function freshEmbedded(dataDir?: string): Promise<OpenDatabase> {
  return migrateEmbedded(await PGlite.create({ dataDir, loadDataDir: await migratedTemplate() }));
}

/** Runs SQL on a connection of its own. */
export async function queryPostgres(
  url: string,
  text: string,
  values?: unknown[],
): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query<pg.QueryResultRow>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** A new database without tables, on the PostgreSQL that `adminUrl` names. */
export async function createPostgresDatabase(
  adminUrl: string,
): Promise<{ url: string; drop: () => Promise<unknown> }> {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await queryPostgres(adminUrl, `create database ${name}`);
  const url = Object.assign(new URL(adminUrl), { pathname: name }).href;
  return { url, drop: () => queryPostgres(adminUrl, `drop database ${name} with (force)`) };
}

/** Migrated and empty: on the PostgreSQL in TEST_DATABASE_URL when that is set, or else on PGlite. */
export async function freshDatabase(): Promise<OpenDatabase> {
  if (!process.env.TEST_DATABASE_URL) return freshEmbedded();
  const { url, drop } = await createPostgresDatabase(process.env.TEST_DATABASE_URL);
  const { db, close } = await openPostgres(url);
  return {
    db,
    async close() {
      await close();
      await drop();
    },
  };
}
