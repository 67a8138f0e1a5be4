import { randomUUID } from "node:crypto";
import { ANY_BRAND } from "@ebike/core/battery/warranty";
import { defaultImpactSettings } from "@ebike/core/impact/defaults";
import type { Bike, Reading } from "@ebike/core/schemas/records";
import type { RecordSet } from "@ebike/core/schemas/sync";
import { serviceItemId } from "@ebike/core/service/itemId";
import { fullSchedule } from "@ebike/core/service/schedule";
import { PUSH_RECORDS } from "@ebike/core/sync/limits";
import { RECORD_TYPES } from "@ebike/core/sync/recordTypes";

const STAMP = Date.parse("2025-01-06T12:00:00Z");

export function sampleBike(changes: Partial<Bike> = {}): Bike {
  return {
    id: randomUUID(),
    updatedAt: STAMP,
    name: "Commuter",
    brand: "",
    model: "",
    purchaseDate: "2015-01-06",
    addedOn: "2015-01-06",
    startKm: 0,
    units: "km",
    batteryWh: null,
    rangePerChargeKm: 60,
    baseline: "added",
    servicedOn: null,
    servicedKm: null,
    ...ANY_BRAND,
    createdAt: STAMP,
    ...changes,
  };
}

export function sampleReading(bikeId: string, changes: Partial<Reading> = {}): Reading {
  const fields = { readingKm: 12.5, date: "2025-01-06", createdAt: STAMP };
  return { id: randomUUID(), updatedAt: STAMP, bikeId, ...fields, ...changes };
}

/** A bike with records of every type. */
export function sampleRecords(readingCount = 1): RecordSet {
  const bike = sampleBike();
  const ofBike = { bikeId: bike.id, updatedAt: STAMP };
  const done = { doneDate: "2025-01-06", doneKm: 0, notes: 'A "new" chain \\ {1,2} 🚲', cost: 39.9 };
  return {
    bikes: [bike],
    serviceItems: fullSchedule().map((entry) => ({
      ...entry,
      ...ofBike,
      id: serviceItemId(bike.id, entry.kind),
    })),
    readings: Array.from({ length: readingCount }, (_, ride) =>
      sampleReading(bike.id, { readingKm: ride * 12.5 }),
    ),
    serviceRecords: [
      { ...done, ...ofBike, id: randomUUID(), serviceItemId: serviceItemId(bike.id, "basic") },
    ],
    impactSettings: [{ ...defaultImpactSettings("EUR"), id: randomUUID(), updatedAt: STAMP }],
  };
}

/** The pushes that store a set. */
export function* inBatches(set: RecordSet) {
  for (const type of RECORD_TYPES) {
    for (let from = 0; from < set[type].length; from += PUSH_RECORDS) {
      yield { type, records: set[type].slice(from, from + PUSH_RECORDS) };
    }
  }
}
