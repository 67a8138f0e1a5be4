import { PUSH_PATHS, RECORD_TYPES } from "@ebike/core/sync/recordTypes";
import type { InjectOptions } from "fastify";
import { afterAll, describe, expect, it } from "vitest";
import { sampleRecords } from "./support/sampleRecords";
import { sampleRequest } from "./support/sampleRequest";
import { addRider, PASSWORD, type TestRider } from "./support/testRider";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
afterAll(server.close);

const first = await addRider(server);
const owned = sampleRecords();
const request = sampleRequest();
await first.pushAll(owned);
await first.call("POST", "/service-requests", request);

async function everythingOf(rider: TestRider) {
  return { ...(await rider.call("GET", "/export")).json(), exportedAt: null, page: await rider.pull() };
}
const untouched = await everythingOf(first);
const asFirst = `userId=${first.userId}&ownerId=${first.userId}`;

/** What a second rider, who knows all of the first one's ids, can try on each route. */
const ATTEMPTS: Record<string, (second: TestRider) => Promise<void>> = {
  ...Object.fromEntries(
    RECORD_TYPES.map((type) => [
      `PUT ${PUSH_PATHS[type]}`,
      async (second: TestRider) => {
        const stamped = (updatedAt: number) =>
          owned[type].map((record) => ({
            ...record,
            updatedAt,
            ownerId: first.userId,
            userId: first.userId,
          }));
        // An older version would be answered with the stored one, and a newer one would replace it.
        for (const body of [
          { records: stamped(1) },
          { records: stamped(Date.now()) },
          { deleted: stamped(1) },
        ])
          expect(await second.push(type, body)).toMatchObject({ [type]: [], deleted: [] });
      },
    ]),
  ),
  "GET /sync": async (second) => {
    expect((await second.call("GET", `/sync?${asFirst}`)).json()).toMatchObject({ bikes: [], cursor: 0 });
    const own = sampleRecords();
    await second.pushAll(own);
    expect((await second.call("GET", `/sync?${asFirst}`)).json()).toMatchObject(own);
  },
  "GET /export": async (second) => {
    await second.push("bikes", { records: owned.bikes });
    const file = (await second.call("GET", `/export?${asFirst}`)).json();
    expect(file).toMatchObject({ readings: [], serviceRecords: [], impactSettings: [], serviceRequests: [] });
  },
  "DELETE /account": async (second) => {
    await second.pushAll(owned);
    expect((await second.call("DELETE", `/account?${asFirst}`)).statusCode).toBe(204);
  },
  "POST /auth/sign-up": async (second) => {
    const reply = await second.call("POST", "/auth/sign-up", { email: first.email, password: "taken over" });
    expect(reply.statusCode).toBe(409);
  },
  "POST /auth/sign-in": async (second) => {
    const reply = await second.call("POST", "/auth/sign-in", { email: first.email, password: "taken over" });
    expect(reply.statusCode).toBe(401);
  },
  "POST /auth/sign-out": async (second) => {
    expect((await second.call("POST", "/auth/sign-out", { userId: first.userId })).statusCode).toBe(204);
  },
  "POST /auth/recovery-code": resetWithOwnCode,
  "POST /auth/recover": resetWithOwnCode,
  "POST /service-requests": async (second) => {
    const reply = await second.call("POST", "/service-requests", { ...request, contactName: "Second Rider" });
    expect(reply.json()).toEqual({ id: request.id });
    await second.call("DELETE", "/account");
  },
};

async function resetWithOwnCode(second: TestRider) {
  const target = { email: first.email, userId: first.userId, password: PASSWORD };
  const { recoveryCode } = (await second.call("POST", "/auth/recovery-code", target)).json();
  expect((await second.call("POST", "/auth/recover", { ...target, recoveryCode })).statusCode).toBe(401);
}

const { paths } = (await server.app.inject("/openapi.json")).json<{ paths: Record<string, object> }>();
const routes = Object.entries(paths)
  .filter(([path]) => /^\/(auth|sync|account|export|service-requests)/.test(path))
  .flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );

describe("a second rider", () => {
  it("is tried on every route that holds riders' records", () => {
    expect(Object.keys(ATTEMPTS).sort()).toEqual(routes.sort());
    expect(untouched).toMatchObject({ ...owned, serviceRequests: [{ id: request.id }] });
  });

  it.each(Object.entries(ATTEMPTS))("cannot read, change or delete through %s", async (_route, attempt) => {
    await attempt(await addRider(server));
    expect(await everythingOf(first)).toEqual(untouched);
  });
});

it.each(routes.filter((route) => /\/(sync|account|export|auth\/recovery-code)/.test(route)))(
  "%s answers 401 without a sound token",
  async (route) => {
    const [method, url] = route.split(" ") as [InjectOptions["method"], string];
    const second = await addRider(server);
    const relabelled = second.token.replace(second.userId, first.userId);
    for (const authorization of ["", first.token, `Bearer ${first.userId}`, `Bearer ${relabelled}`]) {
      const reply = await server.app.inject({ method, url, headers: { authorization } });
      expect([reply.statusCode, reply.json().code]).toEqual([401, "signedOut"]);
    }
  },
);
