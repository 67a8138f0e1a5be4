import {
  attemptOutcomeSchema,
  checkoutRefusalSchema,
  checkoutSchema,
  demoCheckoutSchema,
  type Checkout,
} from "@ebike/core/schemas/checkout";
import { orderSchema, type CartLine } from "@ebike/core/schemas/order";
import { isSameTotal } from "@ebike/core/shop/cart";
import type { Api } from "../domain";
import { ApiError } from "../http/apiError";
import { clientAddress } from "../rateLimit/clientAddress";
import { rateLimiter, type RateRule } from "../rateLimit/limiter";
import type { AnswerWith } from "./answer";
import { orderOfAttempt, spendKey } from "./attempts";
import { placeOrder } from "./placeOrder";
import type { Till } from "./settlement";
import type { StoredOrder } from "./tables";

export const CHECKOUT_RULE: RateRule = { name: "checkout", max: 60, windowMs: 10 * 60_000 };
// Apart, so that a throttled checkout can still be closed.
const CLOSING_RULE: RateRule = { ...CHECKOUT_RULE, name: "close-attempt" };

function isSamePurchase(order: StoredOrder, checkout: Checkout): boolean {
  const contents = (lines: CartLine[]): string =>
    JSON.stringify(lines.map(({ productId, qty }) => [productId, qty]).sort());
  return isSameTotal(order, checkout) && contents(order.lines) === contents(checkout.lines);
}

export function addCheckoutRoutes(api: Api, till: Till, answerWith: AnswerWith): void {
  const { db, demo } = till;
  const newAttempts = rateLimiter(till, CHECKOUT_RULE);
  const closings = rateLimiter(till, CLOSING_RULE);

  api.post(
    "/checkout",
    {
      schema: {
        summary: "Price a cart and pay for it. Sending the same attempt again charges nothing more.",
        body: demo ? demoCheckoutSchema : checkoutSchema,
        response: { 200: orderSchema, 409: checkoutRefusalSchema },
      },
    },
    async (request, reply) => {
      const checkout: Checkout = request.body;
      const earlier = await orderOfAttempt(db, checkout.attemptKey);
      if (!earlier) await newAttempts.take(clientAddress(request));
      const placed = earlier ?? (await placeOrder(till, checkout, request.userId));
      if ("code" in placed) return reply.code(409).send(placed);
      if (!isSamePurchase(placed, checkout))
        throw new ApiError(422, "keyReused", "This key belongs to another cart");
      return answerWith(placed);
    },
  );

  api.post(
    "/checkout/outcome",
    {
      schema: {
        summary: "What became of an attempt. One that has not arrived is closed, so it cannot charge later.",
        body: checkoutSchema.pick({ attemptKey: true }),
        response: { 200: attemptOutcomeSchema },
      },
    },
    async (request) => {
      const { attemptKey } = request.body;
      const known = await orderOfAttempt(db, attemptKey);
      if (!known) await closings.take(clientAddress(request));
      const order = known ?? (await spendKey(db, attemptKey, null));
      return { order: order ? await answerWith(order) : null };
    },
  );
}
