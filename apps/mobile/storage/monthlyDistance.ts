import type { Day } from "@ebike/core/day";
import { spreadOverMonths, type MonthDistance } from "@ebike/core/impact/spread";
import { startPoint, type OdometerPoint } from "@ebike/core/odometer/point";
import { inArray, sql } from "drizzle-orm";
import type { Db } from "./store";
import { bikes } from "./tables/records";

/**
 * The first and last counted reading of each month. Those between them move no distance to another month,
 * so a month costs a few index look-ups however many readings it has. `floorKm` is the highest value
 * before the month, below which a reading is not counted.
 */
async function readMonthEdges(db: Db, bikeId: string, startKm: number): Promise<OdometerPoint[]> {
  const ofBike = sql`from readings where bikeId = ${bikeId}`;
  const opening = sql`${ofBike} and date between month || '-01' and month || '-31' and +readingKm >= floorKm
    order by date, readingKm limit 1`;
  const closing = sql`${ofBike} and substr(date, 1, 7) = month order by readingKm desc, date desc limit 1`;
  const rows = await db.values<[Day, number, Day, number]>(sql`
    with recursive months (month, floorKm) as (
      select (select min(substr(date, 1, 7)) ${ofBike}), ${startKm}
      union all
      select
        (select min(substr(date, 1, 7)) ${ofBike} and substr(date, 1, 7) > month),
        max(floorKm, (select max(readingKm) ${ofBike} and substr(date, 1, 7) = month))
      from months where month is not null)
    select (select date ${opening}), (select readingKm ${opening}),
      (select date ${closing}), (select readingKm ${closing}) as closingKm
    from months where closingKm >= floorKm
    order by month`);
  return rows.flatMap(([openingDate, openingKm, closingDate, closingKm]) => [
    { date: openingDate, km: openingKm },
    { date: closingDate, km: closingKm },
  ]);
}

/** The distance ridden on these bikes, in parts that each lie within one month. */
export async function readMonthlyDistance(db: Db, bikeIds: string[]): Promise<MonthDistance[]> {
  const { id, startKm, addedOn, purchaseDate } = bikes;
  const firstDate = sql<Day | null>`(select min(date) from readings where bikeId = bikes.id)`;
  const chosen = await db
    .select({ id, startKm, addedOn, purchaseDate, firstDate })
    .from(bikes)
    .where(inArray(id, bikeIds));
  const perBike = await Promise.all(
    chosen.map(async (bike) =>
      spreadOverMonths(startPoint(bike, bike.firstDate), await readMonthEdges(db, bike.id, bike.startKm)),
    ),
  );
  return perBike.flat();
}
