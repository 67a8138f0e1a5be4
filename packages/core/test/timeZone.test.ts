import { expect, test } from "vitest";

test("the rules are being tested in the time zone that was asked for", () => {
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(process.env.TZ);
});
