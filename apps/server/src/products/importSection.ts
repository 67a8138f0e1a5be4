import { resolve } from "node:path";
import { requiredText } from "@ebike/core/schemas/fields";
import { productSchema } from "@ebike/core/schemas/product";
import { MAX_IMAGES } from "@ebike/core/shop/products";
import { count, min, not, sql } from "drizzle-orm";
import { z } from "zod";
import { readJsonList } from "../catalogue/import/jsonList";
import type { CatalogueSection, CheckedFile } from "../catalogue/import/section";
import type { Database } from "../database/database";
import { rootCause } from "../database/failures";
import { OperatorError } from "../operatorError";
import { printable } from "../staff/printable";
import { decimalPriceProblems } from "./decimalPrices";
import { readPicture, storePicture } from "./pictureFile";
import { products } from "./tables";

const BATCH_ROWS = 500;
const LINK = /^[a-z]{2,}:/i;
const CURRENCIES = new Set(Intl.supportedValuesOf("currency"));

const { category, name, priceCents, currency } = productSchema.shape;

const imageSchema = requiredText(2_000).refine(
  (image) => !LINK.test(image) || (image.startsWith("https://") && URL.canParse(image)),
  "Expected a picture's file name or an https link",
);

/** An unknown key is refused, since it is usually a misspelt one. */
const productEntrySchema = z.strictObject({
  ...productSchema.shape,
  category: z.string().trim().toLowerCase().pipe(category),
  name: z.string().overwrite(printable).pipe(name),
  priceCents: z.int("Expected a whole number of the smallest unit, such as 1999 for 19.99").pipe(priceCents),
  currency: z
    .string()
    .refine(
      (code) => CURRENCIES.has(currency.safeParse(code).data ?? ""),
      "Expected a currency code, such as EUR",
    )
    .pipe(currency),
  imageUrls: z.array(imageSchema).max(MAX_IMAGES).default([]),
  retired: z.boolean().default(false),
});
type ProductEntry = z.infer<typeof productEntrySchema>;

async function saveProducts(tx: Database, entries: ProductEntry[]): Promise<void> {
  for (let from = 0; from < entries.length; from += BATCH_ROWS) {
    await tx
      .insert(products)
      .values(entries.slice(from, from + BATCH_ROWS))
      .onConflictDoUpdate({
        target: products.id,
        set: {
          category: sql`excluded.category`,
          name: sql`excluded.name`,
          priceCents: sql`excluded.price_cents`,
          currency: sql`excluded.currency`,
          imageUrls: sql`excluded.image_urls`,
          inStock: sql`excluded.in_stock`,
          retired: sql`excluded.retired`,
        },
      });
  }
}

/** Looks at the file and the stored products together, so it runs after saving and undoes the import. */
async function requireOneCurrency(tx: Database): Promise<void> {
  const uses = await tx
    .select({ code: products.currency, total: count(), example: min(products.id) })
    .from(products)
    .where(not(products.retired))
    .groupBy(products.currency)
    .orderBy(products.currency);
  if (uses.length <= 1) return;
  const mix = uses
    .map(({ code, total, example }) => `${total} in ${code} (such as ${example})`)
    .join(" and ");
  throw new OperatorError(
    `Nothing was imported. The shop has one currency, but its products would be ${printable(mix)}. To change the currency, reprice or retire them all in one file.`,
  );
}

export async function checkProducts(text: string, folder: string): Promise<CheckedFile> {
  const { rows, problems: entryProblems } = readJsonList(text, productEntrySchema);
  const problems = [...entryProblems, ...decimalPriceProblems(text)];
  const picturePaths = new Map<string, string>();
  for (const { id, imageUrls } of rows) {
    for (const image of imageUrls.filter((one) => !LINK.test(one) && !picturePaths.has(one))) {
      const path = resolve(folder, image.replaceAll("\\", "/"));
      picturePaths.set(image, path);
      await readPicture(path).catch((error: unknown) =>
        problems.push(`${id}: imageUrls: ${rootCause(error).message}`),
      );
    }
  }

  async function save(tx: Database): Promise<void> {
    const urls = new Map<string, string>();
    // Read again one at a time, as a catalogue's pictures may not fit in memory together.
    for (const [image, path] of picturePaths) urls.set(image, await storePicture(tx, path));
    await saveProducts(
      tx,
      rows.map((row) => ({ ...row, imageUrls: row.imageUrls.map((image) => urls.get(image) ?? image) })),
    );
    await requireOneCurrency(tx);
  }
  return { problems, count: rows.length, save };
}

export const productsSection: CatalogueSection = {
  name: "products",
  description: "a JSON list of the shop's products",
  check: (text, _context, folder) => checkProducts(text, folder),
};
