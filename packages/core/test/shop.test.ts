import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { paymentPageSchema } from "../src/schemas/order";
import type { Product } from "../src/schemas/product";
import { holdsCardNumber } from "../src/shop/cardNumber";
import { MAX_CART_LINES, priceCart, QUANTITY } from "../src/shop/cart";
import { plainAmount } from "../src/shop/money";
import { PRICE_CENTS } from "../src/shop/products";

function product(id: string, changes: Partial<Product> = {}): Product {
  return {
    id,
    category: "locks",
    name: id,
    priceCents: 1_999,
    currency: "EUR",
    imageUrls: [],
    inStock: true,
    ...changes,
  };
}

describe("a cart's total", () => {
  it("is exact, to the cent and in print, up to the fullest cart at the highest price", () => {
    const line = fc.record({ qty: fc.integer(QUANTITY), priceCents: fc.integer(PRICE_CENTS) });
    const fullest = Array(MAX_CART_LINES).fill({ qty: QUANTITY.max, priceCents: PRICE_CENTS.max - 1 });
    fc.assert(
      fc.property(fc.array(line, { minLength: 1, maxLength: MAX_CART_LINES }), (lines) => {
        const { total } = priceCart(
          lines.map(({ qty }, at) => ({ productId: String(at), qty })),
          lines.map(({ priceCents }, at) => product(String(at), { priceCents })),
        );
        const exact = lines.reduce((sum, { qty, priceCents }) => sum + BigInt(qty) * BigInt(priceCents), 0n);
        expect(BigInt(plainAmount(total!.totalCents, "EUR").replace(".", ""))).toBe(exact);
      }),
      { examples: [[fullest]] },
    );
  });

  it("leaves out, and marks, what is sold out, retired or in a second currency", () => {
    const onSale = [
      product("sold-out", { inStock: false }),
      product("fine"),
      product("yen", { currency: "JPY" }),
    ];
    const lines = ["sold-out", "retired", "fine", "yen"].map((productId) => ({ productId, qty: 2 }));
    expect(priceCart(lines, onSale)).toMatchObject({
      outOfStockIds: ["sold-out", "retired", "yen"],
      total: { totalCents: 3_998, currency: "EUR" },
    });
    expect(priceCart(lines, []).total).toBeNull();
  });
});

it.each([
  ["EUR", "19.99"],
  ["JPY", "1999"],
  ["KWD", "1.999"],
  // Intl shows these without decimals on some devices, but their smallest unit is a hundredth.
  ["HUF", "19.99"],
  ["IDR", "19.99"],
])("1999 of the smallest unit of %s is %s", (currency, amount) => {
  expect(plainAmount(1_999, currency)).toBe(amount);
});

describe("a card number in other text", () => {
  it.each([
    "4111111111111111",
    "Test Rider 4111 1111 1111 1111 12/29 123",
    "Flat 2 5555-5555-5555-4444",
    "3782 822463 10005",
    "4111\u00a01111\u00a01111\u00a01111",
    "４１１１１１１１１１１１１１１１",
  ])("is found in %s", (text) => expect(holdsCardNumber(text)).toBe(true));

  it.each(["1 Test Street", "12345-6789", "4111 1111 1111 1112", "4111 Road 1111 Block 1111 Flat 1111"])(
    "is not seen in %s",
    (text) => expect(holdsCardNumber(text)).toBe(false),
  );

  it("is never seen in a phone number", () => {
    const phone = fc.stringMatching(/^(\+|00)(1|34|44|49|370) \d{2,4} \d{4,7}$/);
    fc.assert(fc.property(phone, (number) => !holdsCardNumber(number)));
  });
});

it.each(["javascript:alert(1)", "http://example.com/pay", "//example.com", "/\\example.com", "tel:123", ""])(
  "%j is not a payment page",
  (url) => expect(paymentPageSchema.safeParse(url).success).toBe(false),
);
