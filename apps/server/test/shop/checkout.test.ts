import { randomUUID } from "node:crypto";
import { eq, sql } from "drizzle-orm";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { PENDING_LOOK_RULE } from "../../src/orders/answer";
import { CHECKOUT_RULE } from "../../src/orders/checkoutRoutes";
import { orders } from "../../src/orders/tables";
import { demoPayments } from "../../src/payments/tables";
import { products } from "../../src/products/tables";
import { LOCK_CENTS, sampleCheckout } from "../support/sampleCheckout";
import { shopper } from "../support/shopper";
import { startTestServer } from "../support/testServer";

const { app, db, logs, close } = await startTestServer();
afterAll(close);
const { checkOut, askOutcome, readOrder, cancel, decide } = shopper(app);

const editLock = (changes: object) => db.update(products).set(changes).where(eq(products.id, "u-lock"));
const setSwitches = (payload: object) => app.inject({ method: "PUT", url: "/demo/switches", payload });
const charges = async () =>
  (await db.select().from(demoPayments).where(eq(demoPayments.status, "paid"))).map(
    ({ totalCents, currency }) => `${totalCents} ${currency}`,
  );
const books = async () => ({ orders: await db.$count(orders), charges: await charges() });
const NOTHING = { orders: 0, charges: [] };
const ONE_LOCK = { orders: 1, charges: ["4990 EUR"] };

beforeEach(async () => {
  await db.execute(sql`truncate attempt_keys, orders, demo_payments`);
  await editLock({
    name: "Steel U-lock",
    priceCents: LOCK_CENTS,
    currency: "EUR",
    inStock: true,
    retired: false,
  });
  await app.inject({ method: "POST", url: "/demo/reset" });
});

describe("pricing", () => {
  it("charges the server's own total for several lines", async () => {
    const lines = [
      { productId: "u-lock", qty: 10 },
      { productId: "pannier", qty: 2 },
    ];
    const reply = await checkOut(sampleCheckout({ lines, totalCents: 65_700 }));
    expect(reply.json()).toMatchObject({ state: "paid", totalCents: 65_700, lines });
    expect(await charges()).toEqual(["65700 EUR"]);
  });

  it.each([5_490, 3_990])(
    "charges nothing and gives the new total when the price is now %i",
    async (priceCents) => {
      await editLock({ priceCents });
      const refusal = await checkOut(sampleCheckout());
      expect(refusal.statusCode).toBe(409);
      expect(refusal.json()).toMatchObject({
        code: "priceChanged",
        total: { totalCents: priceCents, currency: "EUR" },
      });
      expect(await books()).toEqual(NOTHING);
      expect((await checkOut(sampleCheckout(refusal.json().total))).json().state).toBe("paid");
    },
  );

  it.each([
    ["a lower total", { totalCents: 1 }, 409],
    ["a total of nothing", { totalCents: 0 }, 409],
    ["a cheaper currency", { currency: "JPY" }, 409],
    ["ten for the price of one", { lines: [{ productId: "u-lock", qty: 10 }] }, 409],
    ["a price of its own", { lines: [{ productId: "u-lock", qty: 1, priceCents: 1 }], totalCents: 1 }, 400],
    ["a state of its own", { state: "paid" }, 400],
    ["an owner of its own", { userId: randomUUID() }, 400],
    ["a quantity of 0", { lines: [{ productId: "u-lock", qty: 0 }], totalCents: 0 }, 400],
    ["a quantity of 11", { lines: [{ productId: "u-lock", qty: 11 }], totalCents: 11 * LOCK_CENTS }, 400],
    ["half a lock", { lines: [{ productId: "u-lock", qty: 1.5 }], totalCents: 1.5 * LOCK_CENTS }, 400],
    [
      "a line that refunds",
      {
        lines: [
          { productId: "u-lock", qty: 1 },
          { productId: "multi-tool", qty: -2 },
        ],
        totalCents: 1_010,
      },
      400,
    ],
    [
      "twenty in two lines",
      { lines: Array(2).fill({ productId: "u-lock", qty: 10 }), totalCents: 20 * LOCK_CENTS },
      400,
    ],
    ["no lines", { lines: [], totalCents: 0 }, 400],
  ])("refuses a request with %s", async (_, tampering, status) => {
    expect((await checkOut({ ...sampleCheckout(), ...tampering })).statusCode).toBe(status);
    expect(await books()).toEqual(NOTHING);
  });

  it("charges yen as yen, with no decimals", async () => {
    await editLock({ priceCents: 7_800, currency: "JPY" });
    const order = (
      await checkOut(sampleCheckout({ totalCents: 7_800, currency: "JPY", testCard: "confirm" }))
    ).json();
    expect((await app.inject(order.paymentPageUrl)).body).toContain("<strong>7800 JPY</strong>");
    await decide(order.paymentPageUrl, "approve");
    expect(await charges()).toEqual(["7800 JPY"]);
  });
});

describe("stock", () => {
  const lines = [
    { productId: "pannier", qty: 1 },
    { productId: "u-lock", qty: 1 },
  ];

  it.each([
    ["has sold out", () => editLock({ inStock: false }), ["u-lock"]],
    ["is retired", () => editLock({ retired: true }), ["u-lock"]],
    ["is in a second currency", () => editLock({ currency: "USD" }), ["u-lock"]],
    ["is switched out of stock", () => setSwitches({ outOfStock: true }), ["pannier", "u-lock"]],
  ])("names the line and takes no payment when an item %s", async (_, change, outOfStockIds) => {
    await change();
    const reply = await checkOut(sampleCheckout({ lines, totalCents: 12_890 }));
    expect([reply.statusCode, reply.json()]).toMatchObject([409, { code: "outOfStock", outOfStockIds }]);
    expect(await books()).toEqual(NOTHING);
  });
});

describe("the stand-in", () => {
  it("fails the order on a decline, and pays a second attempt", async () => {
    const declined = sampleCheckout({ testCard: "declined" });
    expect((await checkOut(declined)).json().state).toBe("failed");
    expect((await checkOut({ ...declined, testCard: "pays" })).json().state).toBe("failed");
    expect((await checkOut(sampleCheckout())).json().state).toBe("paid");
    expect(await books()).toEqual({ ...ONE_LOCK, orders: 2 });
  });

  it("declines every card, and every approval, while its switch is on", async () => {
    const waiting = (await checkOut(sampleCheckout({ testCard: "confirm" }))).json();
    await setSwitches({ decline: true });
    await decide(waiting.paymentPageUrl, "approve");
    expect((await checkOut(sampleCheckout())).json().state).toBe("failed");
    expect(await charges()).toEqual([]);
  });

  it.each([{ testCard: "4111111111111111" }, { cardNumber: "4111111111111111" }, { testCard: undefined }])(
    "takes only a test card's name, and repeats no number: %o",
    async (payment) => {
      const reply = await checkOut({ ...sampleCheckout(), ...payment });
      expect(reply.statusCode).toBe(400);
      expect(reply.body + logs.join()).not.toContain("4111");
      expect(await books()).toEqual(NOTHING);
    },
  );
});

describe("a payment that needs confirming", () => {
  async function startPayment(changes = {}) {
    const checkout = sampleCheckout({ testCard: "confirm", ...changes });
    const order = (await checkOut(checkout)).json();
    return {
      ...order,
      token: checkout.attemptKey,
      stateNow: async () => (await readOrder(order.id, checkout.attemptKey)).json().state,
    };
  }

  it.each([
    ["approve", "paid", ONE_LOCK.charges],
    ["refuse", "failed", []],
  ] as const)("waits for the buyer to %s it, and is then %s", async (decision, state, charged) => {
    const { paymentPageUrl, stateNow } = await startPayment();
    expect((await app.inject(paymentPageUrl)).body).toContain("No card is charged");
    await app.inject("/checkout/return/browser");
    expect(await stateNow()).toBe("pending");
    expect((await decide(paymentPageUrl, decision)).headers.location).toBe("/checkout/return/browser");
    expect([await stateNow(), await charges()]).toEqual([state, charged]);
  });

  it("leads back into the app on a phone", async () => {
    const { paymentPageUrl } = await startPayment({ returnTo: "app" });
    const { headers, body } = await app.inject((await decide(paymentPageUrl, "approve")).headers.location!);
    expect(headers.refresh).toBe("0; url=ebike-tracker://checkout");
    expect(body).toContain('href="ebike-tracker://checkout"');
  });

  it("cannot be paid once it is cancelled", async () => {
    const { id, token, paymentPageUrl, stateNow } = await startPayment();
    expect((await cancel(id, token)).json()).toMatchObject({ state: "cancelled", paymentPageUrl: null });
    await decide(paymentPageUrl, "approve");
    expect([await stateNow(), await charges()]).toEqual(["cancelled", []]);
  });

  it("is paid, for good, when the cancellation comes too late", async () => {
    const { id, token, paymentPageUrl, stateNow } = await startPayment();
    await decide(paymentPageUrl, "approve");
    expect((await cancel(id, token)).json().state).toBe("paid");
    await db.update(demoPayments).set({ status: "declined" });
    await cancel(id, token);
    expect(await stateNow()).toBe("paid");
  });

  it("agrees with the processor whichever of an approval and a cancellation wins", async () => {
    const states = [];
    for (let round = 0; round < 10; round++) {
      const { id, token, paymentPageUrl, stateNow } = await startPayment();
      const approval = new Promise((resolve) => setTimeout(resolve, round)).then(() =>
        decide(paymentPageUrl, "approve"),
      );
      await Promise.all([cancel(id, token), approval, stateNow()]);
      states.push(await stateNow());
    }
    expect(states).not.toContain("pending");
    expect(await charges()).toHaveLength(states.filter((state) => state === "paid").length);
  });

  it("limits how often one buyer has the processor asked", async () => {
    const { id, token } = await startPayment();
    for (let look = 1; look < PENDING_LOOK_RULE.max; look++) await readOrder(id, token);
    expect((await readOrder(id, token)).statusCode).toBe(429);
  });
});

describe("an attempt's key", () => {
  it.each([2, 20])("gives one charge and one order for %i identical requests at once", async (count) => {
    const checkout = sampleCheckout();
    const replies = await Promise.all(Array.from({ length: count }, () => checkOut(checkout)));
    expect(new Set(replies.map(({ body }) => body)).size).toBe(1);
    expect(replies[0]!.json().state).toBe("paid");
    expect(await books()).toEqual(ONE_LOCK);
  });

  it("finds the order whose reply was lost, though the price has changed since", async () => {
    const checkout = sampleCheckout();
    const lost = (await checkOut(checkout)).json();
    await editLock({ priceCents: 1, inStock: false });
    expect((await askOutcome(checkout.attemptKey)).json()).toEqual({ order: lost });
    expect((await checkOut(checkout)).json()).toEqual(lost);
    expect(await books()).toEqual(ONE_LOCK);
  });

  it("is closed by asking, so that a request which arrives late charges nothing", async () => {
    const late = sampleCheckout();
    expect((await askOutcome(late.attemptKey)).json()).toEqual({ order: null });
    expect((await checkOut(late)).json().code).toBe("attemptClosed");
    expect(await books()).toEqual(NOTHING);
  });

  it("is closed by a refusal, so that a copy of the request cannot succeed afterwards", async () => {
    const checkout = sampleCheckout();
    await editLock({ inStock: false });
    await checkOut(checkout);
    await editLock({ inStock: true });
    expect((await checkOut(checkout)).json().code).toBe("attemptClosed");
    expect(await books()).toEqual(NOTHING);
  });

  it("tells the truth when the question races the request", async () => {
    const told = [];
    for (let round = 0; round < 20; round++) {
      const checkout = sampleCheckout();
      const question = new Promise((resolve) => setTimeout(resolve, round / 4)).then(() =>
        askOutcome(checkout.attemptKey),
      );
      const [outcome] = await Promise.all([question, checkOut(checkout)]);
      told.push(outcome.json().order?.state ?? "none");
    }
    expect(await charges()).toHaveLength(told.filter((state) => state === "paid").length);
  });

  it("cannot be used for another cart", async () => {
    const checkout = sampleCheckout();
    await checkOut(checkout);
    const other = { ...checkout, lines: [{ productId: "pannier", qty: 1 }] };
    expect((await checkOut(other)).json().code).toBe("keyReused");
    expect(await books()).toEqual(ONE_LOCK);
  });

  it("can still be followed up, or closed, once new attempts are throttled", async () => {
    const first = sampleCheckout();
    await checkOut(first);
    for (let made = 1; made < CHECKOUT_RULE.max; made++) await checkOut(sampleCheckout({ totalCents: 1 }));
    const throttled = sampleCheckout();
    expect((await checkOut(throttled)).statusCode).toBe(429);
    expect((await askOutcome(throttled.attemptKey)).json()).toEqual({ order: null });
    expect((await checkOut(first)).json().state).toBe("paid");
  });
});

describe("an order", () => {
  it("keeps its own copy of names, prices, currency, contact and address, and not its token", async () => {
    const { attemptKey, contact, address } = sampleCheckout();
    const { id } = (await checkOut(sampleCheckout({ attemptKey }))).json();
    await editLock({ name: "Renamed", priceCents: 1, currency: "JPY", retired: true });
    expect((await readOrder(id, attemptKey)).json()).toEqual({
      id: expect.stringMatching(/^\w{4}-\w{4}-\w{4}$/),
      userId: null,
      lines: [{ productId: "u-lock", qty: 1, name: "Steel U-lock", priceCents: LOCK_CENTS }],
      totalCents: LOCK_CENTS,
      currency: "EUR",
      state: "paid",
      paymentRef: expect.stringMatching(/^demo_/),
      paymentPageUrl: null,
      contact,
      address,
      createdAt: expect.any(Number),
    });
    expect(JSON.stringify(await db.select().from(orders))).not.toContain(attemptKey);
  });

  it("cannot be read, cancelled or even noticed by another guest", async () => {
    const [mine, theirs] = [sampleCheckout({ testCard: "confirm" }), sampleCheckout()];
    const { id } = (await checkOut(mine)).json();
    await checkOut(theirs);
    const absent = await readOrder("2222-2222-2222", theirs.attemptKey);
    for (const reply of [
      await readOrder(id),
      await readOrder(id, theirs.attemptKey),
      await cancel(id),
      await cancel(id, theirs.attemptKey),
    ]) {
      expect([reply.statusCode, reply.body]).toEqual([404, absent.body]);
    }
    expect((await app.inject("/orders")).statusCode).toBe(401);
    expect((await readOrder(id, mine.attemptKey)).json().state).toBe("pending");
  });
});
