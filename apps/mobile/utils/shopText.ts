import type { Total } from "@ebike/core/shop/cart";
import { currencyDecimals, fromCents } from "@ebike/core/shop/money";
import { numberFormatter } from "./format";

/** Every digit that is charged is shown, whatever the device would round to. */
export function formatPrice(cents: number, currency: string): string {
  const digits = currencyDecimals(currency);
  return numberFormatter({
    style: "currency",
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  }).format(fromCents(cents, currency));
}

export function formatTotal({ totalCents, currency }: Total): string {
  return formatPrice(totalCents, currency);
}
