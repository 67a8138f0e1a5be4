// ISO 4217's minor units. Intl's are for display and differ between devices, which would move a price's point.
const WHOLE_UNITS = "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF".split(" ");
const THOUSANDTHS = "BHD IQD JOD KWD LYD OMR TND".split(" ");

export function currencyDecimals(currency: string): number {
  if (WHOLE_UNITS.includes(currency)) return 0;
  return THOUSANDTHS.includes(currency) ? 3 : 2;
}

/** For display only. A "cent" is the currency's smallest unit: 1999 is 19.99 euros, or 1,999 yen. */
export function fromCents(cents: number, currency: string): number {
  return cents / 10 ** currencyDecimals(currency);
}

/** "19.99", whatever the locale. */
export function plainAmount(cents: number, currency: string): string {
  return fromCents(cents, currency).toFixed(currencyDecimals(currency));
}
