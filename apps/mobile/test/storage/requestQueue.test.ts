import { randomUUID } from "node:crypto";
import { plusDays } from "@ebike/core/day";
import type { ServiceRequest } from "@ebike/core/schemas/serviceRequest";
import { serviceRequests } from "@ebike/server/requests/tables";
import { sampleRequest } from "@ebike/server/test/support/sampleRequest";
import { addRider } from "@ebike/server/test/support/testRider";
import { startTestServer, type TestServer } from "@ebike/server/test/support/testServer";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { mergeGuestData } from "@/storage/account/ownership";
import { deleteRecord } from "@/storage/records";
import { postRequest, sendQueuedRequests } from "@/storage/requestQueue";
import { dropRequests, queueRequest } from "@/storage/requests";
import { retryingTask } from "@/utils/retryingTask";
import { openSyncingPhone } from "../support/syncingPhone";
import { atHour, TODAY } from "../support/testPhone";
import { addTestBike } from "../support/testRider";
import { startUnreliableLink, type UnreliableLink } from "../support/unreliableLink";

let server: TestServer;
let link: UnreliableLink;

beforeAll(async () => {
  server = await startTestServer();
  link = await startUnreliableLink(await server.listen());
});
beforeEach(async () => {
  Object.assign(link, { fault: null, passed: 0 });
  await server.db.delete(serviceRequests);
  await server.app.inject({ method: "POST", url: "/demo/reset" });
});
afterAll(async () => {
  link.close();
  await server.close();
});

const onServer = () => server.db.select().from(serviceRequests);

async function setUp(changes: Partial<ServiceRequest> = {}) {
  const phone = await openSyncingPhone(link.url, atHour(TODAY));
  const bike = await addTestBike(phone);
  const body = { ...sampleRequest(), bikeId: bike.id, kind: "basic" as const, extraKinds: [], ...changes };
  const queue = (request = body) => phone.store.write((tx) => queueRequest(tx, request, {}));
  const send = () => sendQueuedRequests(phone.store, (request) => postRequest(phone, request));
  const states = async () => (await bike.read()).requests.map(({ state }) => state);
  await queue();
  return { phone, bike, body, queue, send, states };
}

test("made offline, then ten restarts, then reconnect: one request", async () => {
  const { phone, send, states } = await setUp();
  link.fault = "offline";
  for (let restart = 0; restart < 10; restart++) {
    await phone.relaunch();
    await expect(send()).rejects.toThrow("still queued");
  }
  link.fault = null;
  await send();
  await send();
  expect([await states(), link.passed, (await onServer()).length]).toEqual([["sent"], 1, 1]);
});

test.each([
  ["replyLost", 1],
  ["serverError", 0],
  ["signInPage", 0],
] as const)("%s, then recovery: one request", async (fault, storedAtFirst) => {
  const { send, states } = await setUp();
  link.fault = fault;
  await expect(send()).rejects.toThrow("still queued");
  expect([await states(), (await onServer()).length]).toEqual([["queued"], storedAtFirst]);
  link.fault = null;
  await send();
  expect([await states(), (await onServer()).length]).toEqual([["sent"], 1]);
});

test("a double tap, then reconnect and foreground together: one request, sent once", async () => {
  const { queue, send, states } = await setUp();
  await queue();
  const task = retryingTask(send);
  await Promise.all([task.run(), task.run()]);
  expect([await states(), link.passed, (await onServer()).length]).toEqual([["sent"], 1, 1]);
});

test("a refusal is final, keeps its reason and holds up no other request", async () => {
  const { bike, body, queue, send } = await setUp({ contactEmail: "nobody" });
  await queue({ ...body, id: randomUUID(), contactEmail: "rider@example.com" });
  await send();
  await send();
  expect((await bike.read()).requests).toMatchObject([
    { state: "failed", reason: expect.stringMatching(/email/i) },
    { state: "sent" },
  ]);
  expect(link.passed).toBe(2);
});

test("a withdrawn request is never sent", async () => {
  const { phone, body, send } = await setUp();
  await phone.store.write((tx) => dropRequests(tx, [body.id]));
  await send();
  expect(link.passed).toBe(0);
});

test("Mark done holds a request back, and Undo lets it go", async () => {
  const { phone, bike, send } = await setUp();
  const recordId = await bike.markDone("basic", 0);
  await send();
  expect(link.passed).toBe(0);
  await phone.store.write((tx) => deleteRecord(tx, "serviceRecords", recordId));
  await send();
  expect(await onServer()).toHaveLength(1);
});

test.each([
  { record: "before the last known one", servicedDaysAgo: 30, doneDaysAgo: 60, sent: 1 },
  { record: "that leaves the item overdue", servicedDaysAgo: 400, doneDaysAgo: 200, sent: 1 },
  { record: "that shows the item was seen to", servicedDaysAgo: 400, doneDaysAgo: 7, sent: 0 },
])(
  "after entering a past service $record, $sent request goes",
  async ({ servicedDaysAgo, doneDaysAgo, sent }) => {
    const phone = await openSyncingPhone(link.url, atHour(TODAY));
    const { odometerKm } = sampleRequest().bike;
    const bike = await addTestBike(phone, {
      purchaseDate: plusDays(TODAY, -900),
      startKm: odometerKm,
      baseline: "serviced",
      servicedOn: plusDays(TODAY, -servicedDaysAgo),
      servicedKm: odometerKm,
    });
    await bike.requestService("basic");
    await bike.markDone("basic", odometerKm, plusDays(TODAY, -doneDaysAgo));
    await sendQueuedRequests(phone.store, (request) => postRequest(phone, request));
    expect(await onServer()).toHaveLength(sent);
  },
);

test("a request for several items asks only for those still undone", async () => {
  const { bike, send } = await setUp({ extraKinds: ["tires", "brakePads"] });
  await bike.markDone("basic", 0);
  await send();
  expect(await onServer()).toMatchObject([{ kind: "tires", extraKinds: ["brakePads"] }]);
});

test("a request joins the account that owns its bike, and no other that signs in while it waits", async () => {
  const { phone, body, queue, send } = await setUp();
  const [owner, other] = [await addRider(server, Date.now()), await addRider(server, Date.now())];
  await phone.session.begin(owner);
  await phone.store.write(mergeGuestData);
  await send();
  const waiting = { ...body, id: randomUUID() };
  await queue(waiting);

  await phone.session.signOut();
  await phone.session.begin(other);
  await send();

  const accounts = Object.fromEntries((await onServer()).map(({ id, userId }) => [id, userId]));
  expect(accounts).toEqual({ [body.id]: owner.userId, [waiting.id]: null });
});
