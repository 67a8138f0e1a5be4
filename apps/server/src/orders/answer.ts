import { orderSchema, type Order } from "@ebike/core/schemas/order";
import { rateLimiter, type RateRule } from "../rateLimit/limiter";
import { settle, type Till, type Wish } from "./settlement";
import type { StoredOrder } from "./tables";

// Each look at a pending order is a call to the processor. The app looks 20 times a minute.
export const PENDING_LOOK_RULE: RateRule = { name: "pending-order", max: 120, windowMs: 60_000 };

export type AnswerWith = (order: StoredOrder, wish?: Wish) => Promise<Order>;

/** Without the columns that are the server's own. */
export function asOrder(order: StoredOrder): Order {
  return orderSchema.parse({ ...order, createdAt: order.createdAt.getTime() });
}

/** Every route that gives one order settles it first. */
export function settledAnswers(till: Till): AnswerWith {
  const looks = rateLimiter(till, PENDING_LOOK_RULE);
  return async (order, wish) => {
    if (order.state === "pending") await looks.take(order.id);
    return asOrder(await settle(till, order, wish));
  };
}
