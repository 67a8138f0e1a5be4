import { randomUUID } from "node:crypto";
import { plusDays, toDate, type Day } from "@ebike/core/day";
import Database from "better-sqlite3";
import { requireBike, type BikeDetails } from "../../storage/bikes";
import type { Connection } from "../../storage/connection";
import { openStore, type Store } from "../../storage/store";
import { readings } from "../../storage/tables/records";

export const TODAY = "2027-01-06";

export function atHour(day: Day, hour = 12): number {
  return toDate(day).setHours(hour);
}

export function connectionTo(sqlite: Database.Database): Connection {
  return {
    exec: async (script) => void sqlite.exec(script),
    async query(sql, params) {
      const statement = sqlite.prepare(sql);
      if (statement.reader) return statement.raw().all(params) as unknown[][];
      statement.run(params);
      return [];
    },
  };
}

export interface TestPhone {
  store: Store;
  sqlite: Database.Database;
  /** The phone's clock, which stands still until it is set. */
  now: number;
  /** Opens the same database again, as a launch does. */
  relaunch: () => Promise<void>;
}

/** The app's real storage on real SQLite. */
export async function openTestPhone({
  file = ":memory:" as string | Buffer,
  now = atHour(TODAY),
} = {}): Promise<TestPhone> {
  const sqlite = new Database(file);
  const open = () => openStore(connectionTo(sqlite), { clock: () => phone.now, newId: randomUUID });
  const phone: TestPhone = {
    sqlite,
    now,
    store: await open(),
    relaunch: async () => void (phone.store = await open()),
  };
  return phone;
}

export function bikeDetails(changes: Partial<BikeDetails> = {}): BikeDetails {
  return {
    name: "Commuter",
    brand: "",
    model: "",
    purchaseDate: "2025-01-06",
    startKm: 0,
    units: "km",
    batteryWh: null,
    baseline: "added",
    servicedOn: null,
    servicedKm: null,
    ...changes,
  };
}

/** Logs `count` uneven rides, about 12 km a day, over the `days` that end on the phone's today. */
export function logRides(store: Store, bikeId: string, count: number, days = count): Promise<void> {
  return store.write(async ({ db, now, today }) => {
    const { ownerId, startKm } = await requireBike(db, bikeId);
    const dates = Array.from({ length: days }, (_, day) => plusDays(today, day + 1 - days));
    const rows = Array.from({ length: count }, (_, ride) => ({
      id: randomUUID(),
      bikeId,
      ownerId,
      readingKm: startKm + Math.round(((ride + 1 + Math.sin(ride) / 3) * 120 * days) / count) / 10,
      date: dates[Math.ceil(((ride + 1) * days) / count) - 1] ?? today,
      createdAt: now,
      updatedAt: now,
      pending: true,
    }));
    for (let from = 0; from < count; from += 1_000)
      await db.insert(readings).values(rows.slice(from, from + 1_000));
  });
}
