import type { ServiceRequest } from "@ebike/core/schemas/serviceRequest";
import type { PriorRecords, RequestState } from "@ebike/core/service/requests";
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { bikes } from "./records";

export const serviceRequests = sqliteTable("serviceRequests", {
  id: text().primaryKey(),
  bikeId: text()
    .notNull()
    .references(() => bikes.id, { onDelete: "cascade" }),
  body: text({ mode: "json" }).$type<ServiceRequest>().notNull(),
  priorRecords: text({ mode: "json" }).$type<PriorRecords>().notNull(),
  state: text().$type<RequestState>().notNull(),
  /** The server's words for a refusal. */
  reason: text(),
  createdAt: integer().notNull(),
});

export type StoredRequest = typeof serviceRequests.$inferSelect;
