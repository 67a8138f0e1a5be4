const SEPARATORS = /[\s.\u2010-\u2015-]/g;
// Too long for a phone number, or else with American Express's prefix and length.
const CARD_SHAPED = /^(?:[2-6]\d{15,18}|3[47]\d{13})$/;

/** A card number without the marks that people type between its groups. */
export function withoutSeparators(text: string): string {
  return text.normalize("NFKC").replace(SEPARATORS, "");
}

function hasLuhnCheckDigit(digits: string): boolean {
  const weighted = [...digits].reverse().map((digit, place) => Number(digit) * (1 + (place % 2)));
  return weighted.reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0) % 10 === 0;
}

/** Catches a card number typed or pasted into the wrong field, before it leaves the device. */
export function holdsCardNumber(text: string): boolean {
  // Any run of neighbouring groups may be the number, since an expiry date often follows it.
  const groups = text.normalize("NFKC").match(/\d+/g) ?? [];
  return groups.some((_, first) =>
    groups.some((_group, last) => {
      const digits = groups.slice(first, last + 1).join("");
      return (
        CARD_SHAPED.test(digits) && hasLuhnCheckDigit(digits) && withoutSeparators(text).includes(digits)
      );
    }),
  );
}
