import { attemptKeySchema } from "@ebike/core/schemas/checkout";
import { orderSchema } from "@ebike/core/schemas/order";
import { ORDER_TOKEN_HEADER } from "@ebike/core/shop/orders";
import { eq } from "drizzle-orm";
import { z } from "zod";
import { NEEDS_TOKEN, refuseGuests, signedInUserId } from "../accounts/signedIn";
import type { Database } from "../database/database";
import type { Api } from "../domain";
import { ApiError } from "../http/apiError";
import { ordersOfAccount } from "./accountOrders";
import type { AnswerWith } from "./answer";
import { hashOfKey } from "./attempts";
import { orders, type StoredOrder } from "./tables";

const ORDERS_LISTED = 500;

const oneOrder = {
  params: orderSchema.pick({ id: true }),
  headers: z.looseObject({ [ORDER_TOKEN_HEADER]: attemptKeySchema.optional() }),
  security: [...NEEDS_TOKEN, {}] as Record<string, string[]>[],
  response: { 200: orderSchema },
};

interface Claim {
  params: z.infer<typeof oneOrder.params>;
  headers: z.infer<typeof oneOrder.headers>;
  userId: string | null;
}

/** Someone else's order is refused just as one that does not exist is. */
async function requireOwnOrder(db: Database, { params, headers, userId }: Claim): Promise<StoredOrder> {
  const token = headers[ORDER_TOKEN_HEADER];
  const [order] = await db.select().from(orders).where(eq(orders.id, params.id));
  const holdsToken = token !== undefined && order?.keyHash === hashOfKey(token);
  if (order && (holdsToken || (userId !== null && order.userId === userId))) return order;
  throw new ApiError(404, "unknownOrder", "You have no such order");
}

export function addOrderRoutes(api: Api, db: Database, answerWith: AnswerWith): void {
  api.get(
    "/orders",
    {
      onRequest: refuseGuests(db),
      schema: {
        summary: `The account's newest ${ORDERS_LISTED} orders`,
        security: NEEDS_TOKEN,
        response: { 200: z.array(orderSchema) },
      },
    },
    (request) => ordersOfAccount(db, signedInUserId(request), ORDERS_LISTED),
  );

  api.get(
    "/orders/:id",
    { schema: { summary: "One order, for its account or for the holder of its token", ...oneOrder } },
    async (request) => answerWith(await requireOwnOrder(db, request)),
  );

  api.post(
    "/orders/:id/cancel",
    { schema: { summary: "Cancel a pending order. Any other is left as it is.", ...oneOrder } },
    async (request) => answerWith(await requireOwnOrder(db, request), "cancel"),
  );
}
