import type { ItemOutlook } from "@ebike/core/service/outlook";
import type { Interval, RequestKind } from "@ebike/core/service/schedule";
import type { ServiceStatus } from "@ebike/core/service/status";
import type { Unit } from "@ebike/core/units";
import { t } from "i18next";
import { formatDay, formatDays, formatDistance, formatRemainder, formatWholeDistance } from "./format";

export type LimitName = ItemOutlook["firstLimit"];

export function kindName(kind: RequestKind): string {
  return t(`service.kinds.${kind}`);
}

/** A status as it reads in the middle of a sentence. */
export function statusWord(status: ServiceStatus): string {
  const word = t(`service.statuses.${status}`);
  return status === "ok" ? word : word.toLowerCase();
}

/** "50 km left", "12 days over" */
export function describeLimit(name: LimitName, left: number, unit: Unit): string {
  if (left === 0) return t(`service.reached.${name}`);
  const amount = name === "distance" ? formatRemainder(left, unit) : formatDays(Math.abs(left));
  return t(left > 0 ? "service.left" : "service.over", { amount });
}

/** Both of an item's limits, starting with the one that comes first. */
export function describeLimits(item: ItemOutlook, unit: Unit): string[] {
  const names: LimitName[] = item.firstLimit === "distance" ? ["distance", "time"] : ["time", "distance"];
  return names.flatMap((name) => (item[name] === null ? [] : [describeLimit(name, item[name].left, unit)]));
}

/** "Basic service is overdue: 51 km over and 120 days left." */
export function describeItem(item: ItemOutlook, unit: Unit): string {
  const isPlural = item.kind === "brakePads" || item.kind === "tires";
  return t(isPlural ? "service.sentencePlural" : "service.sentence", {
    item: kindName(item.kind),
    status: statusWord(item.status),
    limits: describeLimits(item, unit).join(t("service.and")).toLowerCase(),
  });
}

export function describeInterval({ intervalKm, intervalDays }: Interval, unit: Unit): string {
  const distance = intervalKm === null ? "" : formatWholeDistance(intervalKm, unit);
  const days = intervalDays === null ? "" : formatDays(intervalDays);
  return distance && days
    ? t("service.everyEither", { distance, days })
    : t("service.every", { amount: distance || days });
}

export function describeLastDone({ lastDone }: ItemOutlook, unit: Unit): string {
  return t(`service.lastDone.${lastDone.source}`, {
    day: formatDay(lastDone.date),
    distance: formatDistance(lastDone.km, unit),
  });
}
