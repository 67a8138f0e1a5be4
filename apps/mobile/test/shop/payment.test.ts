import { orders as serverOrders } from "@ebike/server/orders/tables";
import { demoPayments } from "@ebike/server/payments/tables";
import { LOCK_CENTS, sampleCheckout } from "@ebike/server/test/support/sampleCheckout";
import { shopper } from "@ebike/server/test/support/shopper";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";
import { followUpAttempt, pay, readLastAttempt, type Purchase } from "@/storage/shop/attempt";
import { addToCart, readCartLines } from "@/storage/shop/cart";
import { holdOrder, readHeldOrders, readLastAddress } from "@/storage/shop/heldOrders";
import { callOrder } from "@/storage/shop/remoteOrders";
import {
  OFFLINE,
  REPLY_LOST,
  SOUND,
  startSyncRig,
  type SyncingPhone,
  type SyncRig,
  type Wire,
} from "../support/syncingPhone";

let rig: SyncRig;
let phone: SyncingPhone;

const add = (id: string) => phone.store.write((tx) => addToCart(tx, { id, name: id }));
const payForLock = (changes: Partial<Purchase> = {}) => pay(phone.store, phone.http, sampleCheckout(changes));
const attempt = async () => (await phone.store.read(readLastAttempt))!;

async function followUp() {
  phone.wire = SOUND;
  return followUpAttempt(phone.store, phone.http, (await attempt()).key);
}

/** What the processor, the server and the phone each hold. */
async function books() {
  const { db } = rig.server;
  const payments = await db.select().from(demoPayments);
  return {
    charges: payments.filter(({ status }) => status === "paid").map(({ totalCents }) => totalCents),
    server: (await db.select().from(serverOrders)).map(({ state }) => state).sort(),
    phone: (await phone.store.read(readHeldOrders)).map(({ state }) => state).sort(),
    cart: (await phone.store.read(readCartLines)).map(({ productId, qty }) => `${qty} ${productId}`),
  };
}

const PAID_ONCE = { charges: [LOCK_CENTS], server: ["paid"], phone: ["paid"], cart: [] };
const UNTOUCHED = { charges: [], server: [], phone: [], cart: ["1 u-lock"] };

beforeAll(async () => void (rig = await startSyncRig()));
afterAll(() => rig.server.close());
beforeEach(async () => {
  await rig.server.db.delete(serverOrders);
  await rig.server.db.delete(demoPayments);
  phone = await rig.openPhone();
  await add("u-lock");
});

describe("one charge and one order", () => {
  it("for twenty taps at once", async () => {
    await Promise.all(Array.from({ length: 20 }, () => payForLock()));
    expect(await books()).toEqual(PAID_ONCE);
  });

  it("for a tap on a screen that still shows what was just bought", async () => {
    await payForLock();
    await payForLock();
    expect(await books()).toEqual(PAID_ONCE);
  });

  it.each<[string, Wire]>([
    ["is lost", REPLY_LOST],
    ["is a Wi-Fi sign-in page", async (send) => ({ ...(await send()), data: "<h1>Sign in</h1>" })],
  ])("when the reply %s, and the buyer restarts and taps again", async (_, wire) => {
    phone.wire = wire;
    await payForLock();
    phone.wire = SOUND;
    await phone.restart();
    await payForLock();
    expect(await attempt()).toMatchObject({ stage: "unanswered", isOpen: true });
    await followUp();
    expect(await books()).toEqual(PAID_ONCE);
  });

  it("when the phone cannot store the reply", async () => {
    phone.wire = (send) => send().finally(() => phone.sqlite.pragma("query_only = on"));
    await payForLock();
    phone.sqlite.pragma("query_only = off");
    expect((await attempt()).isOpen).toBe(true);
    await followUp();
    expect(await books()).toEqual(PAID_ONCE);
  });

  it("when a request that was given up on arrives after the next one", async () => {
    let arrive = (): Promise<unknown> => Promise.resolve();
    phone.wire = (send, call) => {
      arrive = send;
      return OFFLINE(send, call);
    };
    await payForLock();
    expect(await followUp()).toBeNull();
    await payForLock();
    await expect(arrive()).rejects.toMatchObject({ status: 409 });
    expect(await books()).toEqual(PAID_ONCE);
  });
});

describe("nothing is charged", () => {
  it("when the attempt's key cannot be stored", async () => {
    phone.sqlite.pragma("query_only = on");
    await expect(payForLock()).rejects.toThrow();
    expect(await books()).toEqual(UNTOUCHED);
  });

  it("for a total that is not the server's, and the next try is allowed at once", async () => {
    await payForLock({ totalCents: 100 });
    expect(await attempt()).toMatchObject({ stage: "priceChanged", isOpen: false });
    expect(await books()).toEqual(UNTOUCHED);
  });

  it("for a request that the server cannot read, and asking about it allows the next", async () => {
    await payForLock({ testCard: undefined });
    await followUp();
    expect(await attempt()).toMatchObject({ stage: "attemptClosed", isOpen: false });
    expect(await books()).toEqual(UNTOUCHED);
  });
});

describe("a payment that needs confirming", () => {
  async function startAndApprove() {
    const pending = (await payForLock({ testCard: "confirm" }))!;
    await shopper(rig.server.app).decide(pending.paymentPageUrl!, "approve");
    return pending;
  }

  it("allows no other until it is cancelled", async () => {
    const pending = (await payForLock({ testCard: "confirm" }))!;
    expect(await payForLock()).toBeNull();
    await callOrder(phone.store, phone.http, pending.id, "cancel");
    await payForLock();
    const states = ["cancelled", "paid"];
    expect(await books()).toEqual({ ...PAID_ONCE, server: states, phone: states });
  });

  it("is paid when the cancellation comes too late, and stays so when an old answer follows", async () => {
    const pending = await startAndApprove();
    await callOrder(phone.store, phone.http, pending.id, "cancel");
    const { key } = await attempt();
    await phone.store.write((tx) => holdOrder(tx, key, pending));
    expect(await books()).toEqual(PAID_ONCE);
  });

  it("leaves in the cart what was added meanwhile, however often it is heard to be paid", async () => {
    const pending = await startAndApprove();
    for (const id of ["u-lock", "pannier"]) await add(id);
    await Promise.all([followUp(), followUp(), callOrder(phone.store, phone.http, pending.id, "read")]);
    expect(await books()).toEqual({ ...PAID_ONCE, cart: ["1 u-lock", "1 pannier"] });
  });
});

it("shows neither an account's order nor its address to the next account on the phone", async () => {
  const buyer = await rig.addRider();
  await phone.signIn(buyer);
  expect(await payForLock()).toMatchObject({ userId: buyer.userId });
  expect(await phone.store.read(readLastAddress)).toEqual(sampleCheckout().address);
  await phone.signIn(await rig.addRider());
  expect(await phone.store.read(readHeldOrders)).toEqual([]);
  expect(await phone.store.read(readLastAddress)).toBeNull();
});
