import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import type { Payment, PaymentProcessor, PaymentResult } from "../../src/payments/processor";

type Pending = Extract<PaymentResult, { status: "pending" }>;

/** A processor in its test mode, and a way to play the buyer on its page. */
export interface Subject {
  /** Gives a copy that shares no memory with the others, as another server process has. */
  load: () => Promise<PaymentProcessor>;
  /** Pays with a card that works, and resolves once the processor has dealt with that. */
  payOnPage: (payment: Pending) => Promise<unknown>;
  currency?: string;
}

function newPayment({ currency = "EUR" }: Subject): Payment {
  return {
    orderId: randomUUID().slice(4, 18).toUpperCase(),
    totalCents: 9_980,
    currency,
    lines: [{ productId: "lock", name: "Test lock", qty: 2, priceCents: 4_990 }],
    returnUrl: "https://example.com/checkout/return/browser",
    testCard: null,
  };
}

async function start(subject: Subject) {
  const [processor, payment] = [await subject.load(), newPayment(subject)];
  const pending = (await processor.charge(payment)) as Pending;
  return { processor, payment, pending, ref: pending.ref };
}

/** What the server relies on. */
export const CONTRACT: Record<string, (subject: Subject) => Promise<void>> = {
  async "a new payment waits for the buyer, on a page"(subject) {
    const { processor, pending, ref } = await start(subject);
    const waiting = { status: "pending", ref, pageUrl: expect.any(String) };
    expect([pending, await processor.check(ref)]).toEqual([waiting, waiting]);
  },

  async "two orders for the same things are two payments"(subject) {
    expect((await start(subject)).ref).not.toBe((await start(subject)).ref);
  },

  async "charging an order again, in another process, is the same payment"(subject) {
    const { payment, ref } = await start(subject);
    expect((await (await subject.load()).charge(payment)).ref).toBe(ref);
  },

  async "charging an order twenty times at once is one payment"(subject) {
    const [payment, processes] = [newPayment(subject), [await subject.load(), await subject.load()]];
    const calls = await Promise.allSettled(
      Array.from({ length: 20 }, (_, at) => processes[at % 2]!.charge(payment)),
    );
    // A processor may turn away calls that overlap; the server asks again later.
    const refs = calls.flatMap((call) => (call.status === "fulfilled" ? [call.value.ref] : []));
    expect([...new Set(refs)]).toEqual([(await processes[0]!.charge(payment)).ref]);
  },

  async "a paid payment stays paid, through a cancellation and another charge"(subject) {
    const { payment, pending, ref } = await start(subject);
    await subject.payOnPage(pending);
    const [processor, paid] = [await subject.load(), { status: "paid", ref }];
    expect(await processor.check(ref)).toEqual(paid);
    expect(await processor.cancel(ref)).toEqual(paid);
    expect((await processor.charge(payment)).ref).toBe(ref);
    expect(await processor.check(ref)).toEqual(paid);
  },

  async "a cancelled payment is declined, and can never be paid"(subject) {
    const { processor, payment, pending, ref } = await start(subject);
    const declined = { status: "declined", ref };
    expect([await processor.cancel(ref), await processor.cancel(ref)]).toEqual([declined, declined]);
    expect((await processor.charge(payment)).ref).toBe(ref);
    await subject.payOnPage(pending).catch(() => undefined);
    expect(await processor.check(ref)).toEqual(declined);
  },
};
