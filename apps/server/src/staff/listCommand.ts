import { toDay, type Day } from "@ebike/core/day";
import { daySchema } from "@ebike/core/schemas/fields";
import type { Command } from "commander";
import type { Database } from "../database/database";
import type { Desk } from "./desk";
import { parsedBy } from "./parsedBy";
import { formatReport, type Columns } from "./report";

interface Listing<Row> {
  sinceHelp: string;
  whenEmpty: string;
  columns: Columns<Row>;
  find: (db: Database, since: Day | undefined) => Promise<Row[]>;
}

/** Makes `command` print rows, with the options `--since` and `--csv`. */
export function addListCommand<Row>(command: Command, desk: Desk, listing: Listing<Row>): void {
  command
    .option("--since <day>", listing.sinceHelp, parsedBy(daySchema, "YYYY-MM-DD"))
    .option("--csv", "write CSV for a spreadsheet")
    .action(async ({ since, csv }: { since?: Day; csv?: boolean }) => {
      const found = await listing.find(await desk.database(), since);
      desk.print(
        found.length > 0 || csv ? formatReport(found, listing.columns, { csv }) : `${listing.whenEmpty}\n`,
      );
    });
}

/** "2027-01-06 14:05" */
export function localMinute(moment: Date): string {
  return `${toDay(moment)} ${moment.toTimeString().slice(0, 5)}`;
}
