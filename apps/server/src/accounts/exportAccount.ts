import { exportHeader } from "@ebike/core/schemas/exportFile";
import { eq } from "drizzle-orm";
import type { Database } from "../database/database";
import { ordersOfAccount } from "../orders/accountOrders";
import { serviceRequests } from "../requests/tables";
import { liveRecords } from "../sync/reading";
import { recordSetJson } from "../sync/storedJson";
import { requireUser } from "./access";

/** The export as JSON text, from one snapshot of the database. */
export function exportAccount(db: Database, userId: string, now: number): Promise<string> {
  return db.transaction(
    async (tx) => {
      const { email, createdAt } = await requireUser(tx, userId);
      const others = {
        ...exportHeader(now),
        account: { email, createdAt },
        serviceRequests: await tx
          .select()
          .from(serviceRequests)
          .where(eq(serviceRequests.userId, userId))
          .orderBy(serviceRequests.receivedAt),
        orders: await ordersOfAccount(tx, userId),
      };
      return recordSetJson(others, await liveRecords(tx, userId));
    },
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );
}
