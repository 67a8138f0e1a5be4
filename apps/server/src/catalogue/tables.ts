import { BATTERY_WH, INTERVAL_DAYS, INTERVAL_KM, LABEL_LENGTH, WARRANTY_MONTHS } from "@ebike/core/limits";
import { SERIAL_PATTERN } from "@ebike/core/serial";
import { SERVICE_KINDS } from "@ebike/core/service/schedule";
import { sql } from "drizzle-orm";
import { boolean, check, date, integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { isDay, isOneOf, isTrimmedText, isWithin, matches } from "../database/checks";

export const CATALOGUE_ID_LENGTH = { min: 1, max: 64 };

export const models = pgTable(
  "models",
  {
    id: text().primaryKey(),
    brand: text().notNull().default(""),
    name: text().notNull(),
    warrantyMonthsFrame: integer().notNull(),
    warrantyMonthsBattery: integer().notNull(),
    batteryWh: integer().notNull(),
    bookingUrl: text(),
    /** No longer sold. It is still served, since registered bikes need it. */
    retired: boolean().notNull().default(false),
  },
  (table) => [
    check("models_id", isTrimmedText(table.id, CATALOGUE_ID_LENGTH)),
    check("models_brand", isTrimmedText(table.brand, { min: 0, max: LABEL_LENGTH })),
    check("models_name", isTrimmedText(table.name, { min: 1, max: LABEL_LENGTH })),
    check("models_warranty_months_frame", isWithin(table.warrantyMonthsFrame, WARRANTY_MONTHS)),
    check("models_warranty_months_battery", isWithin(table.warrantyMonthsBattery, WARRANTY_MONTHS)),
    check("models_battery_wh", isWithin(table.batteryWh, BATTERY_WH)),
    check("models_booking_url", isTrimmedText(table.bookingUrl, { min: 0, max: 2_000 })),
  ],
);

export const modelIntervals = pgTable(
  "model_intervals",
  {
    modelId: text()
      .notNull()
      .references(() => models.id),
    kind: text({ enum: SERVICE_KINDS }).notNull(),
    intervalKm: integer(),
    intervalDays: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.modelId, table.kind] }),
    check("model_intervals_kind", isOneOf(table.kind, SERVICE_KINDS)),
    check("model_intervals_km", isWithin(table.intervalKm, INTERVAL_KM)),
    check("model_intervals_days", isWithin(table.intervalDays, INTERVAL_DAYS)),
    check("model_intervals_km_or_days", sql`num_nonnulls(${table.intervalKm}, ${table.intervalDays}) > 0`),
  ],
);

/** The products that fit a model. A product may be named before the shop has it. */
export const modelProducts = pgTable(
  "model_products",
  {
    modelId: text()
      .notNull()
      .references(() => models.id),
    productId: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.modelId, table.productId] }),
    check("model_products_product_id", isTrimmedText(table.productId, CATALOGUE_ID_LENGTH)),
  ],
);

export const registrations = pgTable(
  "registrations",
  {
    serial: text().primaryKey(),
    modelId: text()
      .notNull()
      .references(() => models.id),
    saleDate: date().notNull(),
  },
  (table) => [
    check("registrations_serial", matches(table.serial, SERIAL_PATTERN)),
    check("registrations_sale_date", isDay(table.saleDate)),
  ],
);
