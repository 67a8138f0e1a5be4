import { z } from "zod";
import { MAX_CART_LINES } from "../shop/cart";
import { apiErrorSchema } from "./apiError";
import { contactSchema } from "./contact";
import { addressSchema, cartLineSchema, orderSchema, totalSchema } from "./order";

/** Random, made by the buyer's device for one attempt to pay. It is also a guest's token for the order. */
export const attemptKeySchema = z.uuidv4().toLowerCase();

/** The app sends a test card's name, so that no route takes a card number. */
const testCardNameSchema = z.enum(["pays", "declined", "confirm"]);
export type TestCardName = z.infer<typeof testCardNameSchema>;

export const paymentOptionsSchema = z.object({
  isAvailable: z.boolean(),
  testCards: z
    .array(z.object({ name: testCardNameSchema, number: z.string() }))
    .describe("Only in demo mode"),
});
export type PaymentOptions = z.infer<typeof paymentOptionsSchema>;
export type TestCard = PaymentOptions["testCards"][number];

/** Where the buyer is waiting while a payment page is open. */
export const returnToSchema = z.enum(["app", "browser"]);

/** The body of `POST /checkout`. The total is the one that the buyer saw. */
export const checkoutSchema = z.strictObject({
  attemptKey: attemptKeySchema,
  lines: z
    .array(cartLineSchema.strict())
    .min(1)
    .max(MAX_CART_LINES)
    .refine(
      (lines) => new Set(lines.map(({ productId }) => productId)).size === lines.length,
      "A product is repeated",
    ),
  ...totalSchema.shape,
  contact: contactSchema,
  address: addressSchema,
  returnTo: returnToSchema.default("browser"),
});

export const demoCheckoutSchema = checkoutSchema.extend({ testCard: testCardNameSchema });
export type Checkout = z.infer<typeof checkoutSchema> & { testCard?: TestCardName };

/** The attempt made no order and never will, so nothing was charged. */
export const checkoutRefusalSchema = apiErrorSchema.extend({
  code: z.enum(["outOfStock", "priceChanged", "paymentUnavailable", "attemptClosed"]),
  outOfStockIds: z.array(z.string()),
  total: totalSchema.nullable().describe("What the lines that are in stock cost now"),
});
export type CheckoutRefusal = z.infer<typeof checkoutRefusalSchema>;

export const attemptOutcomeSchema = z.object({
  order: orderSchema.nullable().describe("Null if the attempt placed no order; it now never can"),
});
