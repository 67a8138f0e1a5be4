import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { MIGRATIONS_FOLDER } from "../locations";
import { OperatorError } from "../operatorError";
import type { Database } from "./database";

export const MIGRATIONS = { migrationsFolder: MIGRATIONS_FOLDER };

export const NEWER_DATABASE =
  "This database was written by a newer version of ebike-tracker, and has been left untouched. " +
  "Install that version, or name another DATA_DIR or DATABASE_URL.";

async function appliedMigrations(db: Database): Promise<number[]> {
  const journal = await db.execute(
    sql`select 1 where to_regclass('drizzle.__drizzle_migrations') is not null`,
  );
  if (journal.rows.length === 0) return [];
  const { rows } = await db.execute(sql`select created_at from drizzle.__drizzle_migrations`);
  return rows.map((row) => Number(row.created_at));
}

/** Only reads, so that a refused database is left as it was. */
export async function refuseNewerDatabase(db: Database): Promise<void> {
  const known = new Set(readMigrationFiles(MIGRATIONS).map(({ folderMillis }) => folderMillis));
  if ((await appliedMigrations(db)).every((migration) => known.has(migration))) return;
  throw new OperatorError(NEWER_DATABASE);
}
