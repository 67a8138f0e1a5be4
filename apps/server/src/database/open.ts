import { join } from "node:path";
import type { Clock } from "../clock";
import { dedicate, type Purpose } from "../demo/purpose";
import type { Settings } from "../settings";
import type { OpenDatabase } from "./database";

/** The demo and the real data each have a folder, so that one DATA_DIR serves both. */
export function embeddedFolder({ DATA_DIR }: Settings, purpose: Purpose): string {
  return join(DATA_DIR, purpose);
}

/** Opens, migrates and, for a new demo, seeds. Only the driver in use is loaded. */
export async function openDatabase(
  settings: Settings,
  purpose: Purpose,
  clock: Clock,
): Promise<OpenDatabase> {
  const opened = settings.DATABASE_URL
    ? await (await import("./postgres")).openPostgres(settings.DATABASE_URL)
    : await (await import("./embedded")).openEmbedded(embeddedFolder(settings, purpose));
  try {
    await dedicate(opened.db, purpose, clock);
  } catch (error) {
    await opened.close();
    throw error;
  }
  return opened;
}
