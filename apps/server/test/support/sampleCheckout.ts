import { randomUUID } from "node:crypto";
import type { Checkout } from "@ebike/core/schemas/checkout";

export const LOCK_CENTS = 4_990;

/** One of the demo's U-locks, with a new key and the test card that pays. */
export function sampleCheckout(changes: Partial<Checkout> = {}): Checkout {
  return {
    attemptKey: randomUUID(),
    lines: [{ productId: "u-lock", qty: 1 }],
    totalCents: LOCK_CENTS,
    currency: "EUR",
    contact: {
      contactName: "Test Rider",
      contactEmail: "rider@example.com",
      contactPhone: "+1 202 555 0101",
    },
    address: {
      line1: "1 Test Street",
      line2: "",
      city: "Testville",
      region: "",
      postcode: "1234 AB",
      country: "Netherlands",
    },
    returnTo: "browser",
    testCard: "pays",
    ...changes,
  };
}
