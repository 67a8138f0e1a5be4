import { toDate, toDay, type Day } from "@ebike/core/day";
import { daySchema } from "@ebike/core/schemas/fields";
import type { Command } from "commander";
import { gte } from "drizzle-orm";
import type { Desk } from "../staff/desk";
import { parsedBy } from "../staff/parsedBy";
import { formatReport, type Columns } from "../staff/report";
import { serviceRequests } from "./tables";

const COLUMNS: Columns<typeof serviceRequests.$inferSelect> = {
  Received: ({ receivedAt }) => `${toDay(receivedAt)} ${receivedAt.toTimeString().slice(0, 5)}`,
  "Preferred date": (request) => request.preferredDate,
  Work: ({ kind, extraKinds }) => [...new Set([kind, ...extraKinds])].join(" + "),
  Name: (request) => request.contactName,
  Email: (request) => request.contactEmail,
  Phone: (request) => request.contactPhone,
  Bike: ({ brand, model }) => `${brand} ${model}`,
  Serial: (request) => request.serial,
  "Odometer km": (request) => Math.round(request.odometerKm),
  Id: (request) => request.id,
};

export function addRequestsCommand(program: Command, desk: Desk): void {
  program
    .command("requests")
    .description("list riders' service requests, oldest first")
    .option("--since <day>", "only those received on or after this day", parsedBy(daySchema, "YYYY-MM-DD"))
    .option("--csv", "write CSV for a spreadsheet")
    .action(async ({ since, csv }: { since?: Day; csv?: boolean }) => {
      const db = await desk.database();
      const found = await db
        .select()
        .from(serviceRequests)
        .where(since ? gte(serviceRequests.receivedAt, toDate(since)) : undefined)
        .orderBy(serviceRequests.receivedAt, serviceRequests.id);
      desk.print(found.length > 0 || csv ? formatReport(found, COLUMNS, { csv }) : "No service requests.\n");
    });
}
