import { toDay, type Day } from "@ebike/core/day";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { Connection, SqlValue } from "./connection";
import { migrateFrom, readVersion } from "./migrate";
import MIGRATIONS from "./migrations/scripts.json" with { type: "json" };

export type Db = SqliteRemoteDatabase;

export interface Surroundings {
  clock: () => number;
  newId: () => string;
}

/** One transaction, and the moment at which it happens. */
export interface Tx {
  db: Db;
  /** For bulk writes, where building the query would cost more than running it. */
  connection: Connection;
  now: number;
  today: Day;
  newId: () => string;
}

export interface Store {
  read<T>(work: (db: Db) => Promise<T>): Promise<T>;
  /** One transaction. Resolves once it is committed and what subscribers returned has settled. */
  write<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  /** One transaction for bookkeeping that no screen shows; subscribers are not told. */
  writeQuietly<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  subscribe(onWrite: () => unknown): () => void;
}

async function inTransaction<T>(connection: Connection, work: () => Promise<T>): Promise<T> {
  await connection.exec("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await connection.exec("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and the first error is the one to report.
    await connection.exec("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

export async function openStore(connection: Connection, { clock, newId }: Surroundings): Promise<Store> {
  const version = await readVersion(connection);
  // Random ids scatter a restore or a first sync over the index. Fewer, cached pages mean fewer writes.
  await connection.exec("PRAGMA page_size = 16384; PRAGMA cache_size = -32000");
  await connection.exec("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON");
  if (version < MIGRATIONS.length) await inTransaction(connection, () => migrateFrom(version, connection));

  const db = drizzle(async (sql, params: SqlValue[], method) => {
    const rows = await connection.query(sql, params);
    return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
  });
  const subscribers = new Set<() => unknown>();

  // One connection behind one queue, so that no query lands inside someone else's transaction.
  let queue: Promise<unknown> = Promise.resolve();
  function inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = queue.then(work);
    queue = result.catch(() => undefined);
    return result;
  }

  function writeQuietly<T>(work: (tx: Tx) => Promise<T>): Promise<T> {
    return inTurn(() => {
      const now = clock();
      return inTransaction(connection, () => work({ db, connection, now, today: toDay(now), newId }));
    });
  }

  return {
    read: (work) => inTurn(() => work(db)),
    writeQuietly,
    async write<T>(work: (tx: Tx) => Promise<T>): Promise<T> {
      const result = await writeQuietly(work);
      await Promise.allSettled([...subscribers].map(async (onWrite) => onWrite()));
      return result;
    },
    subscribe(onWrite): () => void {
      subscribers.add(onWrite);
      return () => void subscribers.delete(onWrite);
    },
  };
}
