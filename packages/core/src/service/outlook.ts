import { daysBetween, type Day } from "../day";
import type { OdometerPoint } from "../odometer/point";
import type { ServiceItem } from "../schemas/records";
import { forecastDate } from "./forecast";
import { lastDoneOf, type BikeHistory, type LastDone } from "./lastDone";
import { assess, needsAttention, worstFirst, type Assessment } from "./status";

const STALE_READING_DAYS = 14;

export interface ItemHistory extends Omit<ServiceItem, "updatedAt"> {
  newestRecord: OdometerPoint | null;
}

export interface Riding {
  /** The newest counted reading, or the starting odometer. */
  latest: OdometerPoint;
  /** Km per day, where there are enough readings to tell. */
  pace: number | null;
}

export interface ItemOutlook extends Omit<ServiceItem, "updatedAt">, Assessment {
  lastDone: LastDone;
  /** The estimated day on which the distance limit is reached. It never affects the status. */
  forecast: Day | null;
  isForecastPassed: boolean;
  firstLimit: "distance" | "time";
}

export interface ServiceOutlook {
  /** What needs attention, worst first, then the rest as they are expected. */
  items: ItemOutlook[];
  attention: ItemOutlook[];
  nextUp: ItemOutlook | null;
  odometerPrompt: "forecastPassed" | "stale" | null;
}

function firstLimitOf({ distance, time }: Assessment, forecast: Day | null): ItemOutlook["firstLimit"] {
  if (distance === null) return "time";
  if (time === null) return "distance";
  const bothAhead = time.left > 0 && forecast !== null;
  const distanceFirst = bothAhead ? forecast < time.dueDate : distance.shareLeft < time.shareLeft;
  return distanceFirst ? "distance" : "time";
}

function itemOutlook(bike: BikeHistory, history: ItemHistory, riding: Riding, today: Day): ItemOutlook {
  const { newestRecord, ...item } = history;
  const lastDone = lastDoneOf(bike, newestRecord);
  const assessment = assess(item, lastDone, { km: riding.latest.km, date: today });
  const forecast = assessment.distance && forecastDate(riding.latest, riding.pace, assessment.distance.dueKm);
  return {
    ...item,
    ...assessment,
    lastDone,
    forecast,
    isForecastPassed: forecast !== null && forecast < today,
    firstLimit: firstLimitOf(assessment, forecast),
  };
}

/** The day on which the item's first limit is expected, where that can be told. */
export function expectedDate(item: ItemOutlook): Day | null {
  return item.firstLimit === "time" ? (item.time?.dueDate ?? null) : item.forecast;
}

/** Shares of different intervals say little about which comes first, so dates decide where all have one. */
function nearest(worstFirstItems: ItemOutlook[]): ItemOutlook | null {
  const [worst] = worstFirstItems;
  if (worst === undefined) return null;
  return worstFirstItems.reduce((best, item) => {
    const [date, bestDate] = [expectedDate(item), expectedDate(best)];
    return item.status === best.status && date !== null && bestDate !== null && date < bestDate ? item : best;
  }, worst);
}

function nearestFirst(worstFirstItems: ItemOutlook[]): ItemOutlook[] {
  const next = nearest(worstFirstItems);
  return next === null ? [] : [next, ...nearestFirst(worstFirstItems.filter((item) => item !== next))];
}

function odometerPromptOf(
  ahead: ItemOutlook[],
  riding: Riding,
  today: Day,
): ServiceOutlook["odometerPrompt"] {
  if (ahead.some((item) => item.isForecastPassed)) return "forecastPassed";
  return daysBetween(riding.latest.date, today) > STALE_READING_DAYS ? "stale" : null;
}

/** Everything that Home and Services say about one bike. Nothing here is stored. */
export function serviceOutlook(
  bike: BikeHistory,
  histories: readonly ItemHistory[],
  riding: Riding,
  today: Day,
): ServiceOutlook {
  const items = histories.map((history) => itemOutlook(bike, history, riding, today)).sort(worstFirst);
  const attention = items.filter((item) => needsAttention(item.status));
  const ahead = nearestFirst(items.filter((item) => !needsAttention(item.status)));
  return {
    items: [...attention, ...ahead],
    attention,
    nextUp: ahead[0] ?? null,
    odometerPrompt: odometerPromptOf(ahead, riding, today),
  };
}
