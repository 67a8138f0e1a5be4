import { lte } from "drizzle-orm";
import type { Api, AppContext, Domain } from "../domain";
import { repeatWhileServing } from "../http/repeatWhileServing";
import { rateWindows } from "./tables";

const SWEEP_EVERY_MS = 10 * 60_000;

function sweepEndedWindows(api: Api, { db, clock }: AppContext): void {
  repeatWhileServing(api, SWEEP_EVERY_MS, () =>
    db.delete(rateWindows).where(lte(rateWindows.endsAt, clock())),
  );
}

export const rateLimit: Domain = { routes: sweepEndedWindows };
