import { once } from "node:events";
import { buildApp } from "./app";
import { rootCause } from "./database/failures";
import { openDatabase } from "./database/open";
import { tidyEmbedded, UPKEEP_EVERY_MS } from "./database/upkeep";
import type { Purpose } from "./demo/purpose";
import { repeatWhileServing } from "./http/repeatWhileServing";
import { WEB_BUILD_FOLDER } from "./locations";
import { OperatorError } from "./operatorError";
import type { Settings } from "./settings";
import { acceptHandOvers } from "./staff/handOver";

const LAST_REQUESTS_MS = 10_000;

/** Serves until the process is asked to stop, then finishes the requests in hand. */
export async function serve(settings: Settings, purpose: Purpose): Promise<void> {
  const { db, hold, close } = await openDatabase(settings, purpose);
  const stopHandOvers = hold && acceptHandOvers(hold, db);
  try {
    const demo = purpose === "demo";
    const app = await buildApp({
      db,
      clock: Date.now,
      settings,
      demo,
      webFolder: WEB_BUILD_FOLDER,
      log: process.stderr,
    });
    if (hold) repeatWhileServing(app, UPKEEP_EVERY_MS, () => tidyEmbedded(db));
    const url = await app.listen({ port: settings.PORT, host: settings.HOST }).catch((error: unknown) => {
      if (rootCause(error).code !== "EADDRINUSE") throw error;
      throw new OperatorError(`Port ${settings.PORT} is in use. Stop what uses it, or set PORT to another.`);
    });
    const askedToStop = Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
    process.stdout.write(`E Bike Service Tracker${demo ? " (demo)" : ""} is listening on ${url}\n`);
    await askedToStop;
    void stopHandOvers?.();
    setTimeout(() => app.server.closeAllConnections(), LAST_REQUESTS_MS).unref();
    await app.close();
  } finally {
    await stopHandOvers?.();
    await close();
  }
}
