import { parse } from "csv-parse/sync";
import { sql } from "drizzle-orm";
import { afterAll, beforeEach, expect, it } from "vitest";
import { sampleCheckout } from "../support/sampleCheckout";
import { shopper } from "../support/shopper";
import { runStaffCommand } from "../support/staffCommand";
import { startTestServer } from "../support/testServer";

let now = Date.now();
const { app, db, close } = await startTestServer({ clock: () => now });
afterAll(close);
const { checkOut, decide, askOutcome } = shopper(app);

beforeEach(async () => {
  now = Date.parse("2027-01-06T23:50");
  await db.execute(sql`truncate orders`);
});

const printed = async (...options: string[]) => (await runStaffCommand(db, ["orders", ...options])).stdout;
const rows = async (...options: string[]) =>
  parse(await printed("--csv", ...options), { bom: true, columns: true });

it("lists paid orders with their addresses, and no others", async () => {
  await checkOut(sampleCheckout({ testCard: "declined" }));
  await checkOut(sampleCheckout({ testCard: "confirm" }));
  expect(await printed()).toBe("No paid orders.\n");
  const { id, paymentRef } = (await checkOut(sampleCheckout())).json();
  expect(await rows()).toEqual([
    {
      Paid: "2027-01-06 23:50",
      Order: id,
      Items: "1 x Steel U-lock (u-lock)",
      Total: "49.90",
      Currency: "EUR",
      Name: "Test Rider",
      Address: "1 Test Street",
      City: "Testville",
      Region: "",
      Postcode: "1234 AB",
      Country: "Netherlands",
      Email: "rider@example.com",
      Phone: "'+1 202 555 0101",
      Payment: paymentRef,
    },
  ]);
});

it("counts --since from the payment, so an order confirmed after midnight is not missed", async () => {
  await checkOut(sampleCheckout());
  const late = sampleCheckout({ testCard: "confirm" });
  const { id, paymentPageUrl } = (await checkOut(late)).json();
  now += 20 * 60_000;
  await decide(paymentPageUrl, "approve");
  await askOutcome(late.attemptKey);
  expect(await rows("--since", "2027-01-07")).toMatchObject([{ Order: id }]);
});

it("keeps a buyer's text as text in a terminal and a spreadsheet", async () => {
  const { address } = sampleCheckout();
  await checkOut(sampleCheckout({ address: { ...address, line1: "=1+1", city: "Red\u001b[31m\nTown" } }));
  expect(await rows()).toMatchObject([{ Address: "'=1+1" }]);
  expect(await printed()).toContain("Red [31m Town");
});

it("writes a currency with no decimals as it is", async () => {
  await checkOut(sampleCheckout());
  await db.execute(sql`update orders set currency = 'JPY'`);
  expect(await rows()).toMatchObject([{ Total: "4990", Currency: "JPY" }]);
});
