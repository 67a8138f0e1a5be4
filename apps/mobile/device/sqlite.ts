import { openDatabaseAsync } from "expo-sqlite";
import type { Connection } from "@/storage/connection";

const DATABASE_NAME = "ebike-tracker.db";

export async function openConnection(): Promise<Connection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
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
