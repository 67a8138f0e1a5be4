import { text } from "@ebike/core/schemas/fields";
import { productSchema, type Product } from "@ebike/core/schemas/product";
import { CATEGORIES, type Category } from "@ebike/core/shop/products";
import { eq } from "drizzle-orm";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import { keptUntilEdited } from "../database/keptUntilEdited";
import type { Api, AppContext } from "../domain";
import { ApiError } from "../http/apiError";
import { IMAGES_PATH } from "./pictureFile";
import { productsOnSale } from "./shelf";
import { productImages, products } from "./tables";

const productListSchema = z.array(productSchema);

function jsonByCategory(onSale: Product[]): Map<Category | undefined, string> {
  const all = productListSchema.parse(onSale);
  return new Map(
    [undefined, ...CATEGORIES].map((wanted) => [
      wanted,
      JSON.stringify(all.filter(({ category }) => !wanted || category === wanted)),
    ]),
  );
}

export function addProductRoutes(api: Api, { db, demo }: AppContext): void {
  const listing = (soldOut: boolean): (() => Promise<Map<Category | undefined, string>>) =>
    keptUntilEdited(db, [products], async () => jsonByCategory(await productsOnSale(db, undefined, soldOut)));
  const [asStocked, asSoldOut] = [listing(false), listing(true)];

  api.get(
    "/products",
    {
      schema: {
        summary: "The products on sale: those of one category, or with none named, all",
        querystring: z.object({ category: z.enum([...CATEGORIES, ""]).optional() }),
        response: { 200: productListSchema },
      },
    },
    async ({ query }, reply) => {
      const lists = await (demo?.outOfStock ? asSoldOut() : asStocked());
      return (reply as FastifyReply).type("application/json").send(lists.get(query.category || undefined));
    },
  );

  api.get(
    `${IMAGES_PATH}/:name`,
    { schema: { summary: "A product's picture: PNG, JPEG or WebP", params: z.object({ name: text(64) }) } },
    async ({ params }, reply) => {
      const [image] = await db.select().from(productImages).where(eq(productImages.name, params.name));
      if (!image) throw new ApiError(404, "notFound", "There is no such picture");
      return reply
        .type(image.contentType)
        .header("cache-control", "public, max-age=31536000, immutable")
        .send(image.content);
    },
  );
}
