import { exportFileSchema } from "@ebike/core/schemas/exportFile";
import { eq } from "drizzle-orm";
import { z } from "zod";
import type { Api, AppContext } from "../domain";
import { cancelPendingOrders, releaseOrders } from "../orders/accountOrders";
import { openTill } from "../orders/settlement";
import { rateLimiter, type RateRule } from "../rateLimit/limiter";
import { sendJsonText } from "../sync/storedJson";
import { exportAccount } from "./exportAccount";
import { NEEDS_TOKEN, refuseGuests, signedInUserId } from "./signedIn";
import { users } from "./tables";

export const EXPORT_RULE: RateRule = { name: "export", max: 30, windowMs: 15 * 60_000 };

export function addDataRoutes(api: Api, context: AppContext): void {
  const { db, clock } = context;
  const onRequest = refuseGuests(db);
  const exportsMade = rateLimiter(context, EXPORT_RULE);

  api.get(
    "/export",
    {
      onRequest,
      schema: {
        summary: "Everything held about the account, in the format that the app restores",
        security: NEEDS_TOKEN,
        response: { 200: exportFileSchema },
      },
    },
    async (request, reply) => {
      const userId = signedInUserId(request);
      await exportsMade.take(userId);
      return sendJsonText(reply, await exportAccount(db, userId, clock()));
    },
  );

  api.delete(
    "/account",
    {
      onRequest,
      schema: {
        summary: "Delete the account with its records, service requests and tokens",
        security: NEEDS_TOKEN,
        response: { 204: z.null().describe("Deleted") },
      },
    },
    async (request, reply) => {
      const userId = signedInUserId(request);
      await cancelPendingOrders(await openTill(context, request.log), userId);
      await db.transaction(async (tx) => {
        await releaseOrders(tx, userId);
        // The foreign keys take or unlink everything else.
        await tx.delete(users).where(eq(users.id, userId));
      });
      return reply.code(204).send(null);
    },
  );
}
