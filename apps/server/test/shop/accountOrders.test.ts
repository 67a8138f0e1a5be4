import { sql } from "drizzle-orm";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { orders } from "../../src/orders/tables";
import { sampleCheckout } from "../support/sampleCheckout";
import { shopper } from "../support/shopper";
import { addRider } from "../support/testRider";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
const { app, db } = server;
const guest = shopper(app);
const { contact, address } = sampleCheckout();
afterAll(server.close);
beforeEach(async () => void (await db.execute(sql`truncate orders`)));

async function signedInBuyer() {
  const rider = await addRider(server);
  const calls = shopper(app, rider.token);
  async function buy(testCard = sampleCheckout().testCard) {
    const checkout = sampleCheckout({ testCard });
    return { ...(await calls.checkOut(checkout)).json(), token: checkout.attemptKey };
  }
  return { ...rider, ...calls, buy };
}

describe("a signed-in buyer's orders", () => {
  it("are listed newest first, exported, and read without their tokens", async () => {
    const { buy, call, readOrder, userId } = await signedInBuyer();
    const [failed, paid] = [await buy("declined"), await buy()];
    const listed = (await call("GET", "/orders")).json();
    expect(listed).toMatchObject([{ id: paid.id, userId }, { id: failed.id }]);
    expect((await call("GET", "/export")).json().orders).toEqual(listed);
    expect((await readOrder(paid.id)).json()).toEqual(listed[0]);
  });

  it("are hidden from other accounts and from guests", async () => {
    const [owner, other] = [await signedInBuyer(), await signedInBuyer()];
    const { id } = await owner.buy("confirm");
    for (const reply of [await other.readOrder(id), await other.cancel(id), await guest.readOrder(id)]) {
      expect(reply.statusCode).toBe(404);
    }
    expect((await other.call("GET", "/orders")).json()).toEqual([]);
  });

  it("never include a guest's order that gave the same email", async () => {
    const { email, call } = await signedInBuyer();
    await guest.checkOut(sampleCheckout({ contact: { ...contact, contactEmail: email } }));
    expect((await call("GET", "/orders")).json()).toEqual([]);
  });
});

describe("deleting the account", () => {
  const stored = () => db.select().from(orders).orderBy(orders.state);
  const KEPT = { userId: null, contact, address };
  const ERASED = { userId: null, contact: null, address: null };

  it("keeps paid orders, unlinked, and leaves no contact details in the others", async () => {
    const { buy, call } = await signedInBuyer();
    await buy();
    await buy("declined");
    const [unconfirmed, justConfirmed] = [await buy("confirm"), await buy("confirm")];
    await guest.decide(justConfirmed.paymentPageUrl, "approve");

    expect((await call("DELETE", "/account")).statusCode).toBe(204);

    await guest.decide(unconfirmed.paymentPageUrl, "approve");
    expect((await guest.readOrder(unconfirmed.id, unconfirmed.token)).json()).toMatchObject(ERASED);
    expect(await stored()).toMatchObject([
      { state: "cancelled", ...ERASED },
      { state: "failed", ...ERASED },
      { state: "paid", ...KEPT },
      { state: "paid", ...KEPT },
    ]);
  });

  it("touches nobody else's orders", async () => {
    await (await signedInBuyer()).buy("declined");
    await guest.checkOut(sampleCheckout({ testCard: "declined" }));
    await (await signedInBuyer()).call("DELETE", "/account");
    expect(await stored()).toMatchObject([{ contact }, { contact }]);
  });

  it("goes ahead while the processor is away, and erases an address once its order proves unpaid", async () => {
    const { buy, call } = await signedInBuyer();
    const [refused, approved] = [await buy("confirm"), await buy("confirm")];
    await db.execute(sql`alter table demo_payments rename to away`);
    expect((await call("DELETE", "/account")).statusCode).toBe(204);
    await db.execute(sql`alter table away rename to demo_payments`);

    await guest.decide(refused.paymentPageUrl, "refuse");
    await guest.decide(approved.paymentPageUrl, "approve");
    for (const { token } of [refused, approved]) await guest.askOutcome(token);
    expect(await stored()).toMatchObject([
      { state: "failed", ...ERASED },
      { state: "paid", ...KEPT },
    ]);
  });

  it("does not fail a checkout that arrives at the same moment", async () => {
    for (let round = 0; round < 10; round++) {
      const { buy, call } = await signedInBuyer();
      const [order, deletion] = await Promise.all([buy(), call("DELETE", "/account")]);
      expect([order.state, deletion.statusCode]).toEqual(["paid", 204]);
    }
    expect(await stored()).toMatchObject(Array(10).fill(KEPT));
  });
});
