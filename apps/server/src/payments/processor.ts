import type { TestCardName } from "@ebike/core/schemas/checkout";
import { requiredText } from "@ebike/core/schemas/fields";
import { paymentPageSchema, type OrderLine } from "@ebike/core/schemas/order";
import { z } from "zod";

export interface Payment {
  /** The idempotency key: whenever it is repeated, so is every other field. */
  orderId: string;
  /** In the currency's smallest unit, by ISO 4217. */
  totalCents: number;
  currency: string;
  lines: OrderLine[];
  /** Where the processor's page sends the buyer afterwards, whatever the outcome. */
  returnUrl: string;
  /** Null outside demo mode. */
  testCard: TestCardName | null;
}

const ref = requiredText(255);

export const paymentResultSchema = z.discriminatedUnion("status", [
  z.object({ status: z.enum(["paid", "declined"]), ref }),
  z.object({ status: z.literal("pending"), ref, pageUrl: paymentPageSchema }),
]);

/** "paid" and "declined" are final. While the buyer could still pay, the result is "pending". */
export type PaymentResult = z.infer<typeof paymentResultSchema>;

/** What a payment module exports by default. A call that does not know the answer rejects. */
export interface PaymentProcessor {
  /** Starts the order's payment. Called again, even at the same moment by another process, it starts no other. */
  charge: (payment: Payment) => Promise<PaymentResult>;
  /** How the payment stands now. */
  check: (ref: string) => Promise<PaymentResult>;
  /** Stops a pending payment, which makes it "declined". If that is too late, says how it stands. */
  cancel: (ref: string) => Promise<PaymentResult>;
}
