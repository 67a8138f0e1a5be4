import { startTestServer, type TestServer } from "@ebike/server/test/support/testServer";
import type { AxiosInstance } from "axios";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";
import { editBike } from "@/storage/bikes";
import { lookUpSerial, refreshMakerBikes } from "@/storage/makerCatalogue";
import { createHttpClient } from "@/utils/httpClient";
import { atHour, openTestPhone, TODAY } from "../support/testPhone";
import { addTestBike } from "../support/testRider";

let server: TestServer;
let http: AxiosInstance;

beforeAll(async () => {
  server = await startTestServer({ clock: () => atHour(TODAY) });
  http = createHttpClient(await server.listen());
});
afterAll(() => server.close());

test("only a 404 means an unknown serial", async () => {
  expect(await lookUpSerial(http, "NOPE-1")).toBeNull();
  await http.put("/demo/switches", { offline: true });
  await expect(lookUpSerial(http, "NOPE-1")).rejects.toThrow("503");
  await http.put("/demo/switches", { offline: false });
  await expect(lookUpSerial(createHttpClient(undefined), "DEMO-0001")).rejects.toThrow("no server address");
});

test("registering a bike in place installs the schedule and keeps its history", async () => {
  const phone = await openTestPhone();
  const bike = await addTestBike(phone);
  await bike.log(700);
  await bike.markDone("basic", 600);
  const facts = await lookUpSerial(http, "DEMO-0001");
  await phone.store.write((tx) => editBike(tx, bike.id, facts!));
  expect((await bike.read()).bike).toMatchObject({ isMakerBike: true, serial: "DEMO-0001" });
  expect(await bike.item("basic")).toMatchObject({
    intervalKm: 1200,
    lastDone: { km: 600 },
    distance: { left: 1100 },
  });
});

test("editing the purchase date does not move the warranty", async () => {
  const phone = await openTestPhone();
  const bike = await addTestBike(phone, {}, (await lookUpSerial(http, "DEMO-0003"))!);
  await phone.store.write((tx) => editBike(tx, bike.id, { purchaseDate: TODAY }));
  await refreshMakerBikes(phone.store, http);
  expect((await bike.read()).bike).toMatchObject({ purchaseDate: TODAY, warrantyEnd: "2027-01-26" });
});

test("staff corrections reach the bike, and a refresh with none writes nothing", async () => {
  const phone = await openTestPhone();
  const bike = await addTestBike(phone, { batteryWh: 400 }, (await lookUpSerial(http, "DEMO-0002"))!);
  await refreshMakerBikes(phone.store, http);
  expect((await bike.read()).bike.updatedAt).toBe(phone.now);

  await server.db.execute(
    sql`update model_intervals set interval_km = 333 where model_id = 'trail' and kind = 'basic'`,
  );
  await server.db.execute(
    sql`update models set warranty_months_battery = 30, battery_wh = 800 where id = 'trail'`,
  );
  await server.db.execute(sql`update registrations set sale_date = '2025-08-31' where serial = 'DEMO-0002'`);
  await refreshMakerBikes(phone.store, http);
  expect((await bike.item("basic")).intervalKm).toBe(333);
  expect((await bike.read()).bike).toMatchObject({ warrantyEnd: "2028-02-29", batteryWh: 400 });
});
