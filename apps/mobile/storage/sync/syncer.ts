import type { Stamp } from "@ebike/core/schemas/sync";
import type { AxiosInstance } from "axios";
import type { AccountSession } from "../account/session";
import type { Store } from "../store";
import { filledOutboxes } from "./outgoing";
import { SyncRun } from "./syncRun";

export interface SyncOptions {
  /** Offers again what the server has refused. Otherwise that waits for an edit or the next launch. */
  retryRefused?: boolean;
}

/** Rejects if the exchange was cut short. What it had done by then is kept. */
export type Syncer = (options?: SyncOptions) => Promise<"guest" | "synced" | "someRefused">;

/** Syncs one run at a time. */
export function createSyncer(store: Store, http: AxiosInstance, session: AccountSession): Syncer {
  let refused: Stamp[] = [];
  let lastRun: Promise<unknown> = Promise.resolve();

  async function run({ retryRefused }: SyncOptions = {}): ReturnType<Syncer> {
    const signIn = await session.current();
    if (signIn === null) return "guest";
    if (retryRefused) refused = [];
    await new SyncRun(store, http, signIn, refused).complete();
    const stuck =
      refused.length > 0 ? await store.read((db) => filledOutboxes(db, signIn.userId, refused)) : [];
    return stuck.length > 0 ? "someRefused" : "synced";
  }

  return (options) => {
    const result = lastRun.then(() => run(options));
    lastRun = result.catch(() => undefined);
    return result;
  };
}
