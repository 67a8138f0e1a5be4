import type { Connection } from "./connection";
import MIGRATIONS from "./migrations/scripts.json" with { type: "json" };

export class NewerDatabaseError extends Error {}

/** Reads only, so that a database from a newer version of the app is left as it was. */
export async function readVersion(connection: Connection): Promise<number> {
  const [row] = await connection.query("PRAGMA user_version", []);
  const version = Number(row?.[0]);
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Database version ${version} is too new`);
  return version;
}

/** Call inside a transaction: the version moves together with the tables, or not at all. */
export async function migrateFrom(version: number, connection: Connection): Promise<void> {
  for (const script of MIGRATIONS.slice(version)) await connection.exec(script);
  await connection.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
