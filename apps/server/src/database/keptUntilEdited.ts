import { sql, type Table } from "drizzle-orm";
import type { Database } from "./database";

/**
 * Keeps what `make` builds from a few small tables until a row of theirs changes, whoever changes it.
 * Every write gives a row a new `xmin`, so a sum over those is a cheap fingerprint.
 */
export function keptUntilEdited<Value>(
  db: Database,
  tables: Table[],
  make: () => Promise<Value>,
): () => Promise<Value> {
  const sums = tables.map((table) => sql`(select sum(hashtext(xmin::text)) from ${table})`);
  const query = sql`select array[${sql.join(sums, sql`, `)}]::text as fingerprint`;
  let kept: { fingerprint: unknown; value: Value } | undefined;
  return async () => {
    const fingerprint = (await db.execute(query)).rows[0]?.fingerprint;
    if (!kept || kept.fingerprint !== fingerprint) kept = { fingerprint, value: await make() };
    return kept.value;
  };
}
