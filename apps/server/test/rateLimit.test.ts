import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";
import { LOOK_UP_RULE } from "../src/catalogue/routes";
import { clientAddress } from "../src/rateLimit/clientAddress";
import { rateLimiter } from "../src/rateLimit/limiter";
import { rateWindows } from "../src/rateLimit/tables";
import { startTestServer, type TestServer } from "./support/testServer";

let now = Date.parse("2027-01-06T12:00Z");
const clock = () => now;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.close());
beforeEach(async () => {
  await server.db.delete(rateWindows);
});

const threeAMinute = (name = "test") =>
  rateLimiter({ db: server.db, clock }, { name, max: 3, windowMs: 60_000 });

async function allowedOf(attempts: number, subject: string, limiter = threeAMinute()) {
  const results = await Promise.allSettled(Array.from({ length: attempts }, () => limiter.take(subject)));
  return results.filter(({ status }) => status === "fulfilled").length;
}

describe("rateLimiter", () => {
  it("allows exactly the limit from attempts made at once, for each subject and rule", async () => {
    expect(await allowedOf(20, "a")).toBe(3);
    expect(await allowedOf(20, "b")).toBe(3);
    expect(await allowedOf(20, "a", threeAMinute("another"))).toBe(3);
  });

  it("says how long to wait, and refused attempts do not lengthen the wait", async () => {
    await allowedOf(3, "a");
    now += 45_000;
    await expect(threeAMinute().take("a")).rejects.toMatchObject({
      status: 429,
      headers: { "retry-after": "15" },
    });
    now += 15_000;
    expect(await allowedOf(4, "a")).toBe(3);
  });

  it("starts afresh after a reset", async () => {
    await allowedOf(3, "a");
    await threeAMinute().reset("a");
    expect(await allowedOf(4, "a")).toBe(3);
  });

  it("stores no subject, and sweeps ended windows away", async () => {
    vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
    onTestFinished(() => void vi.useRealTimers());
    onTestFinished((await startTestServer({ db: server.db, clock })).close);
    await allowedOf(1, "rider@example.com");
    expect(await server.db.select().from(rateWindows)).toEqual([
      { key: expect.not.stringContaining("rider"), uses: 1, endsAt: now + 60_000 },
    ]);
    now += 600_000;
    vi.advanceTimersByTime(600_000);
    await expect.poll(() => server.db.select().from(rateWindows), { timeout: 10_000 }).toEqual([]);
  });
});

describe("whom a look-up counts against", () => {
  async function statusesFor({ app }: TestServer, spent: string, forwarded: string[]) {
    const lookUp = (address: string) =>
      app.inject({ url: "/registrations/DEMO-0001", headers: { "x-forwarded-for": address } });
    await lookUp(spent);
    await server.db.update(rateWindows).set({ uses: LOOK_UP_RULE.max });
    return (await Promise.all(forwarded.map(lookUp))).map(({ statusCode }) => statusCode);
  }

  it("is the connection's address when no proxy is trusted", async () => {
    expect(await statusesFor(server, "192.0.2.1", ["192.0.2.2"])).toEqual([429]);
  });

  it("is the address that the trusted proxy saw", async () => {
    const proxied = await startTestServer({
      db: server.db,
      clock,
      env: { TRUSTED_PROXY: "::1, 127.0.0.0/8" },
    });
    onTestFinished(proxied.close);
    expect(
      await statusesFor(proxied, "192.0.2.1", ["192.0.2.1", "192.0.2.2", "192.0.2.2, 192.0.2.1"]),
    ).toEqual([429, 200, 429]);
  });

  it("is one subscriber across an IPv6 /64, and across both spellings of IPv4", () => {
    const of = (ip: string) => clientAddress({ ip });
    expect(of("2001:db8:0:1::1")).toBe(of("2001:DB8:0:1:ffff::2"));
    expect(of("2001:db8:0:1::1")).not.toBe(of("2001:db8:0:2::1"));
    expect(of("::ffff:192.0.2.1")).toBe(of("192.0.2.1"));
  });
});
