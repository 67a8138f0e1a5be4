import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import type { Purpose } from "../../src/demo/purpose";
import { freshEmbedded } from "./freshDatabase";

/** Removed when the test ends. */
export async function scratchFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), "ebike-test-"));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** A DATA_DIR whose empty databases are already made, which saves a server seconds at its first start. */
export async function scratchDataDir(purposes: Purpose[] = ["demo"]): Promise<string> {
  const dataDir = await scratchFolder();
  for (const purpose of purposes) {
    await mkdir(join(dataDir, purpose));
    await (await freshEmbedded(join(dataDir, purpose, "database"))).close();
  }
  return dataDir;
}
