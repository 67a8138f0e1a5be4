import type { ServiceRequest } from "@ebike/core/schemas/serviceRequest";
import type { AxiosInstance } from "axios";
import { eq } from "drizzle-orm";
import { refusalOf } from "@/utils/httpClient";
import type { AccountSession } from "./account/session";
import { requireBike } from "./bikes";
import { readGarage, type BikeRequest } from "./garage";
import type { Db, Store } from "./store";
import { serviceRequests, type StoredRequest } from "./tables/serviceRequests";

export type Outcome = Pick<StoredRequest, "state" | "reason">;

async function allRequests(db: Db): Promise<BikeRequest[]> {
  return (await readGarage(db)).flatMap(({ requests }) => requests);
}

/** Rejects unless the server itself has answered for good, one way or the other. */
export async function postRequest(
  { store, http, session }: { store: Store; http: AxiosInstance; session: AccountSession },
  body: ServiceRequest,
): Promise<Outcome> {
  const signIn = await session.current();
  const { ownerId } = await store.read((db) => requireBike(db, body.bikeId));
  // Someone else may have signed in while it waited, and their account must not get these details.
  const headers = { Authorization: signIn?.userId === ownerId && signIn.header };
  try {
    const { data } = await http.post<{ id?: string } | null>("/service-requests", body, { headers });
    // A hotel's sign-in page answers 200 too.
    if (data?.id !== body.id) throw new Error("The reply did not come from the server");
    return { state: "sent", reason: null };
  } catch (error) {
    const refusal = refusalOf(error);
    if (refusal === null) throw error;
    return { state: "failed", reason: refusal.message ?? null };
  }
}

/** Sends one at a time. One that cannot be sent holds up no other, and makes this reject at the end. */
export async function sendQueuedRequests(
  store: Store,
  post: (body: ServiceRequest) => Promise<Outcome>,
): Promise<void> {
  const unsentIds = new Set<string>();
  for (;;) {
    // Read afresh each time: one may have been withdrawn while the last was in flight.
    const next = (await store.read(allRequests)).find(
      ({ id, state, kinds }) => state === "queued" && kinds.length > 0 && !unsentIds.has(id),
    );
    const [kind, ...others] = next?.kinds ?? [];
    if (next === undefined || kind === undefined) break;
    const extraKinds = next.body.extraKinds.filter((extra) => others.includes(extra));
    const outcome = await post({ ...next.body, kind, extraKinds }).catch(() => null);
    if (outcome === null) unsentIds.add(next.id);
    else
      await store.write(({ db }) =>
        db.update(serviceRequests).set(outcome).where(eq(serviceRequests.id, next.id)),
      );
  }
  if (unsentIds.size > 0) throw new Error("Some requests are still queued");
}
