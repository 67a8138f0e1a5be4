// Replaces only the native half of expo-sqlite: its JavaScript and the app's SQL run as on a phone.
import { mkdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import Sqlite from "better-sqlite3";

const folder = join(tmpdir(), `ebike-phone-${process.pid}`);
const connections = [];

/** A closed app gets no more answers, not even errors. */
async function whileOpen(connection, work) {
  return connection.open ? work() : new Promise(() => {});
}

class NativeDatabase {
  constructor(path) {
    this.connection = new Sqlite(path);
    // SQLite's default, and so the phone's; better-sqlite3 turns them on.
    this.connection.pragma("foreign_keys = OFF");
    connections.push(this.connection);
  }
  async initAsync() {}
  execAsync(sql) {
    return whileOpen(this.connection, () => void this.connection.exec(sql));
  }
  prepareAsync(statement, sql) {
    return whileOpen(this.connection, () => (statement.prepared = this.connection.prepare(sql)));
  }
}

class NativeStatement {
  runAsync({ connection }, params) {
    return whileOpen(connection, () => {
      const values = Object.values(params);
      if (this.prepared.reader) {
        [this.firstRow = [], ...this.otherRows] = this.prepared.raw().all(...values);
        return { firstRowValues: this.firstRow };
      }
      this.otherRows = [];
      const { changes, lastInsertRowid } = this.prepared.run(...values);
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
    });
  }
  async getAllAsync() {
    return this.otherRows;
  }
  getColumnNamesAsync() {
    const { prepared } = this;
    return whileOpen(prepared.database, () =>
      prepared.reader ? prepared.columns().map(({ name }) => name) : [],
    );
  }
  async finalizeAsync() {}
}

export function closeDatabases() {
  for (const connection of connections.splice(0)) connection.close();
}

export function eraseDatabases() {
  closeDatabases();
  rmSync(folder, { recursive: true, force: true });
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: folder,
  ensureDatabasePathExistsAsync: async () => mkdirSync(folder, { recursive: true }),
};
