import { setTimeout as sleep } from "node:timers/promises";
import { sessionSchema } from "@ebike/core/schemas/account";
import { expect, onTestFinished } from "vitest";
import { sampleBike, sampleReading } from "../support/sampleRecords";
import { sampleRequest } from "../support/sampleRequest";
import { scratchServer } from "../support/scratchServer";
import { PASSWORD } from "../support/testRider";

const WRITERS = 12;
const BIKE = sampleBike();
const CREDENTIALS = { email: "rider@example.com", password: PASSWORD };
export const EVENTUALLY = { timeout: 60_000, interval: 10 };

/** The test stands in for a proxy, so that each call comes from another address and none is throttled. */
export const BEHIND_PROXY = { TRUSTED_PROXY: "127.0.0.1" };

let calls = 0;

/** Signs the one rider in, and gives the way to call as them. */
async function riderOn(url: string) {
  let token = "";
  const call = (method: string, path: string, body?: object) =>
    fetch(url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        authorization: `Bearer ${token}`,
        "content-type": "application/json",
        "x-forwarded-for": `2001:db8:${(calls++ % 0x10000).toString(16)}::1`,
      },
    });
  const signUp = await call("POST", "/auth/sign-up", CREDENTIALS);
  const signIn = signUp.ok ? signUp : await call("POST", "/auth/sign-in", CREDENTIALS);
  ({ token } = sessionSchema.parse(await signIn.json()));
  return call;
}

/**
 * Sends service requests, which are one statement, and readings, which are a transaction, without a pause.
 * Notes the ids that were acknowledged.
 */
export async function startWriters(url: string, acknowledged: string[] = []) {
  const call = await riderOn(url);
  await call("PUT", "/sync/bikes", { records: [BIKE] });
  const statuses = new Set<number>();
  let writing = true;
  const writers = Array.from({ length: WRITERS }, async (_, writer) => {
    while (writing) {
      const sent = writer % 2 ? sampleRequest() : sampleReading(BIKE.id);
      const sending =
        writer % 2
          ? call("POST", "/service-requests", sent)
          : call("PUT", "/sync/readings", { records: [sent] });
      const reply = await sending.catch(() => null);
      if (reply) statuses.add(reply.status);
      if (reply?.ok) acknowledged.push(sent.id);
      else await sleep(10);
    }
  });
  async function stop() {
    writing = false;
    await Promise.all(writers);
  }
  onTestFinished(stop);
  return {
    acknowledged,
    statuses,
    stop,
    untilMoreAcknowledged: () =>
      expect.poll(() => acknowledged.length, EVENTUALLY).toBeGreaterThan(acknowledged.length + 100),
  };
}

/** Those of the ids that a newly started server does not have. */
export async function missingWrites(env: Record<string, string>, ids: string[]): Promise<string[]> {
  const call = await riderOn((await scratchServer(env)).url);
  const held = await (await call("GET", "/export")).text();
  return ids.filter((id) => !held.includes(id));
}

/** Starts a server and kills it amid writes, three times over. Gives the ids that it acknowledged. */
export async function killAmidWrites(env: Record<string, string>): Promise<string[]> {
  const acknowledged: string[] = [];
  for (let round = 0; round < 3; round++) {
    const server = await scratchServer({ ...env, ...BEHIND_PROXY });
    const writers = await startWriters(server.url, acknowledged);
    await writers.untilMoreAcknowledged();
    await server.stop("SIGKILL");
    await writers.stop();
  }
  return acknowledged;
}
