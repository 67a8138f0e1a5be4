import { onTestFinished } from "vitest";
import { spawnServer, type ServerProcess } from "./serverProcess";

/** A server process that is stopped when the test ends. */
export async function scratchServer(...options: Parameters<typeof spawnServer>): Promise<ServerProcess> {
  const { listening, stop } = spawnServer(...options);
  onTestFinished(async () => void (await stop("SIGKILL")));
  return { url: await listening, stop };
}
