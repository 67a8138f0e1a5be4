import { REQUEST_KINDS, SERVICE_KINDS } from "@ebike/core/service/schedule";
import { date, doublePrecision, index, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/tables";

export const serviceRequests = pgTable(
  "service_requests",
  {
    id: uuid().primaryKey(),
    /** Null for a guest. */
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    receivedAt: timestamp({ withTimezone: true }).notNull(),
    bikeId: uuid().notNull(),
    kind: text({ enum: REQUEST_KINDS }).notNull(),
    extraKinds: text({ enum: SERVICE_KINDS }).array().notNull(),
    preferredDate: date().notNull(),
    contactName: text().notNull(),
    contactEmail: text().notNull(),
    contactPhone: text().notNull(),
    brand: text().notNull(),
    model: text().notNull(),
    serial: text(),
    odometerKm: doublePrecision().notNull(),
  },
  (table) => [
    index("service_requests_by_user").on(table.userId),
    index("service_requests_by_arrival").on(table.receivedAt),
  ],
);
