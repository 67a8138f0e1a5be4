import type { Model } from "@ebike/core/schemas/catalogue";
import type { Baseline } from "@ebike/core/service/lastDone";
import type { ServiceKind } from "@ebike/core/service/schedule";
import type { RecordType } from "@ebike/core/sync/recordTypes";
import type { Unit } from "@ebike/core/units";
import { sql } from "drizzle-orm";
import {
  index,
  integer,
  real,
  sqliteTable,
  text,
  uniqueIndex,
  type IndexBuilder,
  type SQLiteColumn,
} from "drizzle-orm/sqlite-core";

const syncColumns = {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
  /** The account that the record belongs to; null for a guest's. */
  ownerId: text(),
  /** Changed here since the server last acknowledged it. */
  pending: integer({ mode: "boolean" }).notNull(),
};

/** Written out in full, as SQLite uses a partial index only for a query that repeats its condition. */
export const IS_PENDING = sql`pending = 1`;

/** Lets a sync find what is unsent without reading a long history. */
function unsentIndex(name: string, ownerId: SQLiteColumn): IndexBuilder {
  return index(name).on(ownerId).where(IS_PENDING);
}

export const bikes = sqliteTable("bikes", {
  ...syncColumns,
  name: text().notNull(),
  brand: text().notNull(),
  model: text().notNull(),
  purchaseDate: text().notNull(),
  addedOn: text().notNull(),
  startKm: real().notNull(),
  units: text().$type<Unit>().notNull(),
  batteryWh: integer(),
  rangePerChargeKm: integer().notNull(),
  baseline: text().$type<Baseline>().notNull(),
  servicedOn: text(),
  servicedKm: real(),
  isMakerBike: integer({ mode: "boolean" }).notNull(),
  serial: text(),
  modelId: text(),
  saleDate: text(),
  warrantyEnd: text(),
  makerModel: text({ mode: "json" }).$type<Model>(),
  createdAt: integer().notNull(),
});

const bikeColumns = {
  ...syncColumns,
  bikeId: text()
    .notNull()
    .references(() => bikes.id, { onDelete: "cascade" }),
};

// One expression, in pieces because drizzle-kit would split it at its commas and quote each as a column.
const monthOfDate = [sql`substr(date`, sql`1`, sql`7)`];

export const readings = sqliteTable(
  "readings",
  { ...bikeColumns, readingKm: real().notNull(), date: text().notNull(), createdAt: integer().notNull() },
  (table) => [
    index("readingsByDate").on(table.bikeId, table.date, table.readingKm),
    index("readingsByKm").on(table.bikeId, table.readingKm, table.date),
    unsentIndex("unsentReadings", table.ownerId),
    // Finds a month's highest reading, which after a merge need not be its last.
    index("readingsByMonth").on(table.bikeId, ...monthOfDate, table.readingKm, table.date),
  ],
);

export const serviceItems = sqliteTable(
  "serviceItems",
  {
    ...bikeColumns,
    kind: text().$type<ServiceKind>().notNull(),
    intervalKm: integer(),
    intervalDays: integer(),
  },
  (table) => [index("serviceItemsByBike").on(table.bikeId)],
);

export const serviceRecords = sqliteTable(
  "serviceRecords",
  {
    ...bikeColumns,
    serviceItemId: text().notNull(),
    doneDate: text().notNull(),
    doneKm: real().notNull(),
    notes: text().notNull(),
    cost: real(),
  },
  (table) => [
    index("serviceRecordsByItem").on(table.serviceItemId, table.doneDate, table.doneKm),
    index("serviceRecordsByKm").on(table.bikeId, table.doneKm),
    unsentIndex("unsentServiceRecords", table.ownerId),
  ],
);

export const impactSettings = sqliteTable("impactSettings", {
  ...syncColumns,
  carShare: real().notNull(),
  fuelLPer100: real().notNull(),
  fuelPrice: real().notNull(),
  currency: text().notNull(),
  carCo2KgPerL: real().notNull(),
});

export const recordTables = { bikes, serviceItems, readings, serviceRecords, impactSettings };

/** What is left of a deleted record. A bike's marker stands for all of its records too. */
export const deletions = sqliteTable(
  "deletions",
  {
    ...syncColumns,
    // A restored file can give two owners the same id, and each may delete theirs.
    id: text().notNull(),
    type: text().$type<RecordType>().notNull(),
  },
  (table) => [
    uniqueIndex("deletionsById").on(table.id, table.type, table.ownerId),
    unsentIndex("unsentDeletions", table.ownerId),
  ],
);
