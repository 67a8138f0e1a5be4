import { expect, test } from "vitest";
import { bookingTarget } from "../src/booking";
import { readSerial } from "../src/serial";

test.each([
  "DEMO-0001",
  "  demo-0001\n",
  "https://example.com/register?serial=DEMO-0001",
  "HTTPS://EXAMPLE.COM/R?FROM=LABEL&SERIAL=DEMO-0001#TOP",
  "app://r?serial=%20demo%2D0001",
])("%j holds a serial", (text) => {
  expect(readSerial(text)).toBe("DEMO-0001");
});

test.each([
  "",
  "https://example.com/DEMO-0001",
  "https://example.com/?myserial=ABC",
  "https://example.com/?serial=%E0%A4",
  "WIFI:S:home;;",
  "two words",
])("%j holds no serial", (text) => {
  expect(readSerial(text)).toBeNull();
});

test("web and phone links are opened", () => {
  expect(bookingTarget(" HTTPS://example.com/Book ")).toEqual({
    route: "web",
    url: "https://example.com/Book",
  });
  expect(bookingTarget("tel:+1 555 0100")).toEqual({ route: "phone", url: "tel:+15550100" });
});

test.each([null, "", "mailto:shop@example.com", "example.com", "https://", "tel:", "file:///manual.pdf"])(
  "%j leads to the form",
  (url) => {
    expect(bookingTarget(url)).toEqual({ route: "form" });
  },
);
