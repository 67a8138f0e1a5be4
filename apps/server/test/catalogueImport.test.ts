import { readFileSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from "vitest";
import { registrations } from "../src/catalogue/tables";
import { scratchFolder } from "./support/scratchFolder";
import { runStaffCommand } from "./support/staffCommand";
import { startTestServer, type TestServer } from "./support/testServer";

const MODELS = readFileSync(join(import.meta.dirname, "fixtures/models.json"), "utf8");
const SALES = readFileSync(join(import.meta.dirname, "fixtures/registrations.csv"), "utf8");
const [TOUR, FOLD] = JSON.parse(MODELS);
const HEADER = "serial,modelId,saleDate\n";
const SOLD = [
  { serial: "LW-1001", modelId: "tour", saleDate: "2025-03-04" },
  { serial: "LW-1002", modelId: "fold", saleDate: "2024-02-29" },
  { serial: "LW-1003", modelId: "tour", saleDate: "2025-08-31" },
];

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ demo: false });
});
afterAll(() => server.close());
beforeEach(async () => {
  await server.db.execute(sql`truncate models cascade`);
});

async function importFiles(files: Record<string, string | Buffer>, ...options: string[]) {
  const cwd = await scratchFolder();
  for (const [name, content] of Object.entries(files)) await writeFile(join(cwd, name), content);
  const args = [
    "catalogue",
    "import",
    ...Object.keys(files).flatMap((name) => [`--${name}`, name]),
    ...options,
  ];
  const result = await runStaffCommand(server.db, args, { cwd, clock: () => Date.parse("2027-01-06T12:00") });
  return {
    ...result,
    problems: result.stderr.split("\n").filter((line) => /^(models|registrations):/.test(line)),
  };
}

const storedModels = async () => (await server.app.inject("/models")).json();
const storedSales = () => server.db.select().from(registrations).orderBy(registrations.serial);
const soldOn = (...dates: string[]) =>
  HEADER + dates.map((date, at) => `${SOLD[at]!.serial},${SOLD[at]!.modelId},"${date}"\n`).join("");

describe("catalogue import", () => {
  it("imports models with their registrations, and serves them", async () => {
    expect(await importFiles({ registrations: SALES, models: MODELS })).toMatchObject({
      exitCode: 0,
      stdout: "Imported models: 2\nImported registrations: 3\n",
    });
    expect(await storedSales()).toEqual(SOLD);
    expect(await storedModels()).toEqual([
      { ...FOLD, retired: undefined, bookingUrl: null, compatibleProductIds: [] },
      { ...TOUR, schedule: [TOUR.schedule[0], { ...TOUR.schedule[1], intervalDays: null }] },
    ]);
  });

  it("corrects what a later file names, and keeps the rest", async () => {
    await importFiles({ models: MODELS, registrations: SALES });
    const schedule = [{ kind: "tires", intervalKm: null, intervalDays: 400 }];
    await importFiles({
      models: JSON.stringify([{ ...TOUR, schedule, compatibleProductIds: ["bag-1", "bag-1"] }]),
      registrations: `${HEADER}LW-1001,fold,2025-03-05`,
    });
    expect(await storedModels()).toMatchObject([
      { id: "fold" },
      { schedule, compatibleProductIds: ["bag-1"] },
    ]);
    expect(await storedSales()).toEqual([
      { ...SOLD[0], modelId: "fold", saleDate: "2025-03-05" },
      SOLD[1],
      SOLD[2],
    ]);
  });

  it("shows progress through a large file", async () => {
    const rows = Array.from({ length: 10_001 }, (_, at) => `LW-${at},tour,2025-01-01\n`);
    const { stderr } = await importFiles({ models: MODELS, registrations: HEADER + rows.join("") });
    expect(stderr).toContain("10000 of 10001\nWriting registrations: 10001 of 10001\n");
    expect(await server.db.$count(registrations)).toBe(10_001);
  });

  it("keeps nothing when the database refuses the last file", async () => {
    await server.db.execute(
      sql`alter table registrations add constraint staff_rule check (serial <> 'LW-1003')`,
    );
    onTestFinished(
      async () => void (await server.db.execute(sql`alter table registrations drop constraint staff_rule`)),
    );
    const { exitCode, stderr } = await importFiles({ models: MODELS, registrations: SALES });
    expect([exitCode, await storedModels(), await storedSales()]).toEqual([1, [], []]);
    expect(stderr).toContain("staff_rule");
  });

  it.each([
    [[], "name at least one file"],
    [["--models", "absent.json"], "There is no file at"],
    [["--models", "a.json", "--models", "b.json"], "one file of each kind"],
  ])("explains the command line %j", async (options, message) => {
    expect(await importFiles({}, ...options)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(message),
    });
  });

  it("refuses a file past the size limit", async () => {
    expect((await importFiles({ registrations: Buffer.alloc(21 * 2 ** 20) })).stderr).toContain(
      "is over 20 MB",
    );
  });
});

describe("registrations as spreadsheets save them", () => {
  it.each<[string, string | Buffer]>([
    ["semicolons", SALES.replaceAll(",", ";")],
    ["tabs in UTF-16", Buffer.from(`\ufeff${SALES.replaceAll(",", "\t")}`, "utf16le")],
    ["a byte-order mark and CRLF", `\ufeff${SALES.replaceAll("\n", "\r\n")}`],
    ["upper case", SALES.toUpperCase()],
    ["lower case", SALES.toLowerCase()],
    ["empty rows", SALES.replaceAll("\n", "\n\n,,\n")],
    ["title rows", `sep=;\nSales of 28" bikes, spring;;\n\n${SALES.replaceAll(",", ";")}`],
    ["quoted, padded cells", SALES.replace(/[^,\n]+/g, ' " $& "')],
    ["spaced headings", SALES.replace(HEADER, "Serial Number, Model ID ,sale_date\n")],
    [
      "other columns, in Windows-1252",
      Buffer.from(SALES.replace(/(.+),(.+),(.+)/g, "$3,Händler,$1,$2,"), "latin1"),
    ],
    ["a row entered twice", `${SALES}lw-1001,tour,4 March 2025\n`],
    ["day-first dates", soldOn("04/03/2025", "29/02/2024", "31/08/2025")],
    ["month-first dates with short years", soldOn("3/4/25", "2/29/24", "8/31/25")],
    ["dotted and compact dates", soldOn("4.3.2025", "2024.02.29", "20250831")],
    ["month names", soldOn("Tuesday, March 4th, 2025", "29-Feb-24", "31 August 2025")],
    ["times of day", soldOn("2025-03-04 00:00:00", "2024-02-29T23:30:00-08:00", "2025/8/31 9:15 PM")],
  ])("reads %s", async (_name, file) => {
    expect((await importFiles({ models: MODELS, registrations: file })).problems).toEqual([]);
    expect(await storedSales()).toEqual(SOLD);
  });

  it("does not guess at a date that could be two days, and takes --dates", async () => {
    const files = { models: MODELS, registrations: soldOn("04/03/2025") };
    expect((await importFiles(files)).problems).toEqual([
      'registrations: row 2: saleDate "04/03/2025" could be 2025-03-04 or 2025-04-03. Add --dates day-first or --dates month-first.',
    ]);
    await importFiles(files, "--dates", "day-first");
    expect(await storedSales()).toEqual([SOLD[0]]);
  });

  it("learns no order from a column that mixes them", async () => {
    const { problems } = await importFiles({
      models: MODELS,
      registrations: soldOn("04/03/2025", "29/02/2024", "08/31/2025"),
    });
    expect(problems).toEqual([expect.stringContaining('row 2: saleDate "04/03/2025" could be')]);
  });
});

describe("faulty files", () => {
  it("names the row and cause of each fault, and imports nothing", async () => {
    const rows = [
      "LW-1,tour,2025-01-01",
      "",
      "LW 2\x1b[2J,tandem,2025-02-30",
      "1.23457E+11,tour,45720",
      "LW-1,fold,2025-01-01",
      "LW-3,tour,2072-01-01",
      "LW-4,tour,1925-01-01",
      "LW-5",
    ];
    const { exitCode, problems } = await importFiles({
      models: MODELS,
      registrations: `Sales\n${HEADER}${rows.join("\n")}`,
    });
    expect(problems).toEqual(
      [
        'row 5: serial "LW 2 [2J" must be 3 to 40',
        'row 5: modelId "tandem" is not in the catalogue',
        'row 5: saleDate "2025-02-30" is not a date',
        'row 6: serial "1.23457E+11" was turned into a number',
        `row 6: saleDate "45720" is a spreadsheet's day number`,
        'row 7: serial "LW-1" is also on row 3',
        'row 8: saleDate "2072-01-01" is in the future',
        'row 9: saleDate "1925-01-01" is before 1990-01-01',
        "row 10: modelId is empty",
        "row 10: saleDate is empty",
      ].map((problem) => expect.stringContaining(problem)),
    );
    expect([exitCode, await storedModels(), await storedSales()]).toEqual([1, [], []]);
  });

  it.each([
    ["registrations", "", "names the columns serial, modelId, saleDate"],
    ["registrations", "serial,modelId\nLW-1,tour", "names the columns"],
    ["registrations", "serial,serial,modelId,saleDate", "row 1: two columns are called serial"],
    ["registrations", `${HEADER}\n"LW-1,tour,2025-01-01\nLW-2`, "row 3: Quote Not Closed"],
    ["models", MODELS.replace('"tour",', '"tour"'), /not valid JSON.* on line 4$/],
    ["models", MODELS.replace("2000 }", "2000 },"), "Unexpected token ']' near line 12"],
    ["models", MODELS.replace('"Fold 300"', "“Fold 300”"), "Unexpected token '“' near line 19"],
    ["models", JSON.stringify(TOUR), "expected a JSON list"],
    ["models", Buffer.from(MODELS, "latin1"), "line 5: a character is unreadable"],
    ["models", JSON.stringify([TOUR, TOUR]), "entry 2 (tour): entry 1 has the same id"],
    ["models", MODELS.replace("bookingUrl", "bookingURL"), 'entry 1 (tour): Unrecognized key: "bookingURL"'],
    ["models", MODELS.replace("intervalDays", "days"), 'schedule[0]: Unrecognized key: "days"'],
    ["models", MODELS.replace(', "intervalKm": 2000', ""), "schedule[1]: Needs intervalKm"],
    ["models", MODELS.replace("brakePads", "basic"), "schedule: A kind is repeated"],
    ["models", MODELS.replace("https://", ""), "bookingUrl: Expected an http, https or tel link"],
    ["models", MODELS.replace(": 300", ": 3"), "entry 2 (fold): batteryWh: Too small"],
  ])("refuses %s (%#)", async (name, file, problem) => {
    const { exitCode, problems } = await importFiles({ [name]: file });
    expect([exitCode, problems.length]).toEqual([1, 1]);
    expect(problems[0]).toMatch(problem);
  });
});
