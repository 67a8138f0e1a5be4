import { sql } from "drizzle-orm";
import pg from "pg";
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { isDatabaseAway } from "../../src/database/failures";
import { openPostgres } from "../../src/database/postgres";
import { REQUEST_RULE } from "../../src/requests/routes";
import { queryPostgres } from "../support/freshDatabase";
import { startPostgresCluster, type PostgresCluster } from "../support/postgresCluster";
import { postRequest, sampleRequest } from "../support/sampleRequest";
import { scratchServer } from "../support/scratchServer";
import { runCli } from "../support/serverProcess";
import { BEHIND_PROXY, EVENTUALLY, killAmidWrites, missingWrites, startWriters } from "./steadyWriters";

// These stop their PostgreSQL, so they run one of their own beside the one that the other tests share.
describe.runIf(process.env.TEST_DATABASE_URL)("faults on PostgreSQL", { timeout: 180_000 }, () => {
  let cluster: PostgresCluster;
  beforeAll(async () => {
    cluster = await startPostgresCluster();
  });
  afterAll(() => cluster.destroy());

  it("loses nothing acknowledged when the server is killed", async () => {
    const env = { DATABASE_URL: await cluster.createDatabase() };
    expect(await missingWrites(env, await killAmidWrites(env))).toEqual([]);
  });

  it.each(["fast", "immediate"] as const)(
    "answers 503 through a %s stop, then recovers unaided",
    async (mode) => {
      const env = { DATABASE_URL: await cluster.createDatabase(), ...BEHIND_PROXY };
      const { url } = await scratchServer(env);
      const writers = await startWriters(url);
      await writers.untilMoreAcknowledged();

      await cluster.stop(mode);
      await expect.poll(() => writers.statuses, EVENTUALLY).toContain(503);
      const whileAway = await fetch(`${url}/health`);
      await cluster.start();
      await writers.untilMoreAcknowledged();
      await writers.stop();

      expect([whileAway.status, (await fetch(`${url}/health`)).status]).toEqual([503, 200]);
      expect(writers.statuses).toEqual(new Set([200, 201, 503]));
      expect(await missingWrites(env, writers.acknowledged)).toEqual([]);
    },
  );

  it("keeps its pool when connections are lost just as transactions begin", async () => {
    const { db, close } = await openPostgres(await cluster.createDatabase());
    onTestFinished(close);
    const pool = (db as unknown as { $client: pg.Pool }).$client;
    const transaction = () => db.transaction((tx) => tx.execute(sql`select 1 as one`));
    for (let lost = 0; lost <= pool.options.max; lost++) {
      pool.once("acquire", (client) => (client as unknown as pg.Client).connection.stream.destroy());
      expect(await transaction().catch(isDatabaseAway)).toBe(true);
    }
    expect((await transaction()).rows).toEqual([{ one: 1 }]);
  });

  it("commits the next write after giving up on a transaction that was kept waiting", async () => {
    const url = await cluster.createDatabase();
    const { db, close } = await openPostgres(url);
    onTestFinished(close);
    const staff = new pg.Client(url);
    await staff.connect();
    await staff.query("begin; lock table users");

    const stuck = db.transaction((tx) => {
      vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] }).setTimerTickMode("nextTimerAsync");
      return tx.execute(sql`select from users`);
    });
    expect(await stuck.catch(isDatabaseAway).finally(vi.useRealTimers)).toBe(true);
    await staff.end();

    await db.execute(sql`insert into rate_windows values ('acknowledged', 1, 0)`);
    expect(await queryPostgres(url, "select key from rate_windows")).toEqual([{ key: "acknowledged" }]);
  });

  it("says so when it cannot connect at the start", async () => {
    const result = await runCli(["serve"], { DATABASE_URL: `${cluster.url}_absent` });
    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/Cannot connect.*does not exist/),
    });
  });

  it("behaves as one when two processes start together on an empty database", async () => {
    const env = { DATABASE_URL: await cluster.createDatabase() };
    const servers = await Promise.all([scratchServer(env), scratchServer(env)]);
    const sendToBoth = async (requests: ReturnType<typeof sampleRequest>[]) => {
      const replies = await Promise.all(
        requests.map((request, at) => postRequest(servers[at % 2]!.url, request)),
      );
      return replies.filter(({ ok }) => ok).length;
    };

    expect(await sendToBoth(Array(20).fill(sampleRequest()))).toBe(20);
    expect(await queryPostgres(env.DATABASE_URL, "select id from service_requests")).toHaveLength(1);

    await fetch(`${servers[0].url}/demo/reset`, { method: "POST" });
    expect(await sendToBoth(Array.from({ length: 2 * REQUEST_RULE.max }, () => sampleRequest()))).toBe(
      REQUEST_RULE.max,
    );
  });

  it("migrates once when many connect at the same moment", async () => {
    const url = await cluster.createDatabase();
    await Promise.all(Array.from({ length: 6 }, async () => (await openPostgres(url)).close()));
    const repeats = "select hash from drizzle.__drizzle_migrations group by hash having count(*) > 1";
    expect(await queryPostgres(url, repeats)).toEqual([]);
  });
});
