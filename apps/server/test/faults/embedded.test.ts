import { existsSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { scratchDataDir, scratchFolder } from "../support/scratchFolder";
import { scratchServer } from "../support/scratchServer";
import { spawnServer } from "../support/serverProcess";
import { BEHIND_PROXY, EVENTUALLY, killAmidWrites, missingWrites, startWriters } from "./steadyWriters";

describe.skipIf(process.env.TEST_DATABASE_URL)(
  "faults on the embedded database",
  { timeout: 180_000 },
  () => {
    it("loses nothing acknowledged when the server is killed, and starts again unaided", async () => {
      const env = { DATA_DIR: await scratchDataDir() };
      expect(await missingWrites(env, await killAmidWrites(env))).toEqual([]);
    });

    it("stops cleanly amid writes when asked to", async () => {
      const env = { DATA_DIR: await scratchDataDir(), ...BEHIND_PROXY };
      const server = await scratchServer(env);
      const writers = await startWriters(server.url);
      await writers.untilMoreAcknowledged();
      expect(await server.stop()).toBe(0);
      await writers.stop();
      expect(writers.statuses).not.toContain(500);
      expect(await missingWrites(env, writers.acknowledged)).toEqual([]);
    });

    it("starts after being killed while it was creating the database", async () => {
      const env = { DATA_DIR: await scratchFolder() };
      const first = spawnServer(env);
      const neverListened = expect(first.listening).rejects.toThrow("The server ended");
      await expect.poll(() => existsSync(join(env.DATA_DIR, "demo/database/base")), EVENTUALLY).toBe(true);
      await first.stop("SIGKILL");
      await neverListened;

      const { url } = await scratchServer(env);
      expect((await fetch(`${url}/registrations/DEMO-0001`)).status).toBe(200);
    });
  },
);
