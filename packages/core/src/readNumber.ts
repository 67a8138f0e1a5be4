export type DecimalMark = "." | ",";

// Groups of three, or the South Asian groups of two before the last three.
const WHOLE_PART = /^(?:\d*|[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*|[1-9]\d?(?:,\d{2})+,\d{3})$/;
// The zeros of the scripts that some locale uses by default: Arabic, Persian, Devanagari, Bengali, Burmese.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];

function plainDigit(digit: string): string {
  return String(
    ZEROS.map((zero) => digit.charCodeAt(0) - zero).find((value) => value >= 0 && value <= 9) ?? digit,
  );
}

function plainSymbols(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[\u0660-\u1049]/g, plainDigit)
    .replace(/\u066b/g, ".")
    .replace(/[\s'’\u066c]+/g, " ")
    .replace(/−/g, "-")
    .trim();
}

function splitAtDecimalMark(digits: string, localMark: DecimalMark): [whole: string, fraction: string] {
  const [, whole = digits, mark, fraction = ""] = /^(.*)([.,])(\d*)$/.exec(digits) ?? [];
  if (mark === undefined) return [digits, ""];
  const couldBeEither = fraction.length === 3 && /^[1-9]\d{0,2}$/.test(whole);
  const isGrouping = whole.includes(mark) || (couldBeEither && mark !== localMark);
  return isGrouping ? [digits, ""] : [whole, fraction];
}

/**
 * Reads a number as people type it: `12,5`, `1 234,5`, `1,234.5`, `1.234,5`. One mark before exactly
 * three digits is the only ambiguous form, and follows `localMark`. Anything else gives null.
 */
export function readNumber(text: string, localMark: DecimalMark): number | null {
  const [, sign, digits] = /^([+-]?) ?([\d., ]+)$/.exec(plainSymbols(text)) ?? [];
  if (digits === undefined || !/\d/.test(digits)) return null;
  const [whole, fraction] = splitAtDecimalMark(digits, localMark);
  if (!WHOLE_PART.test(whole)) return null;
  const size = Number(`0${whole.replace(/\D/g, "")}.${fraction}`);
  return sign === "-" && size !== 0 ? -size : size;
}
