import fc from "fast-check";
import { expect, test } from "vitest";
import { readNumber } from "../src/readNumber";

test.each([
  ["12,5", 12.5],
  ["12.5", 12.5],
  ["1 234,5", 1234.5],
  ["1\u202f234,5", 1234.5],
  ["1,234.5", 1234.5],
  ["1.234,5", 1234.5],
  ["1’234.5", 1234.5],
  ["1,234,567", 1234567],
  ["1,23,456.5", 123456.5],
  ["0,125", 0.125],
  ["1234,567", 1234.567],
  [" 007 ", 7],
  [",5", 0.5],
  ["12.", 12],
  ["-3", -3],
  ["１２", 12],
  ["١٢٫٥", 12.5],
])("%j is %d in every locale", (text, value) => {
  expect([readNumber(text, "."), readNumber(text, ",")]).toEqual([value, value]);
});

test("one mark before exactly three digits follows the locale", () => {
  expect([readNumber("1,234", "."), readNumber("1.234", ".")]).toEqual([1234, 1.234]);
  expect([readNumber("1,234", ","), readNumber("1.234", ",")]).toEqual([1.234, 1234]);
});

test.each(["", " ", ".", "abc", "12 5", "1,2,3", "1.2.3", "12,34.5", "1e3", "0x10", "Infinity", "1-2"])(
  "%j is refused rather than guessed",
  (text) => {
    expect(readNumber(text, ".")).toBeNull();
  },
);

test("a number reads back as any locale writes it", () => {
  const locales = fc.constantFrom(
    "en-GB",
    "de-DE",
    "fr-FR",
    "de-CH",
    "en-IN",
    "es-ES",
    "sv-SE",
    "ar-EG",
    "fa-IR",
    "bn-BD",
    "mr-IN",
  );
  fc.assert(
    fc.property(locales, fc.nat(999_999_999), (locale, thousandths) => {
      const { format } = new Intl.NumberFormat(locale);
      expect(readNumber(format(thousandths / 1000), format(1.5).includes(",") ? "," : ".")).toBe(
        thousandths / 1000,
      );
    }),
    { numRuns: 300 },
  );
});
