import { toDate } from "@ebike/core/day";
import type { Command } from "commander";
import { gte } from "drizzle-orm";
import type { Desk } from "../staff/desk";
import { addListCommand, localMinute } from "../staff/listCommand";
import type { Columns } from "../staff/report";
import { serviceRequests } from "./tables";

const COLUMNS: Columns<typeof serviceRequests.$inferSelect> = {
  Received: ({ receivedAt }) => localMinute(receivedAt),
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
  addListCommand(
    program.command("requests").description("list riders' service requests, oldest first"),
    desk,
    {
      sinceHelp: "only those received on or after this day",
      whenEmpty: "No service requests.",
      columns: COLUMNS,
      find: (db, since) =>
        db
          .select()
          .from(serviceRequests)
          .where(since ? gte(serviceRequests.receivedAt, toDate(since)) : undefined)
          .orderBy(serviceRequests.receivedAt, serviceRequests.id),
    },
  );
}
