import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { onTestFinished } from "vitest";
import { readSettings } from "../../src/settings";
import { createPostgresDatabase, queryPostgres } from "./freshDatabase";
import { scratchDataDir } from "./scratchFolder";

/** A database as an operator has one: the settings that name it, and a way in that passes by the server. */
export async function operatorsDatabase() {
  if (process.env.TEST_DATABASE_URL) {
    const { url, drop } = await createPostgresDatabase(process.env.TEST_DATABASE_URL);
    onTestFinished(async () => void (await drop()));
    return { settings: readSettings({ DATABASE_URL: url }), run: (text: string) => queryPostgres(url, text) };
  }
  const DATA_DIR = await scratchDataDir();
  async function run(text: string) {
    const client = await PGlite.create(join(DATA_DIR, "demo/database"));
    return (await client.exec(text).finally(() => client.close())).at(-1)?.rows;
  }
  return { settings: readSettings({ DATA_DIR }), run };
}
