import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";
import type { Connection } from "@/storage/connection";

const DATABASE_NAME = "ebike-tracker.db";

export async function openConnection(): Promise<Connection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  // A browser has no shared memory, and without it SQLite keeps a write-ahead log only under this lock.
  if (Platform.OS === "web") await database.execAsync("PRAGMA locking_mode = EXCLUSIVE");
  return {
    exec: (script) => database.execAsync(script),
    async query(sql, params): Promise<unknown[][]> {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
