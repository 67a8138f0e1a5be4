import { randomUUID } from "node:crypto";
import type { InjectOptions } from "fastify";
import { afterAll, describe, expect, it } from "vitest";
import { startTestServer } from "../support/testServer";
import { AWKWARD_NUMBERS, AWKWARD_TEXTS, examplesOf, spoiltCopies, type JsonSchema } from "./schemaInputs";

interface Operation {
  parameters?: { name: string; in: "path" | "query" | "header"; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

// The routes come from the server's own document, so a new one is walked without being listed here.
const { app, close } = await startTestServer();
afterAll(close);
const { paths } = (await app.inject("/openapi.json")).json<{
  paths: Record<string, Record<string, Operation>>;
}>();
const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => [method.toUpperCase(), path, operation] as const),
);

let callers = 0;
/** From a new address each time, so that a rate limit does not answer in the route's place. */
const call = (options: InjectOptions) =>
  app.inject({ ...options, remoteAddress: `2001:db8:${(callers++).toString(16)}::1` });

async function newRidersHeaders() {
  const payload = { email: `${randomUUID()}@example.com`, password: "a long test password" };
  const { token } = (await call({ method: "POST", url: "/auth/sign-up", payload })).json();
  return { authorization: `Bearer ${token}` };
}

describe.each(routes)("%s %s", (method, path, { parameters = [], requestBody }) => {
  const bodies = Object.values(requestBody?.content ?? {}).flatMap(({ schema }) => examplesOf(schema));

  function send(
    headers: Record<string, string>,
    payload: string | Buffer | undefined,
    changes: Record<string, string> = {},
  ) {
    const parts = { path: {}, query: {}, header: {} } as Record<string, Record<string, string>>;
    for (const { name, in: place, schema } of parameters) {
      parts[place]![name] = changes[name] ?? encodeURIComponent(String(examplesOf(schema)[0]));
    }
    const query = Object.entries(parts.query!).map((pair) => pair.join("="));
    return call({
      method: method as InjectOptions["method"],
      url: `${path.replace(/\{(.+?)\}/g, (_, name) => parts.path![name]!)}?${query.join("&")}`,
      headers: { "content-type": "application/json", ...parts.header, ...headers },
      payload,
    });
  }

  it.runIf(method !== "GET")("refuses an oversized or malformed body with a 4xx", async () => {
    await call({ method: "POST", url: "/demo/reset" });
    const headers = await newRidersHeaders();
    for (const payload of [
      `"${"x".repeat(8 * 2 ** 20)}"`,
      "[".repeat(4_000) + "]".repeat(4_000),
      '{"a":',
      Buffer.from([0xff, 0xfe, 0]),
    ]) {
      const reply = await send(headers, payload);
      expect([400, 413], reply.body).toContain(reply.statusCode);
      expect(reply.json()).toEqual({ code: expect.any(String), message: expect.any(String) });
    }
  });

  it("does not fail on an awkward value in any field, parameter or token", { timeout: 180_000 }, async () => {
    await call({ method: "POST", url: "/demo/reset" });
    const headers = await newRidersHeaders();
    const failures: string[] = [];
    async function attempt(...request: Parameters<typeof send>) {
      const { statusCode } = await send(...request);
      if (statusCode >= 500) failures.push(JSON.stringify(request.slice(1)).replace(/x{99,}/, "x…"));
    }

    const sound = JSON.stringify(bodies[0]);
    for (const authorization of ["", "Bearer", "Basic é", `Bearer ${"x".repeat(5_000)}`])
      await attempt({ authorization }, sound);
    for (const body of bodies) {
      for (const copy of [...spoiltCopies(body), body]) {
        // A repeated id would be answered as a resend, before the awkward value reached the database.
        await attempt(headers, JSON.stringify(copy).replace(/[0-9a-f-]{36}/g, randomUUID()));
      }
    }
    const texts = [...AWKWARD_TEXTS, ...AWKWARD_NUMBERS, "9".repeat(30)].map(encodeURIComponent);
    for (const { name } of parameters) {
      for (const text of [...texts, "%ff", `1&${name}=2`]) await attempt(headers, sound, { [name]: text });
    }
    await attempt(headers, sound);
    expect(failures).toEqual([]);
  });
});
