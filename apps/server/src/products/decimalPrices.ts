const WHOLE_WITH_DECIMALS = /"priceCents"\s*:\s*(\d+\.0+)\b/g;

/** JSON reads 59.00 as 59, which would sell a 59 euro lock for 59 cents. Only the file's text shows the slip. */
export function decimalPriceProblems(text: string): string[] {
  return text
    .split("\n")
    .flatMap((line, index) =>
      [...line.matchAll(WHOLE_WITH_DECIMALS)].map(
        ([, price]) =>
          `line ${index + 1}: priceCents: ${price} has decimals. Write the price in the smallest unit, such as 5900 for 59.00`,
      ),
    );
}
