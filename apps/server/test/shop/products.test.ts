import { readFileSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { Product } from "@ebike/core/schemas/product";
import { CATEGORIES } from "@ebike/core/shop/products";
import { sql } from "drizzle-orm";
import { PNG } from "pngjs";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { rootCause } from "../../src/database/failures";
import { scratchFolder } from "../support/scratchFolder";
import { runStaffCommand } from "../support/staffCommand";
import { startTestServer, type TestServer } from "../support/testServer";

const demo = await startTestServer();
const live = await startTestServer({ demo: false });
afterAll(() => Promise.all([demo.close(), live.close()]));
beforeEach(async () => void (await live.db.execute(sql`truncate products, product_images`)));

const [LOCK, RACK] = JSON.parse(readFileSync(join(import.meta.dirname, "../fixtures/products.json"), "utf8"));
const PICTURE = PNG.sync.write(new PNG({ width: 2, height: 2 }));

const listed = async ({ app }: TestServer, query = "") =>
  (await app.inject(`/products${query}`)).json<Product[]>();

async function importProducts(entries: object[], files: Record<string, string | Buffer> = {}) {
  const cwd = await scratchFolder();
  for (const [name, content] of Object.entries({ "products.json": JSON.stringify(entries), ...files })) {
    await mkdir(dirname(join(cwd, "shop", name)), { recursive: true });
    await writeFile(join(cwd, "shop", name), content);
  }
  return runStaffCommand(live.db, ["catalogue", "import", "--products", "shop/products.json"], { cwd });
}

describe("the demo's catalogue", () => {
  it("has a dozen products, and each category its share of them", async () => {
    const all = await listed(demo);
    expect(all).toHaveLength(12);
    expect(await listed(demo, "?category=")).toEqual(all);
    for (const wanted of CATEGORIES) {
      const some = await listed(demo, `?category=${wanted}`);
      expect(some.length).toBeGreaterThan(1);
      expect(some).toEqual(all.filter(({ category }) => category === wanted));
    }
    expect((await demo.app.inject("/products?category=hats")).statusCode).toBe(400);
  });

  it("serves a picture of every product itself", async () => {
    for (const { imageUrls } of await listed(demo)) {
      const { headers } = await demo.app.inject(imageUrls[0]!);
      expect(headers).toMatchObject({
        "content-type": "image/webp",
        "cache-control": expect.stringContaining("immutable"),
      });
    }
  });

  it("fits every accessory, and nothing else, to some model", async () => {
    const models: { compatibleProductIds: string[] }[] = (await demo.app.inject("/models")).json();
    const accessories = (await listed(demo)).filter(({ category }) => category !== "bikes");
    expect(new Set(models.flatMap((model) => model.compatibleProductIds))).toEqual(
      new Set(accessories.map(({ id }) => id)),
    );
  });

  it("is sold out only while its switch is on", async () => {
    const inStockWith = async (outOfStock: boolean) => {
      await demo.app.inject({ method: "PUT", url: "/demo/switches", payload: { outOfStock } });
      return (await listed(demo)).filter(({ inStock }) => inStock).length;
    };
    expect([await inStockWith(true), await inStockWith(false)]).toEqual([0, 11]);
  });
});

describe("catalogue import --products", () => {
  it("adds, corrects and retires, and leaves alone what the file does not mention", async () => {
    expect((await importProducts([LOCK, RACK])).stdout).toBe("Imported products: 2\n");
    expect(await listed(live)).toEqual([{ ...RACK, imageUrls: [] }, LOCK]);
    const corrected = {
      ...LOCK,
      category: "tools",
      name: "Key",
      priceCents: 5_000_000_000,
      imageUrls: [],
      inStock: false,
    };
    await importProducts([{ ...corrected, category: " Tools", currency: "eur" }]);
    expect(await listed(live)).toMatchObject([RACK, corrected]);
    await importProducts([{ ...RACK, retired: true }]);
    expect(await listed(live)).toEqual([corrected]);
  });

  it("serves staff's pictures, found from the file's own folder, by what they really are", async () => {
    const imageUrls = ["photos/lock.jpg", "photos\\lock.jpg", ...LOCK.imageUrls];
    await importProducts([{ ...LOCK, imageUrls }], { "photos/lock.jpg": PICTURE });
    const [own, ...others] = (await listed(live))[0]!.imageUrls;
    expect(others).toEqual([own, ...LOCK.imageUrls]);
    const { headers, rawPayload } = await live.app.inject(own!);
    expect([headers["content-type"], rawPayload]).toEqual(["image/png", PICTURE]);
    expect((await live.app.inject("/product-images/..%2Fproducts.json")).statusCode).toBe(404);
  });

  it.each([
    [{ priceCents: 49.9 }, "priceCents: Expected a whole number of the smallest unit"],
    [{ priceCents: "49,90" }, "priceCents: Expected a whole number of the smallest unit"],
    [{ priceCents: 0 }, "priceCents: Too small"],
    [{ currency: "€" }, "currency: Expected a currency code"],
    [{ currency: "ERU" }, "currency: Expected a currency code"],
    [{ category: "hats" }, "category: Invalid option"],
    [{ inStock: "false" }, "inStock: Invalid input"],
    [{ price: 4990 }, 'Unrecognized key: "price"'],
    [{ id: "rack-1" }, "entry 1 has the same id"],
    [{ imageUrls: ["http://example.com/a.png"] }, "Expected a picture's file name or an https link"],
    [{ imageUrls: ["absent.png"] }, "lock-1: imageUrls: There is no file at"],
    [{ imageUrls: ["drawing.png"] }, "is not a PNG, JPEG or WebP picture"],
    [{ imageUrls: ["empty.png"] }, "is not a PNG, JPEG or WebP picture"],
    [{ imageUrls: ["huge.png"] }, "is over 2 MB"],
    [{ currency: "USD" }, "1 in EUR (such as rack-1) and 1 in USD (such as lock-1)"],
  ])("imports nothing, and names the cause, for %j", async (flaw, cause) => {
    const files = {
      "drawing.png": "<svg><script/></svg>",
      "empty.png": "",
      "huge.png": Buffer.concat([PICTURE], 2 ** 21 + 1),
    };
    const result = await importProducts([RACK, { ...LOCK, ...flaw }], files);
    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(cause) });
    expect(await listed(live)).toEqual([]);
  });

  it.each(["59.00", "59.0", "2.000"])("does not take a price of %s for a few cents", async (price) => {
    const file = JSON.stringify([LOCK], null, 2).replace("4990", price);
    const result = await importProducts([], { "products.json": file });
    expect(result.stderr).toContain(`line 6: priceCents: ${price} has decimals`);
    expect(await listed(live)).toEqual([]);
  });

  it("makes one line of a name that was pasted with tabs or line breaks", async () => {
    await importProducts([{ ...LOCK, name: "Café\tlock\r\nwith key\n" }]);
    expect(await listed(live)).toMatchObject([{ name: "Café lock with key" }]);
  });

  it("changes the shop's currency only for all its products at once", async () => {
    await importProducts([LOCK, RACK]);
    const inYen = { ...LOCK, currency: "JPY", priceCents: 7_800 };
    expect((await importProducts([inYen])).stderr).toContain("The shop has one currency");
    expect(await listed(live)).toMatchObject([RACK, LOCK]);
    await importProducts([inYen, { ...RACK, retired: true }]);
    expect(await listed(live)).toEqual([inYen]);
  });
});

describe("a direct edit by staff", () => {
  it.each([
    "price_cents = 0",
    "currency = 'eur'",
    "category = 'hats'",
    "name = ' '",
    "image_urls = array[null]",
    "image_urls = array_fill('a'::text, array[9])",
  ])("cannot set %s", async (edit) => {
    const refusal = await demo.db.execute(sql.raw(`update products set ${edit}`)).catch(rootCause);
    expect(refusal).toMatchObject({ code: "23514" });
  });
});
