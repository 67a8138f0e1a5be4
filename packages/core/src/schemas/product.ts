import { z } from "zod";
import { LABEL_LENGTH } from "../limits";
import { CATEGORIES, MAX_IMAGES, PRICE_CENTS } from "../shop/products";
import { catalogueIdSchema } from "./catalogue";
import { numberWithin, requiredText } from "./fields";
import { currencySchema } from "./impactSettings";

export const productSchema = z.object({
  id: catalogueIdSchema,
  category: z.enum(CATEGORIES),
  name: requiredText(LABEL_LENGTH),
  priceCents: numberWithin(PRICE_CENTS)
    .int()
    .describe("In the currency's smallest unit, tax and shipping included"),
  currency: currencySchema,
  imageUrls: z.array(z.string()).max(MAX_IMAGES).describe("Paths on this server, or https links"),
  inStock: z.boolean(),
});
export type Product = z.infer<typeof productSchema>;
