import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { OperatorError } from "../operatorError";
import { DRIZZLE_OPTIONS, type Database, type OpenDatabase } from "./database";
import { isDatabaseAway, rootCause } from "./failures";
import { MIGRATIONS, refuseNewerDatabase } from "./version";

const CONNECTIONS = 10;
const CONNECT_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 30_000;

// A lost connection fails the query that was using it, and the pool opens another when it needs one.
// Unheard, the same event would end the process.
function ignoreLostConnection(): void {}

async function migrateAlone(config: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(config).on("error", ignoreLostConnection);
  await client.connect().catch((error: unknown) => {
    const { message, code } = rootCause(error);
    throw new OperatorError(`Cannot connect to the PostgreSQL in DATABASE_URL: ${message || code}`);
  });
  try {
    const db = drizzle(client);
    // Held until the connection ends, so processes that start together take turns.
    await db.execute(sql`select pg_advisory_lock(hashtext('ebike-tracker migrations'))`);
    await refuseNewerDatabase(db);
    await migrate(db, MIGRATIONS);
  } finally {
    await client.end();
  }
}

/** Drizzle's own version never returns a connection on which BEGIN failed, so outages would drain the pool. */
function transactionsOn(pool: pg.Pool): Database["transaction"] {
  const sessions = new WeakMap<pg.PoolClient, Database>();
  return async (work, config) => {
    const client = await pool.connect();
    try {
      const session = sessions.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
      sessions.set(client, session);
      const result = await session.transaction(work, config);
      client.release();
      return result;
    } catch (error) {
      // After a timeout the transaction may still be open, and would swallow the connection's next writes.
      client.release(isDatabaseAway(error));
      throw error;
    }
  };
}

export async function openPostgres(connectionString: string): Promise<OpenDatabase> {
  const config = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  await migrateAlone(config);
  const pool = new pg.Pool({ ...config, max: CONNECTIONS, query_timeout: QUERY_TIMEOUT_MS });
  pool.on("error", ignoreLostConnection).on("connect", (client) => client.on("error", ignoreLostConnection));
  const db: Database = drizzle(pool, DRIZZLE_OPTIONS);
  db.transaction = transactionsOn(pool);
  return { db, close: () => pool.end() };
}
