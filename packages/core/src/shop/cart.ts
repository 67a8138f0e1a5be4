import type { Bounds } from "../limits";
import type { CartLine } from "../schemas/order";
import type { Product } from "../schemas/product";

export const QUANTITY: Bounds = { min: 1, max: 10 };
export const MAX_CART_LINES = 50;

export type PricedLine<Line extends CartLine> = Line & {
  /** Missing once the product is retired. */
  product: Product | undefined;
  isOutOfStock: boolean;
};

export interface PricedCart<Line extends CartLine = CartLine> {
  lines: PricedLine<Line>[];
  outOfStockIds: string[];
  /** Of the lines that can be bought; null when none can. */
  total: Total | null;
}

export interface Total {
  totalCents: number;
  currency: string;
}

/** The app shows this total and the server charges it, each from the products that it holds. */
export function priceCart<Line extends CartLine>(
  cart: readonly Line[],
  onSale: readonly Product[],
): PricedCart<Line> {
  const priced: PricedCart<Line> = { lines: [], outOfStockIds: [], total: null };
  for (const line of cart) {
    const product = onSale.find(({ id }) => id === line.productId);
    const { totalCents = 0, currency = product?.currency } = priced.total ?? {};
    // A second currency can come only from a direct edit of the database, and must never be added up.
    const canBeBought = product !== undefined && product.inStock && product.currency === currency;
    priced.lines.push({ ...line, product, isOutOfStock: !canBeBought });
    if (canBeBought) priced.total = { totalCents: totalCents + product.priceCents * line.qty, currency };
    else priced.outOfStockIds.push(line.productId);
  }
  return priced;
}

export function isSameTotal(a: Total | null, b: Total): boolean {
  return a?.totalCents === b.totalCents && a.currency === b.currency;
}
