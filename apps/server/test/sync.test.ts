import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import type { Page } from "@ebike/core/schemas/sync";
import { ACCOUNT_BYTES, PAGE_BYTES, PAGE_RECORDS, PUSH_RECORDS } from "@ebike/core/sync/limits";
import { eq } from "drizzle-orm";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { users } from "../src/accounts/tables";
import { records } from "../src/sync/tables";
import { acceptPush } from "../src/sync/writing";
import { sampleBike, sampleReading, sampleRecords } from "./support/sampleRecords";
import { addRider, type TestRider } from "./support/testRider";
import { startTestServer } from "./support/testServer";

const DAY = 86_400_000;
const NOTHING = {
  bikes: [],
  serviceItems: [],
  readings: [],
  serviceRecords: [],
  impactSettings: [],
  deleted: [],
};

let now = Date.parse("2027-01-06T12:00:00Z");
const clock = () => now;
const server = await startTestServer({ clock });
afterAll(server.close);

let rider: TestRider;
beforeEach(async () => {
  rider = await addRider(server, now);
});

async function pullPages(after = 0): Promise<Page[]> {
  const page = await rider.pull(after);
  return page.hasMore ? [page, ...(await pullPages(page.cursor))] : [page];
}

describe("pushing", () => {
  it("keeps every type of record exactly, and a repeated batch changes nothing", async () => {
    const set = sampleRecords();
    set.readings[0]!.readingKm = 123.4 * 1.609344;
    await rider.pushAll(set);
    await rider.pushAll(set);
    expect(await rider.pull()).toEqual({ ...set, deleted: [], cursor: 9, hasMore: false });
    expect(await rider.pull(9)).toEqual({ ...NOTHING, cursor: 9, hasMore: false });
  });

  it("lets the newer version win, and hands it to the loser", async () => {
    const older = sampleBike();
    const newer = { ...older, name: "Newer", updatedAt: older.updatedAt + 1 };
    expect(await rider.push("bikes", { records: [newer] })).toEqual({
      ...NOTHING,
      cursorBefore: 0,
      cursor: 1,
    });
    expect(await rider.push("bikes", { records: [older] })).toMatchObject({ bikes: [newer], cursor: 1 });
  });

  it("breaks a tie the same way in either order, and within a batch", async () => {
    const a = sampleBike({ name: "A" });
    const b = { ...a, name: "B" };
    for (const batches of [[[a], [b]], [[b], [a]], [[a, b]], [[b, a]]]) {
      const other = await addRider(server, now);
      for (const batch of batches) await other.push("bikes", { records: batch });
      expect((await other.pull()).bikes).toEqual([b]);
    }
  });

  it("clamps a stamp from the future, so that a later edit still wins, even over a resend", async () => {
    const fast = sampleBike({ updatedAt: now + DAY });
    expect((await rider.push("bikes", { records: [fast] })).bikes).toEqual([{ ...fast, updatedAt: now }]);
    const later = { ...fast, name: "Later", updatedAt: (now += 1_000) };
    await rider.push("bikes", { records: [later] });
    for (const wait of [1_000, 2 * DAY]) {
      now += wait;
      expect((await rider.push("bikes", { records: [fast] })).bikes).toEqual([later]);
    }
  });

  it("keeps the second of two clamped edits that arrive in one millisecond", async () => {
    const first = sampleBike({ name: "Z", updatedAt: now + DAY });
    await rider.push("bikes", { records: [first] });
    await rider.push("bikes", { records: [{ ...first, name: "A", updatedAt: now + DAY + 1 }] });
    expect((await rider.pull()).bikes).toMatchObject([{ name: "A", updatedAt: now + 1 }]);
  });

  it("refuses a whole batch for one bad record, and names it", async () => {
    const reply = await rider.call("PUT", "/sync/bikes", {
      records: [sampleBike(), sampleBike({ name: "" })],
    });
    expect([reply.statusCode, reply.json().message]).toEqual([
      400,
      expect.stringMatching(/^records\/1\/name/),
    ]);
    expect((await rider.pull()).bikes).toEqual([]);
  });

  it("refuses a list under another name rather than ignoring it", async () => {
    expect((await rider.call("PUT", "/sync/bikes", { bikes: [sampleBike()] })).statusCode).toBe(400);
  });

  it("refuses a service item whose id does not derive from its bike and kind", async () => {
    const item = { ...sampleRecords().serviceItems[0], id: randomUUID() };
    expect((await rider.call("PUT", "/sync/service-items", { records: [item] })).statusCode).toBe(400);
  });

  it.each([
    { records: Array(PUSH_RECORDS + 1).fill({}) },
    { records: [{ makerModel: { schedule: Array(100_000).fill({}) } }] },
  ])("refuses a crowded body before checking it", async (body) => {
    expect((await rider.call("PUT", "/sync/bikes", body)).statusCode).toBe(413);
  });

  it("stops a full account from growing until something is deleted", async () => {
    const set = sampleRecords(10);
    await rider.pushAll(set);
    await server.db.update(users).set({ storedBytes: ACCOUNT_BYTES }).where(eq(users.id, rider.userId));
    const addBike = () => rider.call("PUT", "/sync/bikes", { records: [sampleBike()] });
    expect((await addBike()).json().code).toBe("accountFull");
    await rider.push("readings", { deleted: [{ id: randomUUID(), updatedAt: now }] });
    await rider.push("bikes", { deleted: set.bikes });
    expect((await addBike()).statusCode).toBe(200);
  });
});

describe("deleting", () => {
  it("leaves a marker without content, which no later edit revives", async () => {
    const reading = sampleReading(randomUUID(), { updatedAt: now });
    const marker = { type: "readings", id: reading.id, updatedAt: now - DAY };
    await rider.push("readings", { records: [reading] });
    await rider.push("readings", { deleted: [marker] });
    const edit = { ...reading, updatedAt: (now += DAY) };
    expect(await rider.push("readings", { records: [edit] })).toMatchObject({
      readings: [],
      deleted: [marker],
    });
    expect(await rider.pull()).toEqual({ ...NOTHING, deleted: [marker], cursor: 2, hasMore: false });
  });

  it("erases a bike's records with it, and takes none afterwards", async () => {
    const [gone, kept] = [{ ...sampleRecords(), impactSettings: [] }, sampleRecords()];
    const bikeId = gone.bikes[0]!.id;
    await rider.pushAll(gone);
    await rider.pushAll(kept);
    await rider.push("bikes", { deleted: gone.bikes });
    const late = await rider.push("readings", { records: [sampleReading(bikeId)] });
    expect(late.deleted).toMatchObject([{ type: "bikes", id: bikeId }]);
    expect(await rider.pull()).toMatchObject({ ...kept, deleted: late.deleted });
    expect(await server.db.$count(records, eq(records.userId, rider.userId))).toBe(10);
  });
});

describe("pulling", () => {
  it("gives every record once, in pages", async () => {
    const set = sampleRecords(PAGE_RECORDS + 10);
    await rider.pushAll(set);
    const pages = await pullPages();
    expect(pages.map(({ cursor }) => cursor)).toEqual([PAGE_RECORDS, PAGE_RECORDS + 18]);
    const readings = pages.flatMap((page) => page.readings).sort((a, b) => a.readingKm - b.readingKm);
    expect(readings).toEqual(set.readings);
  });

  it("ends a page early when its records are large", async () => {
    const long = { ...sampleRecords().serviceRecords[0]!, notes: "x".repeat(2_000) };
    for (let batch = 0; batch < 2; batch++) {
      const copies = Array.from({ length: 200 }, () => ({ ...long, id: randomUUID() }));
      await rider.push("serviceRecords", { records: copies });
    }
    const pages = await pullPages();
    expect(pages.flatMap((page) => page.serviceRecords)).toHaveLength(400);
    expect(JSON.stringify(pages[0]).length).toBeLessThan(PAGE_BYTES + 3_000);
  });

  it("says so when a cursor is past everything stored", async () => {
    const reply = await rider.call("GET", "/sync?after=1");
    expect([reply.statusCode, reply.json().code]).toEqual([409, "cursorAhead"]);
  });

  // PGlite has one connection, so nothing can overtake a transaction there.
  it.runIf(process.env.TEST_DATABASE_URL)("never skips a write that commits late", async () => {
    const [slow, quick] = [sampleBike({ name: "Slow" }), sampleBike({ name: "Quick" })];
    const { overtaking, early } = await server.db.transaction(async (db) => {
      await acceptPush({ db, clock }, rider.userId, "bikes", { records: [slow], deleted: [] });
      const pushed = rider.push("bikes", { records: [quick] });
      await Promise.race([pushed, sleep(300)]);
      return { overtaking: pushed, early: await rider.pull() };
    });
    await overtaking;
    const late = await rider.pull(early.cursor);
    expect([...early.bikes, ...late.bikes]).toEqual([slow, quick]);
  });

  it("gives a reader that keeps up with many writers every record", async () => {
    const bikes = Array.from({ length: 60 }, () => sampleBike());
    let isWriting = true;
    const writers = Promise.all(bikes.map((bike) => rider.push("bikes", { records: [bike] })));
    void writers.finally(() => (isWriting = false));
    const pages = [await rider.pull()];
    for (let isLast = false; !isLast;) {
      await sleep(1);
      isLast = !isWriting;
      pages.push(await rider.pull(pages.at(-1)!.cursor));
    }
    const idsOf = (list: { id: string }[]) => list.map(({ id }) => id).sort();
    expect(idsOf(pages.flatMap((page) => page.bikes))).toEqual(idsOf(bikes));
  });
});
