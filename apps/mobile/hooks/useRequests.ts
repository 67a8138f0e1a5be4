import type { ServiceRequest } from "@ebike/core/schemas/serviceRequest";
import type { RequestState } from "@ebike/core/service/requests";
import type { RequestKind } from "@ebike/core/service/schedule";
import { useIsMutating } from "@tanstack/react-query";
import { useStore } from "@/context/store";
import { useToday } from "@/context/today";
import type { BikeRequest } from "@/storage/garage";
import { dropRequests, queueRequest } from "@/storage/requests";
import type { TrackedBike } from "./useGarage";

export const SENDING_REQUEST = ["sendingRequest"];

export interface ShownRequest extends Omit<BikeRequest, "state"> {
  state: RequestState | "sending";
}

/** The newest request that covers `kind`, until the item is marked done. */
export function useOpenRequest(tracked: TrackedBike, kind: RequestKind): ShownRequest | undefined {
  const today = useToday();
  const request = tracked.requests.filter(({ kinds }) => kinds.includes(kind)).at(-1);
  const inFlight = useIsMutating({
    mutationKey: SENDING_REQUEST,
    predicate: ({ state }) => (state.variables as ServiceRequest).id === request?.id,
  });
  // A battery check is never marked done, so it goes once its day has passed.
  if (kind === "batteryCheck" && request?.state === "sent" && request.body.preferredDate < today)
    return undefined;
  return request?.state === "queued" && inFlight > 0 ? { ...request, state: "sending" } : request;
}

export interface RequestActions {
  /** Queues the request, in place of the refused one that it corrects. */
  submit(body: ServiceRequest, replacedId?: string): Promise<void>;
  withdraw(id: string): Promise<void>;
}

export function useRequestActions(tracked: TrackedBike): RequestActions {
  const store = useStore();
  return {
    submit: (body, replacedId) =>
      store.write(async (tx) => {
        if (replacedId !== undefined) await dropRequests(tx, [replacedId]);
        await queueRequest(tx, body, tracked.newestRecords);
      }),
    withdraw: (id) => store.write((tx) => dropRequests(tx, [id])),
  };
}
