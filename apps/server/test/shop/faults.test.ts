import { join } from "node:path";
import { describe, expect, it, onTestFinished } from "vitest";
import { installProcessor } from "../support/folderProcessor";
import { createPostgresDatabase, queryPostgres } from "../support/freshDatabase";
import { sampleCheckout } from "../support/sampleCheckout";
import { scratchDataDir, scratchFolder } from "../support/scratchFolder";
import { scratchServer } from "../support/scratchServer";
import { runCli } from "../support/serverProcess";

const { TEST_DATABASE_URL } = process.env;

const liveCheckout = () => sampleCheckout({ lines: [{ productId: "lock-1", qty: 1 }], testCard: undefined });

async function post(url: string, body: object) {
  const headers = { "content-type": "application/json" };
  return (await fetch(url, { method: "POST", headers, body: JSON.stringify(body) })).json();
}

async function databaseSettings(): Promise<Record<string, string>> {
  if (!TEST_DATABASE_URL) return { DATA_DIR: await scratchDataDir(["live"]) };
  const { url, drop } = await createPostgresDatabase(TEST_DATABASE_URL);
  onTestFinished(async () => void (await drop()));
  return { DATABASE_URL: url };
}

/** Real server processes, outside demo mode, with a processor whose books they cannot lose. */
async function openShop() {
  const bank = await installProcessor(await scratchFolder());
  const env = { ...bank.env, ...(await databaseSettings()) };
  await runCli(
    ["catalogue", "import", "--products", join(import.meta.dirname, "../fixtures/products.json")],
    env,
  );
  const paidOrders = async () => (await runCli(["orders", "--csv"], env)).stdout.trim().split("\n").slice(1);
  return { bank, env, paidOrders, start: () => scratchServer(env, []) };
}

describe("one charge and one order", { timeout: 180_000 }, () => {
  it.each([
    ["between the charge and its record", "dieAfter", ["4990 EUR"]],
    ["between storing the order and the charge", "dieBefore", []],
  ] as const)("when the server is killed %s", async (_, death, chargedAtDeath) => {
    const { bank, start, paidOrders } = await openShop();
    const checkout = liveCheckout();
    await bank.behave(death);
    const doomed = await start();
    await expect(post(`${doomed.url}/checkout`, checkout)).rejects.toThrow("fetch failed");
    await doomed.stop("SIGKILL");
    expect([await bank.charges(), await paidOrders()]).toEqual([chargedAtDeath, []]);

    await bank.behave("pay");
    const { url } = await start();
    const { order } = await post(`${url}/checkout/outcome`, { attemptKey: checkout.attemptKey });
    expect(await post(`${url}/checkout`, checkout)).toEqual({ ...order, state: "paid" });
    expect([await bank.charges(), await paidOrders()]).toEqual([
      ["4990 EUR"],
      [expect.stringContaining(order.id)],
    ]);
  });

  it.runIf(TEST_DATABASE_URL)("when two processes on one PostgreSQL share the requests", async () => {
    const { bank, env, start } = await openShop();
    await bank.behave("pay");
    const urls = (await Promise.all([start(), start()])).map(({ url }) => url);
    const books = async () => [
      (await bank.charges()).length,
      (await queryPostgres(env.DATABASE_URL!, "select id from orders")).length,
    ];

    for (let round = 1; round <= 2; round++) {
      const checkout = liveCheckout();
      const replies = await Promise.all(
        Array.from({ length: 20 }, (_, at) => post(`${urls[at % 2]}/checkout`, checkout)),
      );
      expect(replies).toEqual(Array(20).fill({ ...replies[0], state: "paid" }));
      expect(await books()).toEqual([round, round]);
    }

    // One process is asked what became of an attempt just as the other receives it.
    let toldPaid = 2;
    for (let round = 0; round < 20; round++) {
      const checkout = liveCheckout();
      const asked = new Promise((resolve) => setTimeout(resolve, round / 2)).then(() =>
        post(`${urls[1]}/checkout/outcome`, { attemptKey: checkout.attemptKey }),
      );
      const [{ order }, reply] = await Promise.all([asked, post(`${urls[0]}/checkout`, checkout)]);
      expect(reply).toMatchObject(order ?? { code: "attemptClosed" });
      if (order) toldPaid++;
    }
    expect(await books()).toEqual([toldPaid, toldPaid]);
  });
});
