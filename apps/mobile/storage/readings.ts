import type { Day } from "@ebike/core/day";
import { estimatedKm } from "@ebike/core/odometer/estimate";
import { startPoint, type OdometerPoint } from "@ebike/core/odometer/point";
import { misfitOf, type Neighbours } from "@ebike/core/odometer/readingRules";
import type { Reading } from "@ebike/core/schemas/records";
import { kmBetween } from "@ebike/core/units";
import { and, asc, desc, eq, gte, min, ne, sql, type SQL } from "drizzle-orm";
import { requireBike } from "./bikes";
import { insertRecord, updateRecord } from "./records";
import type { Db, Tx } from "./store";
import { readings } from "./tables/records";

const LOG_PAGE_SIZE = 50;

// The plus keeps SQLite on the index by km, where the row wanted is near one end.
const unindexedDate = sql`+${readings.date}`;

async function extremePoint(
  db: Db,
  order: typeof asc,
  where: SQL | undefined,
): Promise<OdometerPoint | null> {
  const [point] = await db
    .select({ date: readings.date, km: readings.readingKm })
    .from(readings)
    .where(where)
    .orderBy(order(readings.readingKm), order(readings.date))
    .limit(1);
  return point ?? null;
}

/** The earliest date and the lowest value in a bike's log, which bound its purchase date and start. */
export async function logBeginning(db: Db, bikeId: string): Promise<OdometerPoint | null> {
  const ofBike = eq(readings.bikeId, bikeId);
  const lowest = await extremePoint(db, asc, ofBike);
  const [first] = await db
    .select({ date: min(readings.date) })
    .from(readings)
    .where(ofBike);
  return lowest && first?.date ? { km: lowest.km, date: first.date } : null;
}

/**
 * What a reading on `date` must fit between. Readings on one day sort by value, so the others of that
 * day bound only a new reading at the end of the log.
 */
export async function neighboursOn(
  db: Db,
  bikeId: string,
  date: Day,
  correctingId?: string,
): Promise<Neighbours> {
  const bike = await requireBike(db, bikeId);
  const othersFrom = (km: number): SQL | undefined =>
    and(eq(readings.bikeId, bikeId), gte(readings.readingKm, km), ne(readings.id, correctingId ?? ""));
  const latest = await extremePoint(db, desc, othersFrom(bike.startKm));
  if (latest && correctingId === undefined && latest.date <= date) return { before: latest, after: null };

  const earlier = await extremePoint(
    db,
    desc,
    and(othersFrom(bike.startKm), sql`${unindexedDate} < ${date}`),
  );
  const before = earlier ?? startPoint(bike, date);
  const after = await extremePoint(db, asc, and(othersFrom(before.km), sql`${unindexedDate} > ${date}`));
  return { before, after };
}

/** The log's best figure for the end of `date`, if it has one. */
export async function odometerOn(db: Db, bikeId: string, date: Day): Promise<number | null> {
  const bike = await requireBike(db, bikeId);
  const from = (km: number): SQL | undefined => and(eq(readings.bikeId, bikeId), gte(readings.readingKm, km));
  const earlier = await extremePoint(db, desc, and(from(bike.startKm), sql`${unindexedDate} <= ${date}`));
  const after = await extremePoint(
    db,
    asc,
    and(from(earlier?.km ?? bike.startKm), sql`${unindexedDate} > ${date}`),
  );
  return estimatedKm(date, { before: earlier ?? startPoint(bike, after?.date ?? null), after }, bike.units);
}

/** Adds a reading, or corrects the one with `correctingId`. */
export async function saveReading(
  tx: Tx,
  bikeId: string,
  { km, date }: OdometerPoint,
  correctingId?: string,
): Promise<void> {
  // The form has checked, but a sync may have brought readings since.
  const misfit = misfitOf(km, await neighboursOn(tx.db, bikeId, date, correctingId));
  if (misfit !== null) throw new Error(`The reading does not fit the log: ${misfit}`);
  if (correctingId !== undefined) return updateRecord(tx, "readings", correctingId, { readingKm: km, date });
  const { ownerId } = await requireBike(tx.db, bikeId);
  await insertRecord(tx, "readings", {
    id: tx.newId(),
    bikeId,
    ownerId,
    readingKm: km,
    date,
    createdAt: tx.now,
  });
}

export interface LogEntry extends Pick<Reading, "id" | "date" | "readingKm"> {
  /** Distance since the previous counted reading; negative for one that is not counted. */
  gainKm: number;
}

export interface LogPage {
  /** Newest first. */
  entries: LogEntry[];
  nextOffset: number | null;
}

export async function logPage(db: Db, bikeId: string, offset: number): Promise<LogPage> {
  const { id, date, readingKm } = readings;
  const ofBike = eq(readings.bikeId, bikeId);
  const rows = await db
    .select({ id, date, readingKm })
    .from(readings)
    .where(ofBike)
    .orderBy(desc(date), desc(readingKm), desc(id))
    .limit(LOG_PAGE_SIZE)
    .offset(offset);
  const oldest = rows.at(-1);
  if (oldest === undefined) return { entries: [], nextOffset: null };

  const isOlder = sql`(${unindexedDate}, ${readingKm}, ${id}) < (${oldest.date}, ${oldest.readingKm}, ${oldest.id})`;
  const highestOlder = await extremePoint(db, desc, and(ofBike, isOlder));
  let countedKm = Math.max((await requireBike(db, bikeId)).startKm, highestOlder?.km ?? 0);
  const entries = rows.reverse().map((row) => {
    const gainKm = kmBetween(countedKm, row.readingKm);
    countedKm = Math.max(countedKm, row.readingKm);
    return { ...row, gainKm };
  });
  return { entries: entries.reverse(), nextOffset: highestOlder && offset + LOG_PAGE_SIZE };
}
