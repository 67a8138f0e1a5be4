import { expect, test } from "vitest";
import { percentile } from "../../bench/support/measure";
import { meetsBudget } from "../../bench/support/report";
import { tally } from "../support/tally";

test("the closing line counts each runner's tests, and a step that failed without one", () => {
  expect(tally({ numPassedTests: 7, numFailedTests: 2 }, true)).toEqual({ passed: 7, failed: 2 });
  expect(tally({ stats: { expected: 5, unexpected: 0 } }, false)).toEqual({ passed: 5, failed: 0 });
  expect(tally({ numPassedTests: 7, numFailedTests: 0 }, true)).toEqual({ passed: 7, failed: 1 });
  expect(tally(null, true)).toEqual({ passed: 0, failed: 1 });
});

test("a percentile is a sample by its rank", () => {
  const samples = Array.from({ length: 100 }, (_, index) => 100 - index);
  expect([0, 50, 99, 100].map((percent) => percentile(samples, percent))).toEqual([1, 50, 99, 100]);
  expect(() => percentile([], 50)).toThrow("no samples");
});

test.each([
  [100, false, true],
  [100.1, false, false],
  [100, true, true],
  [99.9, true, false],
  [NaN, false, false],
  [NaN, true, false],
])("%d against a budget of 100 (a floor: %s) is met: %s", (value, atLeast, met) => {
  expect(meetsBudget({ name: "", value, budget: 100, atLeast })).toBe(met);
});
