import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";
import { settle } from "../../src/orders/settlement";
import { PAY_WITHIN_MS, SWEEP_EVERY_MS, sweepPendingOrders } from "../../src/orders/sweep";
import { orders } from "../../src/orders/tables";
import { loadPaymentModule, PROCESSOR_TIMEOUT_MS } from "../../src/payments/paymentModule";
import { products } from "../../src/products/tables";
import { readSettings } from "../../src/settings";
import { installProcessor } from "../support/folderProcessor";
import { LOCK_CENTS, sampleCheckout } from "../support/sampleCheckout";
import { scratchFolder } from "../support/scratchFolder";
import { shopper } from "../support/shopper";
import { startTestServer } from "../support/testServer";

const bare = await startTestServer({ demo: false });
const { db } = bare;
afterAll(bare.close);
await db.insert(products).values({
  id: "u-lock",
  category: "locks",
  name: "Lock",
  priceCents: LOCK_CENTS,
  currency: "EUR",
  inStock: true,
});
beforeEach(async () => void (await db.execute(sql`truncate attempt_keys, orders`)));

const liveCheckout = () => sampleCheckout({ testCard: undefined });
const states = async () => (await db.select().from(orders).orderBy(orders.state)).map(({ state }) => state);

async function shopWithProcessor() {
  const bank = await installProcessor(await scratchFolder());
  const server = await startTestServer({ demo: false, db, env: bank.env });
  onTestFinished(server.close);
  const tillAfter = (ms: number) => ({
    db,
    clock: () => Date.now() + ms,
    settings: readSettings(bank.env),
    demo: null,
    processor: bank.processor,
    log: server.app.log,
  });
  return { ...server, ...shopper(server.app), bank, tillAfter };
}

describe("outside demo mode", () => {
  it("says that payment is unavailable when no processor is set", async () => {
    expect((await bare.app.inject("/payment-options")).json()).toEqual({ isAvailable: false, testCards: [] });
    expect((await shopper(bare.app).checkOut(liveCheckout())).json().code).toBe("paymentUnavailable");
    expect(await states()).toEqual([]);
  });

  it("has no stand-in, switches or test cards, with or without a processor", async () => {
    for (const { app } of [bare, await shopWithProcessor()]) {
      expect((await shopper(app).checkOut(sampleCheckout())).statusCode).toBe(400);
      expect((await app.inject("/payment-options")).json().testCards).toEqual([]);
      expect((await app.inject("/openapi.json")).body).not.toMatch(/\/demo|"testCard"|4242/);
      expect(app.printRoutes({ commonPrefix: false })).not.toContain("demo");
    }
    expect(await states()).toEqual([]);
  });
});

describe("the operator's module", () => {
  it("sends the buyer to its page, and settles when they return", async () => {
    const { checkOut, readOrder, bank } = await shopWithProcessor();
    const checkout = { ...liveCheckout(), returnTo: "app" };
    const { id, paymentRef, paymentPageUrl } = (await checkOut(checkout)).json();
    expect(paymentPageUrl).toBe(`https://example.com/pay/${paymentRef}`);
    expect(await db.select().from(orders)).toMatchObject([
      { returnUrl: "https://tracker.example.com/checkout/return/app" },
    ]);
    await bank.decide(paymentRef, "paid");
    expect((await readOrder(id, checkout.attemptKey)).json()).toMatchObject({ state: "paid", paymentRef });
  });

  it.each(["down", "loseReply", "nonsense"] as const)(
    "leaves the order pending, never failed, through: %s",
    async (fault) => {
      const { checkOut, askOutcome, bank, logs } = await shopWithProcessor();
      const checkout = liveCheckout();
      await bank.behave(fault);
      expect((await checkOut(checkout)).json()).toMatchObject({ state: "pending", paymentPageUrl: null });
      expect(logs.join()).toContain("The payment processor gave no answer");
      expect(logs.join()).not.toMatch(new RegExp(`rider@|Test Street|${checkout.attemptKey}`));
      await bank.behave("pay");
      expect((await askOutcome(checkout.attemptKey)).json().order.state).toBe("paid");
      expect([await states(), await bank.charges()]).toEqual([["paid"], ["4990 EUR"]]);
    },
  );

  it("cancels nothing on its own word while the processor is down", async () => {
    const { checkOut, cancel, bank } = await shopWithProcessor();
    const checkout = liveCheckout();
    const { id } = (await checkOut(checkout)).json();
    await bank.behave("down");
    expect((await cancel(id, checkout.attemptKey)).json().state).toBe("pending");
  });

  it("cannot take back a paid order with an answer that comes late", async () => {
    const { checkOut, bank, tillAfter } = await shopWithProcessor();
    const { paymentRef: ref } = (await checkOut(liveCheckout())).json();
    const [asFirstRead] = await db.select().from(orders);
    await bank.decide(ref, "paid");
    await settle(tillAfter(0), asFirstRead!);
    const processor = { ...bank.processor, check: async () => ({ status: "declined" as const, ref }) };
    expect((await settle({ ...tillAfter(0), processor }, asFirstRead!)).state).toBe("paid");
  });

  it("is given up on when it does not answer", async () => {
    const { env, behave } = await installProcessor(await scratchFolder());
    const processor = await loadPaymentModule(env.PAYMENT_MODULE!);
    await behave("hang");
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const answer = processor.check("ref").catch(String);
    vi.advanceTimersByTime(PROCESSOR_TIMEOUT_MS);
    expect(await answer).toContain("did not answer in time");
  });

  it("stops the server from starting, with the cause, when it is missing, incomplete or has no way back", async () => {
    const PAYMENT_MODULE = join(await scratchFolder(), "half.mjs");
    await writeFile(PAYMENT_MODULE, "export default { charge() {} }");
    const start = (env: object) =>
      startTestServer({
        demo: false,
        db,
        env: { PAYMENT_MODULE, PUBLIC_URL: "https://example.com", ...env },
      });
    await expect(start({})).rejects.toThrow("lacks check, cancel");
    await expect(start({ PAYMENT_MODULE: `${PAYMENT_MODULE}.absent` })).rejects.toThrow("cannot load");
    await expect(start({ PUBLIC_URL: "" })).rejects.toThrow("needs PUBLIC_URL");
  });

  it("is never used by the demo", async () => {
    const bank = await installProcessor(await scratchFolder());
    await bank.behave("pay");
    const demo = await startTestServer({ env: bank.env });
    onTestFinished(demo.close);
    expect((await shopper(demo.app).checkOut(sampleCheckout())).json().state).toBe("paid");
    expect(await bank.charges()).toEqual([]);
  });
});

describe("buyers who never come back", () => {
  it("have a payment recorded within a sweep, and an unpaid order cancelled after an hour", async () => {
    const { checkOut, bank, tillAfter } = await shopWithProcessor();
    const [paid, left] = [(await checkOut(liveCheckout())).json(), (await checkOut(liveCheckout())).json()];
    await bank.decide(paid.paymentRef, "paid");
    await sweepPendingOrders(tillAfter(SWEEP_EVERY_MS));
    expect(await states()).toEqual(["paid", "pending"]);
    await sweepPendingOrders(tillAfter(PAY_WITHIN_MS));
    await bank.decide(left.paymentRef, "paid");
    expect([await states(), await bank.charges()]).toEqual([["cancelled", "paid"], ["4990 EUR"]]);
  });
});
