import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { describe, expect, it, onTestFinished } from "vitest";
import { openDatabase } from "../src/database/open";
import { tidyEmbedded } from "../src/database/upkeep";
import { freshEmbedded } from "./support/freshDatabase";
import { operatorsDatabase } from "./support/operatorsDatabase";

describe("a database from a newer version", () => {
  it("is refused and left untouched", async () => {
    const { settings, run } = await operatorsDatabase();
    await (await openDatabase(settings, "demo")).close();
    await run(`
      insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9000000000000);
      delete from database_purpose;
      alter table models rename to bike_models`);
    const everything = `
      select table_name, query_to_xml(format('select xmin, * from %I.%I', table_schema, table_name), true, false, '')::text
      from information_schema.tables where table_schema in ('public', 'drizzle') order by 1`;
    const before = await run(everything);

    await expect(openDatabase(settings, "demo")).rejects.toThrow("newer version");
    expect(await run(everything)).toEqual(before);
    expect(JSON.stringify(before)).toContain("DEMO-0001");
  });
});

describe.skipIf(process.env.TEST_DATABASE_URL)("the embedded database", () => {
  it("is refused in the file format of a later PostgreSQL", async () => {
    const { settings } = await operatorsDatabase();
    await writeFile(join(settings.DATA_DIR, "demo/database/PG_VERSION"), "99\n");
    await expect(openDatabase(settings, "demo")).rejects.toThrow("newer version");
  });

  it("gives back the space of deleted rows when tidied", async () => {
    const { db, close } = await freshEmbedded();
    onTestFinished(close);
    const bytes = async () =>
      (await db.execute(sql`select pg_relation_size('rate_windows') as bytes`)).rows[0]?.bytes;
    await db.execute(sql`insert into rate_windows select n, 1, 0 from generate_series(1, 5000) n`);
    await db.execute(sql`delete from rate_windows`);
    expect(await bytes()).toBeGreaterThan(0);
    await tidyEmbedded(db);
    expect(await bytes()).toBe(0);
  });
});
