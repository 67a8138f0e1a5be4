import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { dedicate } from "../src/demo/purpose";
import { rateWindows } from "../src/rateLimit/tables";
import { startTestServer, type TestServer } from "./support/testServer";

let demo: TestServer;
let live: TestServer;
beforeAll(async () => {
  demo = await startTestServer();
  live = await startTestServer({ demo: false });
});
afterAll(() => Promise.all([demo.close(), live.close()]));

const setSwitches = ({ app }: TestServer, payload: object) =>
  app.inject({ method: "PUT", url: "/demo/switches", payload });
const reset = ({ app }: TestServer) => app.inject({ method: "POST", url: "/demo/reset" });

describe("the demo's switches", () => {
  it("change one at a time, and a misspelt one is refused", async () => {
    await setSwitches(demo, { decline: true });
    expect((await setSwitches(demo, { outOfStock: true })).json()).toEqual({
      offline: false,
      decline: true,
      outOfStock: true,
    });
    expect((await setSwitches(demo, { ofline: true })).statusCode).toBe(400);
  });

  it("take the API offline until a reset, which also clears the rate limits", async () => {
    await demo.app.inject("/registrations/DEMO-0001");
    await setSwitches(demo, { offline: true });
    expect((await demo.app.inject("/models")).statusCode).toBe(503);
    expect((await demo.app.inject("/health")).statusCode).toBe(200);

    expect((await reset(demo)).json()).toEqual({ offline: false, decline: false, outOfStock: false });
    expect((await demo.app.inject("/models")).statusCode).toBe(200);
    expect(await demo.db.$count(rateWindows)).toBe(0);
  });

  it("do not exist outside demo mode", async () => {
    expect((await setSwitches(live, { offline: true })).statusCode).toBe(404);
    expect((await reset(live)).statusCode).toBe(404);
    expect((await live.app.inject("/openapi.json")).body).not.toContain("/demo");
  });
});

describe("a database's purpose", () => {
  it("keeps the demo out of a real database", async () => {
    await expect(dedicate(live.db, "demo", Date.now)).rejects.toThrow("holds real data");
    expect((await live.app.inject("/models")).json()).toEqual([]);
  });

  it("keeps a real server off the demo's database", async () => {
    await expect(dedicate(demo.db, "live", Date.now)).rejects.toThrow("holds the demo's data");
  });

  it("seeds once, so a later start moves no sale date", async () => {
    const before = (await demo.app.inject("/registrations/DEMO-0003")).json();
    await dedicate(demo.db, "demo", () => Date.now() + 9e9);
    expect((await demo.app.inject("/registrations/DEMO-0003")).json()).toEqual(before);
  });
});
