import { randomUUID } from "node:crypto";
import { resolve } from "node:path";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import type { OpenDatabase } from "../../src/database/database";
import { SWITCHES_OFF } from "../../src/demo/switches";
import { loadPaymentModule } from "../../src/payments/paymentModule";
import type { PaymentProcessor } from "../../src/payments/processor";
import { decidePayment, standInProcessor } from "../../src/payments/standIn";
import { installProcessor } from "../support/folderProcessor";
import { freshDatabase } from "../support/freshDatabase";
import { scratchFolder } from "../support/scratchFolder";
import { CONTRACT, type Subject } from "./paymentContract";

const CLAUSES = Object.entries(CONTRACT);

function keepsTheContract(subject: () => Subject | Promise<Subject>) {
  it.each(CLAUSES)("%s", async (_, clause) => clause(await subject()));
}

function loadAfresh(path: string) {
  vi.resetModules();
  return loadPaymentModule(path);
}

async function testModule(): Promise<Subject> {
  const { env, decide } = await installProcessor(await scratchFolder());
  return { load: () => loadAfresh(env.PAYMENT_MODULE!), payOnPage: ({ ref }) => decide(ref, "paid") };
}

describe("the stand-in", () => {
  let opened: OpenDatabase;
  beforeAll(async () => void (opened = await freshDatabase()));
  afterAll(() => opened.close());

  keepsTheContract(() => ({
    async load() {
      const standIn = standInProcessor(opened.db, SWITCHES_OFF);
      return { ...standIn, charge: (payment) => standIn.charge({ ...payment, testCard: "confirm" }) };
    },
    payOnPage: ({ ref }) => decidePayment(opened.db, ref, "paid"),
  }));
});

describe("the module that the fault tests use", () => keepsTheContract(testModule));

// Not PAYMENT_MODULE, which in an operator's shell may hold live keys.
const { CONTRACT_MODULE } = process.env;
if (CONTRACT_MODULE) {
  const path = resolve(CONTRACT_MODULE);
  describe(CONTRACT_MODULE, () =>
    keepsTheContract(async () => ({ ...(await import(path)), load: () => loadAfresh(path) })),
  );
}

describe("the contract", () => {
  const FLAWS: Record<string, (sound: PaymentProcessor) => Partial<PaymentProcessor>> = {
    "charges anew each time": (sound) => ({
      charge: (payment) => sound.charge({ ...payment, orderId: randomUUID() }),
    }),
    "remembers orders only in memory": (sound, salt = randomUUID()) => ({
      charge: (payment) => sound.charge({ ...payment, orderId: payment.orderId + salt }),
    }),
    "only says that it has cancelled": () => ({ cancel: async (ref) => ({ status: "declined", ref }) }),
    "reports paid before the buyer has paid": () => ({ check: async (ref) => ({ status: "paid", ref }) }),
  };

  it.each(Object.entries(FLAWS))("is broken by a module that %s", async (_, flaw) => {
    const subject = await testModule();
    const load = () => subject.load().then((sound) => ({ ...sound, ...flaw(sound) }));
    const runAll = async () => {
      for (const [, clause] of CLAUSES) await clause({ ...subject, load });
    };
    await expect(runAll()).rejects.toMatchObject({ name: "AssertionError" });
  });
});
