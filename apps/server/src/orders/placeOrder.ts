import { randomInt } from "node:crypto";
import type { Checkout, CheckoutRefusal } from "@ebike/core/schemas/checkout";
import { isSameTotal, priceCart, type PricedCart } from "@ebike/core/shop/cart";
import { inArray, sql } from "drizzle-orm";
import { users } from "../accounts/tables";
import { returnUrlFor } from "../payments/returnPage";
import { productsOnSale } from "../products/shelf";
import { products } from "../products/tables";
import { spendKey } from "./attempts";
import type { Till } from "./settlement";
import type { NewOrder, StoredOrder } from "./tables";

// Without the characters that are misread over the phone, and without vowels, which could spell words.
const ID_CHARACTERS = "23456789BCDFGHJKMNPQRSTVWXZ";

const REFUSALS: Record<CheckoutRefusal["code"], string> = {
  paymentUnavailable: "Payment is unavailable",
  outOfStock: "Some items are out of stock",
  priceChanged: "The total is not what the items cost now",
  attemptClosed: "This attempt is over. Use a new key.",
};

/** Such as "7K3M-9QXD-2F4B". */
function newOrderId(): string {
  const group = (): string =>
    Array.from({ length: 4 }, () => ID_CHARACTERS[randomInt(ID_CHARACTERS.length)]).join("");
  return [group(), group(), group()].join("-");
}

function objectionTo(
  checkout: Checkout,
  cart: PricedCart,
  { processor }: Till,
): CheckoutRefusal["code"] | null {
  if (!processor) return "paymentUnavailable";
  if (cart.outOfStockIds.length > 0) return "outOfStock";
  return isSameTotal(cart.total, checkout) ? null : "priceChanged";
}

/** Prices the cart and stores it as a pending order. Either way, the key is spent. */
export async function placeOrder(
  till: Till,
  checkout: Checkout,
  userId: string | null,
): Promise<StoredOrder | CheckoutRefusal> {
  const { attemptKey, lines, returnTo, ...details } = checkout;
  const wanted = inArray(
    products.id,
    lines.map(({ productId }) => productId),
  );
  const cart = priceCart(lines, await productsOnSale(till.db, wanted, till.demo?.outOfStock));
  const objection = objectionTo(checkout, cart, till);
  const draft: NewOrder = {
    ...details,
    id: newOrderId(),
    // An account that was deleted a moment ago makes this a guest's order.
    userId: userId && sql`(select id from ${users} where id = ${userId} for key share)`,
    lines: cart.lines.flatMap(({ productId, qty, product }) =>
      product ? [{ productId, qty, name: product.name, priceCents: product.priceCents }] : [],
    ),
    returnUrl: returnUrlFor(returnTo, till),
    createdAt: new Date(till.clock()),
  };
  const order = await spendKey(till.db, attemptKey, objection ? null : draft);
  const code = objection ?? "attemptClosed";
  return order ?? { code, message: REFUSALS[code], outOfStockIds: cart.outOfStockIds, total: cart.total };
}
