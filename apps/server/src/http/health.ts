import { sql } from "drizzle-orm";
import { z } from "zod";
import type { Database } from "../database/database";
import type { Api } from "../domain";

export function addHealthRoute(app: Api, db: Database): void {
  const schema = {
    summary: "Whether the server and its database are ready",
    response: { 200: z.object({ status: z.literal("ok") }) },
  };
  app.get("/health", { schema }, async () => {
    await db.execute(sql`select 1`);
    return { status: "ok" as const };
  });
}
