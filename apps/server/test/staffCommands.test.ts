import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { parse } from "csv-parse/sync";
import jsQR from "jsqr";
import { PNG } from "pngjs";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { formatReport } from "../src/staff/report";
import { sampleRequest } from "./support/sampleRequest";
import { scratchFolder } from "./support/scratchFolder";
import { runStaffCommand } from "./support/staffCommand";
import { startTestServer, type TestServer } from "./support/testServer";

const plain = sampleRequest();
const awkward = sampleRequest({
  contactName: '=SUM(A1:A9);"x"',
  bike: { brand: "\x1b[2JLark\r\nwheel\u202e", model: "\u009b1m", serial: null, odometerKm: 0 },
});

let server: TestServer;
beforeAll(async () => {
  let now = Date.parse("2027-01-05T23:59");
  server = await startTestServer({ clock: () => now });
  for (const payload of [plain, awkward]) {
    await server.app.inject({ method: "POST", url: "/service-requests", payload });
    now += 60_000;
  }
});
afterAll(() => server.close());

async function listedAsCsv(...options: string[]) {
  const { stdout } = await runStaffCommand(server.db, ["requests", "--csv", ...options]);
  return parse<Record<string, string>>(stdout, { bom: true, columns: true });
}

describe("requests", () => {
  it("lists what a dealer needs, oldest first", async () => {
    expect((await listedAsCsv())[0]).toEqual({
      Received: "2027-01-05 23:59",
      "Preferred date": "2027-02-01",
      Work: "basic + tires",
      Name: "Test Rider",
      Email: "rider@example.com",
      Phone: "'+1 202 555 0101",
      Bike: "Larkwheel Cargo 900",
      Serial: "DEMO-0003",
      "Odometer km": "1002",
      Id: plain.id,
    });
  });

  it("keeps a rider's formula as text in a spreadsheet", async () => {
    expect((await listedAsCsv())[1]).toMatchObject({ Name: `'=SUM(A1:A9);"x"`, Serial: "" });
  });

  it("prints one line for each request, with nothing that a terminal would obey", async () => {
    const { stdout } = await runStaffCommand(server.db, ["requests"]);
    expect(stdout).toMatch(/^([ -~]+\n){3}$/);
    expect(stdout).toContain("[2JLark wheel");
  });

  it("starts --since at the local midnight", async () => {
    expect(await listedAsCsv("--since", "2027-01-06")).toMatchObject([{ Id: awkward.id }]);
    expect((await runStaffCommand(server.db, ["requests", "--since", "today"])).stderr).toContain(
      "YYYY-MM-DD",
    );
  });

  it("lines up columns that hold wide characters", () => {
    const table = formatReport(
      ["自転車", "Bike"],
      { Name: (name) => name, Length: (name) => name.length },
      {},
    );
    expect(table).toBe("Name    Length\n自転車  3\nBike    4\n");
  });
});

describe("qr", () => {
  it.each(["demo-0001", "0123", `A${"_9.".repeat(13)}`])("writes a label that scans as %s", async (typed) => {
    const cwd = await scratchFolder();
    const serial = typed.toUpperCase();
    expect((await runStaffCommand(server.db, ["qr", typed], { cwd })).stdout).toBe(`Wrote ${serial}.png\n`);
    const { data, width, height } = PNG.sync.read(await readFile(join(cwd, `${serial}.png`)));
    expect(jsQR(new Uint8ClampedArray(data), width, height)?.data).toBe(serial);
  });

  it("prints the serial under the code in an SVG", async () => {
    const cwd = await scratchFolder();
    await runStaffCommand(server.db, ["qr", "LW-1001", "--out", "label.svg"], { cwd });
    expect(await readFile(join(cwd, "label.svg"), "utf8")).toMatch(/<path.*>LW-1001<\/text>/s);
  });

  it.each([[["../up"]], [["LW-1001", "--out", "sales.csv"]]])(
    "refuses %j and writes nothing",
    async (args) => {
      const cwd = await scratchFolder();
      const result = await runStaffCommand(server.db, ["qr", ...args], { cwd });
      expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("Expected") });
      expect(await readdir(cwd)).toEqual([]);
    },
  );
});
