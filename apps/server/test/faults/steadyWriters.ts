import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished } from "vitest";
import { postRequest, sampleRequest } from "../support/sampleRequest";
import { scratchServer } from "../support/scratchServer";
import { runCli } from "../support/serverProcess";

const WRITERS = 12;
export const EVENTUALLY = { timeout: 60_000, interval: 10 };

/** The test stands in for a proxy, so that each write comes from another rider and none is throttled. */
export const BEHIND_PROXY = { TRUSTED_PROXY: "127.0.0.1" };

let riders = 0;

/** Sends service requests without a pause, and notes which were acknowledged. */
export function startWriters(url: string, acknowledged: string[] = []) {
  const statuses = new Set<number>();
  let writing = true;
  const writers = Array.from({ length: WRITERS }, async () => {
    while (writing) {
      const request = sampleRequest();
      const from = `2001:db8:${(riders++ % 0x10000).toString(16)}::1`;
      const reply = await postRequest(url, request, { "x-forwarded-for": from }).catch(() => null);
      if (reply) statuses.add(reply.status);
      if (reply?.ok) acknowledged.push(request.id);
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

export async function missingRequests(env: Record<string, string>, ids: string[]): Promise<string[]> {
  const { stdout } = await runCli(["requests", "--demo"], env);
  return ids.filter((id) => !stdout.includes(id));
}

/** Starts a server and kills it amid writes, three times over. Gives the ids that it acknowledged. */
export async function killAmidWrites(env: Record<string, string>): Promise<string[]> {
  const acknowledged: string[] = [];
  for (let round = 0; round < 3; round++) {
    const server = await scratchServer({ ...env, ...BEHIND_PROXY });
    const writers = startWriters(server.url, acknowledged);
    await writers.untilMoreAcknowledged();
    await server.stop("SIGKILL");
    await writers.stop();
  }
  return acknowledged;
}
