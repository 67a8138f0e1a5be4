import fc from "fast-check";
import { expect, test } from "vitest";
import { kmBetween, shownDistance, shownRemainder, shownWhole, toKm, UNITS } from "../src/units";

const anyKm = fc.nat(200_000_000).map((metres) => metres / 1000);

test("a mile is 1.609344 km", () => {
  expect(toKm(1000, "mi")).toBe(1609.344);
});

test("a value typed back as shown is the stored value", () => {
  fc.assert(
    fc.property(anyKm, fc.constantFrom(...UNITS), (km, unit) => {
      expect(toKm(shownDistance(km, unit), unit, [km])).toBe(km);
    }),
  );
});

test("miles show as typed, also once an interval is rounded to whole km", () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), (typed) => {
      expect(shownDistance(toKm(typed / 10, "mi"), "mi")).toBe(typed / 10);
      expect(shownWhole(Math.round(toKm(typed, "mi")), "mi")).toBe(typed);
    }),
  );
});

test("distances compare to the metre", () => {
  expect(kmBetween(0.1 + 0.2, 0.3)).toBe(0);
  expect(kmBetween(100, 100.001)).toBe(0.001);
});

test.each([
  [0.001, "mi", 0.1],
  [-0.02, "km", 0.1],
  [0, "km", 0],
  [9.44, "km", 9.4],
  [-51, "km", 51],
] as const)("a remainder of %d km shows in %s as %d", (km, unit, shown) => {
  expect(shownRemainder(km, unit)).toBe(shown);
});
