import { serviceRequestSchema } from "@ebike/core/schemas/serviceRequest";
import { eq, sql } from "drizzle-orm";
import type { Api, AppContext } from "../domain";
import { clientAddress } from "../rateLimit/clientAddress";
import { rateLimiter, type RateRule } from "../rateLimit/limiter";
import { serviceRequests } from "./tables";

// The app gives a request up after any 4xx, and keeps it queued after a 503.
export const REQUEST_RULE: RateRule = {
  name: "service-request",
  max: 30,
  windowMs: 10 * 60_000,
  status: 503,
};

const receiptSchema = serviceRequestSchema.pick({ id: true });

export function addRequestRoutes(api: Api, context: AppContext): void {
  const { db, clock } = context;
  const newRequests = rateLimiter(context, REQUEST_RULE);
  const findReceipt = db
    .select({ id: serviceRequests.id })
    .from(serviceRequests)
    .where(eq(serviceRequests.id, sql.placeholder("id")))
    .prepare("find_request_receipt");

  api.post(
    "/service-requests",
    {
      schema: {
        summary: "Ask for a service. Sending the same id again changes nothing.",
        body: serviceRequestSchema,
        response: { 200: receiptSchema.describe("Already stored"), 201: receiptSchema.describe("Stored") },
      },
    },
    async (request, reply) => {
      const { bike, ...fields } = request.body;
      const [receipt] = await findReceipt.execute({ id: fields.id });
      if (receipt) return receipt;
      await newRequests.take(clientAddress(request));
      await db
        .insert(serviceRequests)
        .values({ ...fields, ...bike, userId: request.userId, receivedAt: new Date(clock()) })
        .onConflictDoNothing();
      return reply.code(201).send({ id: fields.id });
    },
  );
}
