import { dirname, resolve } from "node:path";
import { toDay } from "@ebike/core/day";
import { InvalidArgumentError, Option, type Command } from "commander";
import { sql } from "drizzle-orm";
import { OperatorError } from "../../operatorError";
import type { Desk } from "../../staff/desk";
import { printable } from "../../staff/printable";
import { models } from "../tables";
import { DATE_ORDERS, type DateOrder } from "./dateSpellings";
import type { CheckedFile, ImportContext } from "./section";
import { SECTIONS } from "./sections";
import { readTextFile } from "./textFile";

const PROBLEMS_SHOWN = 1_000;

type ImportOptions = Partial<Record<string, string>> & { dates?: DateOrder };
type NamedFile = CheckedFile & { name: string; path: string };

/** Left alone, a repeated option would drop the first file without a word. */
function onlyOnce(path: string, earlier: string | undefined): string {
  if (earlier) throw new InvalidArgumentError("An import takes one file of each kind.");
  return path;
}

function refuseProblems(files: NamedFile[], { remark }: Desk): void {
  const problems = files.flatMap(({ path, problems: found }) =>
    found.map((problem) => `${path}: ${problem}`),
  );
  if (problems.length === 0) return;
  for (const problem of problems.slice(0, PROBLEMS_SHOWN)) remark(`${printable(problem)}\n`);
  const cut = problems.length > PROBLEMS_SHOWN ? `, of which the first ${PROBLEMS_SHOWN} are shown` : "";
  throw new OperatorError(`Nothing was imported. Problems found: ${problems.length}${cut}.`);
}

async function importCatalogue(options: ImportOptions, desk: Desk): Promise<void> {
  const db = await desk.database();
  const context: ImportContext = {
    today: toDay(desk.clock()),
    dateOrder: options.dates,
    modelIds: new Set((await db.select({ id: models.id }).from(models)).map(({ id }) => id)),
    remark: desk.remark,
  };

  const files: NamedFile[] = [];
  for (const { name, check } of SECTIONS) {
    const path = options[name];
    if (path === undefined) continue;
    desk.remark(`Checking ${path}\n`);
    const fullPath = resolve(desk.cwd, path);
    files.push({ name, path, ...(await check(await readTextFile(fullPath), context, dirname(fullPath))) });
  }
  refuseProblems(files, desk);

  await db.transaction(async (tx) => {
    // Two imports that touch the same rows in different orders would deadlock.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('ebike-tracker import'))`);
    for (const file of files) await file.save(tx);
  });
  desk.print(files.map(({ name, count }) => `Imported ${name}: ${count}\n`).join(""));
}

export function addImportCommand(catalogue: Command, desk: Desk): void {
  const command = catalogue
    .command("import")
    .description("add to or correct the catalogue from files, all or nothing");
  for (const { name, description } of SECTIONS) command.option(`--${name} <file>`, description, onlyOnce);
  command
    .addOption(new Option("--dates <order>", "how to read a date such as 03/04/2026").choices(DATE_ORDERS))
    .action((options: ImportOptions) => {
      if (!SECTIONS.some(({ name }) => name in options)) command.error("error: name at least one file");
      return importCatalogue(options, desk);
    });
}
