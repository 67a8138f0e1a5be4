import type { Day } from "../day";
import type { Bike } from "../schemas/records";

/** Where the odometer stood on a day. */
export interface OdometerPoint {
  date: Day;
  km: number;
}

/** The starting odometer is dated the day added, or the purchase date when a reading precedes that day. */
export function startPoint(
  bike: Pick<Bike, "startKm" | "addedOn" | "purchaseDate">,
  firstReadingDate: Day | null,
): OdometerPoint {
  const isPreceded = firstReadingDate !== null && firstReadingDate < bike.addedOn;
  return { km: bike.startKm, date: isPreceded ? bike.purchaseDate : bike.addedOn };
}
