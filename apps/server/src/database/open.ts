import { join } from "node:path";
import { dedicate, type Purpose } from "../demo/purpose";
import type { Settings } from "../settings";
import type { OpenDatabase } from "./database";
import { holdFolder, type Hold } from "./folderClaim";

export interface HeldDatabase extends OpenDatabase {
  /** Only an embedded database is held; PostgreSQL takes any number of processes. */
  hold?: Hold;
}

/** The demo and the real data each have a folder, so that one DATA_DIR serves both. */
export function embeddedFolder({ DATA_DIR }: Settings, purpose: Purpose): string {
  return join(DATA_DIR, purpose);
}

async function holdEmbedded(folder: string): Promise<HeldDatabase> {
  const hold = await holdFolder(folder);
  try {
    const { db, close } = await (await import("./embedded")).openEmbedded(folder);
    return { db, hold, close: () => close().finally(hold.release) };
  } catch (error) {
    await hold.release();
    throw error;
  }
}

/** Opens, migrates and, for a new demo, seeds. Only the driver in use is loaded. */
export async function openDatabase(settings: Settings, purpose: Purpose): Promise<HeldDatabase> {
  const opened = settings.DATABASE_URL
    ? await (await import("./postgres")).openPostgres(settings.DATABASE_URL)
    : await holdEmbedded(embeddedFolder(settings, purpose));
  try {
    await dedicate(opened.db, purpose, Date.now);
  } catch (error) {
    await opened.close();
    throw error;
  }
  return opened;
}
