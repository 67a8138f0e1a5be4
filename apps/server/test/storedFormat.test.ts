import { pageSchema } from "@ebike/core/schemas/sync";
import { PNG } from "pngjs";
import { describe, expect, it } from "vitest";
import { runStaffCommand } from "./support/staffCommand";
import { startOnVersion1Database, VERSION_1_RIDER } from "./support/version1Server";

const { email, password, recoveryCode, token } = VERSION_1_RIDER;

describe("a database of version 1", () => {
  it("still knows a rider's token, password and recovery code, and gives their data", async () => {
    const { app } = await startOnVersion1Database();
    const get = async (url: string) =>
      (await app.inject({ url, headers: { authorization: `Bearer ${token}` } })).json();
    const post = async (url: string, payload: object) =>
      (await app.inject({ method: "POST", url, payload })).json();

    expect(pageSchema.parse(await get("/sync"))).toMatchObject({
      bikes: [
        { name: "Tourer", units: "mi" },
        { name: "Vélo de ville", serial: "DEMO-0001", warrantyEnd: "2028-05-06" },
      ],
      serviceItems: { length: 10 },
      readings: [{ readingKm: 160.9344 }, { readingKm: 321.8688 }, { readingKm: 1_200, date: "2027-01-05" }],
      serviceRecords: [{ notes: "New chain and “pads”", cost: 39.9 }],
      impactSettings: [{ carShare: 0.8 }],
      deleted: [{ type: "readings" }],
      cursor: 19,
    });
    expect(await get("/export")).toMatchObject({
      serviceRequests: [{ kind: "seasonal", extraKinds: ["tires"], preferredDate: "2027-02-01" }],
      orders: [{ state: "paid", totalCents: 4_990, lines: [{ name: "U-lock", qty: 1 }] }],
    });
    expect(await post("/auth/sign-in", { email, password })).toMatchObject({ email });
    expect(await post("/auth/recover", { email, password, recoveryCode })).toMatchObject({ email });
  });

  it("still has the catalogue, and lists requests and orders for staff", async () => {
    const { app, db } = await startOnVersion1Database();
    const get = async (url: string) => (await app.inject(url)).json();

    expect(await get("/registrations/DEMO-0001")).toMatchObject({ modelId: "city", saleDate: "2026-05-06" });
    const [model] = await get("/models");
    expect(model).toMatchObject({ name: "City 500", compatibleProductIds: ["u-lock"] });
    expect(model.schedule[0]).toEqual({ kind: "basic", intervalKm: 1_200, intervalDays: 210 });
    const [product] = await get("/products");
    expect(product).toMatchObject({ name: "U-lock", priceCents: 4_990 });
    expect(PNG.sync.read((await app.inject(product.imageUrls[0])).rawPayload).width).toBe(1);

    expect((await runStaffCommand(db, ["requests"])).stdout).toMatch(
      /seasonal \+ tires +Test Rider .* DEMO-0001 +1200/,
    );
    expect((await runStaffCommand(db, ["orders"])).stdout).toMatch(/1 x U-lock .* 49\.90 .* 1 Test Street/);
  });
});
