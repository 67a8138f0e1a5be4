import { toDay, type Day } from "../day";
import type { OdometerPoint } from "../odometer/point";
import type { ServiceRequest } from "../schemas/serviceRequest";
import { lastDoneOf, type BikeHistory } from "./lastDone";
import type { Interval, RequestKind } from "./schedule";
import { assess, needsAttention } from "./status";

export type RequestState = "queued" | "sent" | "failed";

/** Each item's newest service record at some moment. */
export type PriorRecords = Partial<Record<RequestKind, { id: string; date: Day } | null>>;

interface MadeRequest {
  body: ServiceRequest;
  priorRecords: PriorRecords;
  createdAt: number;
}

interface RecordedItem extends Interval {
  kind: RequestKind;
  newestRecord: (OdometerPoint & { id: string }) | null;
}

function isDone(request: MadeRequest, bike: BikeHistory, item: RecordedItem): boolean {
  const [prior, newest] = [request.priorRecords[item.kind], item.newestRecord];
  if (newest === null || newest.id === prior?.id) return false;
  const asked = { date: toDay(request.createdAt), km: request.body.bike.odometerKm };
  if (newest.date >= asked.date) return true;
  // An earlier service is only history, unless it shows that the item had been seen to already.
  const isNewer = newest.date >= (prior ?? lastDoneOf(bike, null)).date;
  return isNewer && !needsAttention(assess(item, newest, asked).status);
}

/**
 * The kinds in a request that have not been marked done since it was made. Deriving this, rather than
 * deleting the request, lets Undo bring it back and lets a record from another phone clear it.
 */
export function openKinds(
  request: MadeRequest,
  bike: BikeHistory,
  items: readonly RecordedItem[],
): RequestKind[] {
  return [request.body.kind, ...request.body.extraKinds].filter(
    (kind) => !items.some((item) => item.kind === kind && isDone(request, bike, item)),
  );
}
