import { plusDays, type Day } from "@ebike/core/day";
import { startPoint, type OdometerPoint } from "@ebike/core/odometer/point";
import { PACE_WINDOW_DAYS, paceBetween } from "@ebike/core/service/forecast";
import type { ItemHistory, Riding } from "@ebike/core/service/outlook";
import { openKinds, type PriorRecords } from "@ebike/core/service/requests";
import { SERVICE_KINDS, type RequestKind } from "@ebike/core/service/schedule";
import { eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import { NEWEST_RECORD_FIRST } from "./serviceRecords";
import type { Db } from "./store";
import { bikes, readings, serviceItems, serviceRecords } from "./tables/records";
import { serviceRequests, type StoredRequest } from "./tables/serviceRequests";

export interface BikeRequest extends StoredRequest {
  /** What it asks for that has not been marked done since. */
  kinds: RequestKind[];
}

/** The few rows from which everything about a bike is derived, however long its history. */
export interface GarageEntry {
  bike: typeof bikes.$inferSelect;
  riding: Riding;
  histories: ItemHistory[];
  newestRecords: PriorRecords;
  /** Oldest first. */
  requests: BikeRequest[];
}

function ridingOf(
  start: OdometerPoint,
  latest: OdometerPoint | null,
  windowFirst: OdometerPoint | null,
): Riding {
  if (latest === null) return { latest: start, pace: null };
  const isStartInWindow = start.date >= plusDays(latest.date, -PACE_WINDOW_DAYS);
  return { latest, pace: paceBetween(isStartInWindow ? start : (windowFirst ?? latest), latest) };
}

async function readRiding(db: Db): Promise<Pick<GarageEntry, "bike" | "riding">[]> {
  const latest = alias(readings, "latest");
  const windowFirst = alias(readings, "windowFirst");
  // A reading below an earlier one is not counted, so the latest that counts is the highest.
  const latestId = sql`(
    select id from readings where bikeId = bikes.id and readingKm >= bikes.startKm
    order by readingKm desc, date desc limit 1)`;
  const windowFirstId = sql`(
    select id from readings candidate
    where bikeId = bikes.id and +readingKm >= bikes.startKm
      and date >= date(latest.date, ${`-${PACE_WINDOW_DAYS} days`})
      and not exists (
        select 1 from readings
        where bikeId = bikes.id and readingKm > candidate.readingKm and +date < candidate.date)
    order by date, readingKm limit 1)`;
  const rows = await db
    .select({
      bike: bikes,
      firstDate: sql<Day | null>`(select min(date) from readings where bikeId = bikes.id)`,
      latest: { date: latest.date, km: latest.readingKm },
      windowFirst: { date: windowFirst.date, km: windowFirst.readingKm },
    })
    .from(bikes)
    .leftJoin(latest, eq(latest.id, latestId))
    .leftJoin(windowFirst, eq(windowFirst.id, windowFirstId))
    .orderBy(bikes.createdAt, bikes.id);
  return rows.map((row) => ({
    bike: row.bike,
    riding: ridingOf(startPoint(row.bike, row.firstDate), row.latest, row.windowFirst),
  }));
}

async function readHistories(db: Db): Promise<(ItemHistory & { newestRecord: { id: string } | null })[]> {
  const newest = alias(serviceRecords, "newest");
  const newestId = db
    .select({ id: serviceRecords.id })
    .from(serviceRecords)
    .where(eq(serviceRecords.serviceItemId, serviceItems.id))
    .orderBy(...NEWEST_RECORD_FIRST)
    .limit(1);
  const { id, bikeId, kind, intervalKm, intervalDays } = serviceItems;
  const newestRecord = { id: newest.id, date: newest.doneDate, km: newest.doneKm };
  const rows = await db
    .select({ id, bikeId, kind, intervalKm, intervalDays, newestRecord })
    .from(serviceItems)
    .leftJoin(newest, eq(newest.id, newestId));
  return rows.sort((a, b) => SERVICE_KINDS.indexOf(a.kind) - SERVICE_KINDS.indexOf(b.kind));
}

export async function readGarage(db: Db): Promise<GarageEntry[]> {
  const [riding, allHistories, allRequests] = await Promise.all([
    readRiding(db),
    readHistories(db),
    db
      .select()
      .from(serviceRequests)
      .orderBy(sql`rowid`),
  ]);
  return riding.map((entry) => {
    const histories = allHistories.filter(({ bikeId }) => bikeId === entry.bike.id);
    const newestRecords = Object.fromEntries(histories.map((item) => [item.kind, item.newestRecord]));
    const requests = allRequests
      .filter(({ bikeId }) => bikeId === entry.bike.id)
      .map((request) => ({ ...request, kinds: openKinds(request, entry.bike, histories) }));
    return { ...entry, histories, newestRecords, requests };
  });
}
