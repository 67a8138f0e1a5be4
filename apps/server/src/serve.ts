import { once } from "node:events";
import { buildApp } from "./app";
import { openDatabase } from "./database/open";
import { WEB_BUILD_FOLDER } from "./locations";
import type { Settings } from "./settings";

/** Serves until the process is asked to stop, then finishes the requests in hand. */
export async function serve(settings: Settings, demo: boolean): Promise<void> {
  const { db, close } = await openDatabase(settings, demo ? "demo" : "live", Date.now);
  try {
    const app = await buildApp({
      db,
      clock: Date.now,
      settings,
      demo,
      webFolder: WEB_BUILD_FOLDER,
      log: process.stderr,
    });
    const url = await app.listen({ port: settings.PORT, host: settings.HOST });
    process.stdout.write(`E Bike Service Tracker${demo ? " (demo)" : ""} is listening on ${url}\n`);
    await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
    await app.close();
  } finally {
    await close();
  }
}
