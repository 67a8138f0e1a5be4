import { makerFacts, warrantyOf } from "@ebike/core/battery/warranty";
import { bookingTarget } from "@ebike/core/booking";
import { modelSchema, type Model } from "@ebike/core/schemas/catalogue";
import { eq, sql, TransactionRollbackError } from "drizzle-orm";
import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { DEMO_MODELS, seedDemoCatalogue } from "../src/catalogue/demoCatalogue";
import { models, registrations } from "../src/catalogue/tables";
import { rootCause } from "../src/database/failures";
import { startTestServer, type TestServer } from "./support/testServer";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ clock: () => Date.parse("2027-01-06T12:00") });
});
afterAll(() => server.close());

const served = async () => (await server.app.inject("/models")).json<Model[]>();

describe("the demo's catalogue", () => {
  it("has a serial for each booking route", async () => {
    const routes = [];
    for (const serial of ["DEMO-0001", "DEMO-0002", "DEMO-0003"]) {
      const { modelId } = (await server.app.inject(`/registrations/${serial}`)).json();
      routes.push(bookingTarget((await served()).find(({ id }) => id === modelId)!.bookingUrl).route);
    }
    expect(routes).toEqual(["web", "phone", "form"]);
  });

  it.each(["2027-01-06", "2028-02-09", "2028-02-29", "2027-08-11"])(
    "has each warranty state when seeded on %s",
    async (today) => {
      const seeding = server.db.transaction(async (tx) => {
        await tx.delete(registrations);
        await seedDemoCatalogue(tx, today);
        const sold = await tx.select().from(registrations).orderBy(registrations.serial);
        expect(sold.map((sale, at) => warrantyOf(makerFacts(sale, DEMO_MODELS[at]!), today))).toMatchObject([
          { battery: { state: "active" }, frame: { state: "active" } },
          { battery: { state: "expired" }, frame: { state: "active" } },
          { battery: { state: "endsSoon", daysLeft: 20 } },
        ]);
        tx.rollback();
      });
      await expect(seeding).rejects.toBeInstanceOf(TransactionRollbackError);
    },
  );
});

describe("GET /registrations/{serial}", () => {
  it("reveals three fields, whatever the case and spacing", async () => {
    const reply = await server.app.inject("/registrations/%20demo-0001%20");
    expect(reply.json()).toEqual({ serial: "DEMO-0001", modelId: "city", saleDate: "2026-05-06" });
  });

  it("answers 404 for an unknown serial, and 400 for what is no serial", async () => {
    const unknown = await server.app.inject("/registrations/DEMO-9999");
    expect([unknown.statusCode, unknown.json().code]).toEqual([404, "unknownSerial"]);
    expect((await server.app.inject("/registrations/DEMO%25")).statusCode).toBe(400);
  });
});

describe("direct edits by staff", () => {
  it("reach riders at once, for a retired model too", async () => {
    await served();
    await server.db.execute(sql`update models set retired = true where id = 'city'`);
    await server.db.execute(
      sql`update model_intervals set interval_km = 999 where model_id = 'city' and kind = 'basic'`,
    );
    const city = (await served()).find(({ id }) => id === "city");
    expect(city?.schedule[0]).toEqual({ kind: "basic", intervalKm: 999, intervalDays: 210 });

    await server.db.execute(sql`delete from model_intervals where model_id = 'city' and kind = 'tires'`);
    expect((await served()).find(({ id }) => id === "city")?.schedule).toHaveLength(4);
  });

  it.each([
    "update models set name = ''",
    "update models set name = chr(160)",
    "update models set brand = repeat('x', 81)",
    "update models set battery_wh = 99",
    "update models set warranty_months_battery = -1",
    "update models set warranty_months_frame = 601",
    "update models set booking_url = repeat('x', 2001)",
    "update model_intervals set kind = 'chain' where kind = 'basic'",
    "update model_intervals set kind = 'basic'",
    "update model_intervals set interval_km = 0",
    "update model_intervals set interval_km = null, interval_days = null",
    "insert into model_products values ('city', ' ')",
    "update registrations set serial = lower(serial)",
    "update registrations set serial = serial || chr(10)",
    "update registrations set model_id = 'tandem'",
    "update registrations set sale_date = '0025-01-01'",
    "update registrations set sale_date = 'infinity'",
    "delete from models",
  ])("cannot %s", async (edit) => {
    const refusal = await server.db.execute(sql.raw(edit)).catch(rootCause);
    expect(refusal).toMatchObject({ code: expect.stringMatching(/^23/) });
  });

  it("are accepted exactly when the app would take the name as it stands", async () => {
    const unit = fc.constantFrom(
      ..."a\u00e9 \t\n\u0085\u00a0\u200b\u2028\u3000\ufeff",
      "🚲",
      "🚲".repeat(39),
    );
    await fc.assert(
      fc.asyncProperty(fc.string({ unit, maxLength: 5 }), async (name) => {
        await server.db.update(models).set({ name }).where(eq(models.id, "cargo")).catch(rootCause);
        expect((await served())[0]?.name === name).toBe(modelSchema.shape.name.safeParse(name).data === name);
      }),
    );
  });

  it("cannot break /models with more products than a model may list", async () => {
    await server.db.execute(
      sql`insert into model_products select 'cargo', 'p' || n from generate_series(1, 1001) n`,
    );
    expect((await served())[0]?.compatibleProductIds).toHaveLength(1_000);
  });
});
