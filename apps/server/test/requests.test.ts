import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";
import { REQUEST_RULE } from "../src/requests/routes";
import { serviceRequests } from "../src/requests/tables";
import { sampleRequest } from "./support/sampleRequest";
import { startTestServer, type TestServer } from "./support/testServer";

let now = Date.parse("2027-01-06T12:00:00Z");
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ clock: () => now });
});
afterAll(() => server.close());
beforeEach(async () => {
  now += REQUEST_RULE.windowMs;
  await server.db.delete(serviceRequests);
});

const send = (payload: object, headers = {}) =>
  server.app.inject({ method: "POST", url: "/service-requests", payload, headers });
const stored = () => server.db.select().from(serviceRequests);

describe("POST /service-requests", () => {
  it("stores a guest's request with its snapshot of the bike", async () => {
    const { bike, ...fields } = sampleRequest();
    const reply = await send({ ...fields, bike });
    expect([reply.statusCode, reply.json()]).toEqual([201, { id: fields.id }]);
    expect(await stored()).toEqual([{ ...fields, ...bike, userId: null, receivedAt: new Date(now) }]);
  });

  it("keeps the first version when an id is sent again, and reveals nothing of it", async () => {
    const request = sampleRequest();
    await send(request);
    const reply = await send({ ...request, contactName: "Another Rider" });
    expect([reply.statusCode, reply.json()]).toEqual([200, { id: request.id }]);
    expect(await stored()).toMatchObject([{ contactName: "Test Rider" }]);
  });

  it("stores one of twenty copies sent at once", async () => {
    const request = sampleRequest();
    const replies = await Promise.all(Array.from({ length: 20 }, () => send(request)));
    expect(replies.filter(({ statusCode }) => statusCode >= 300)).toEqual([]);
    expect(await stored()).toHaveLength(1);
  });

  it("accepts a preferred date that passed in the queue", async () => {
    expect((await send(sampleRequest({ preferredDate: "2026-01-01" }))).statusCode).toBe(201);
  });

  it("treats a stale token as a guest", async () => {
    expect((await send(sampleRequest(), { authorization: "Bearer no-longer-valid" })).statusCode).toBe(201);
    expect(await stored()).toMatchObject([{ userId: null }]);
  });

  it("names the field that it refuses", async () => {
    const reply = await send(sampleRequest({ contactEmail: "nobody" }));
    expect(reply.statusCode).toBe(400);
    expect(reply.json()).toEqual({ code: "invalidInput", message: "contactEmail: Invalid email address" });
    expect(await stored()).toEqual([]);
  });

  it("throttles new requests with 503, but not a resend", async () => {
    const first = sampleRequest();
    await send(first);
    for (let sent = 1; sent < REQUEST_RULE.max; sent++) await send(sampleRequest());

    const oneTooMany = sampleRequest();
    const throttled = await send(oneTooMany);
    expect([throttled.statusCode, throttled.json().code]).toEqual([503, "rateLimited"]);
    expect(throttled.headers["retry-after"]).toBe("600");
    expect((await send(first)).statusCode).toBe(200);

    now += REQUEST_RULE.windowMs;
    expect((await send(oneTooMany)).statusCode).toBe(201);
  });
});
