import { z } from "zod";
import { LABEL_LENGTH } from "../limits";
import { QUANTITY } from "../shop/cart";
import { ORDER_STATES } from "../shop/orders";
import { catalogueIdSchema } from "./catalogue";
import { contactSchema } from "./contact";
import { idSchema, instantSchema, numberWithin, requiredText, text } from "./fields";
import { currencySchema } from "./impactSettings";
import { productSchema } from "./product";

export const cartLineSchema = z.object({ productId: catalogueIdSchema, qty: numberWithin(QUANTITY).int() });
export type CartLine = z.infer<typeof cartLineSchema>;

export const totalSchema = z.object({ totalCents: z.int().min(0), currency: currencySchema });

/** Not every country has regions or postcodes. */
export const addressSchema = z.object({
  line1: requiredText(LABEL_LENGTH),
  line2: text(LABEL_LENGTH),
  city: requiredText(LABEL_LENGTH),
  region: text(LABEL_LENGTH),
  postcode: text(20),
  country: requiredText(LABEL_LENGTH),
});
export type Address = z.infer<typeof addressSchema>;

/** An https link, or a path on this server. */
export const paymentPageSchema = z.string().regex(/^(?:https:\/\/|\/)[^\s/\\]\S*$/);

export const orderSchema = z.object({
  id: requiredText(64),
  userId: idSchema.nullable(),
  lines: z.array(cartLineSchema.extend(productSchema.pick({ name: true, priceCents: true }).shape)),
  ...totalSchema.shape,
  state: z.enum(ORDER_STATES),
  paymentRef: z.string().describe("Empty until the processor has answered"),
  paymentPageUrl: paymentPageSchema.nullable().describe("Where the buyer confirms a pending payment"),
  // Both are erased from an unpaid order when its account is deleted.
  contact: contactSchema.nullable(),
  address: addressSchema.nullable(),
  createdAt: instantSchema,
});
export type Order = z.infer<typeof orderSchema>;
export type OrderLine = Order["lines"][number];
