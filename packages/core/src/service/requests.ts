import type { Day } from "../day";
import type { ServiceRequest } from "../schemas/serviceRequest";
import type { RequestKind } from "./schedule";

export type RequestState = "queued" | "sent" | "failed";

/** Each item's newest service record at some moment. */
export type PriorRecords = Partial<Record<RequestKind, { id: string; date: Day } | null>>;

/**
 * The kinds in a request that have not been marked done since it was made. Deriving this, rather than
 * deleting the request, lets Undo bring it back and lets a record from another phone clear it.
 */
export function openKinds(
  request: Pick<ServiceRequest, "kind" | "extraKinds">,
  whenMade: PriorRecords,
  now: PriorRecords,
): RequestKind[] {
  return [request.kind, ...request.extraKinds].filter((kind) => {
    const [before, newest] = [whenMade[kind], now[kind]];
    return !newest || newest.id === before?.id || newest.date < (before?.date ?? "");
  });
}
