import { randomBytes } from "node:crypto";
import { symlink, unlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

// macOS allows 104 bytes and Linux 108. Node cuts a longer address short without a word.
const LONGEST_ADDRESS = 100;

/** Lends an address for the local socket called `name` in `folder`, however deep that folder lies. */
export async function withSocketAddress<Result>(
  folder: string,
  name: string,
  action: (address: string) => Promise<Result>,
): Promise<Result> {
  if (process.platform === "win32") return action(`\\\\.\\pipe\\ebike-tracker-${name}`);
  if (Buffer.byteLength(join(folder, name)) <= LONGEST_ADDRESS) return action(join(folder, name));
  const shortcut = join(tmpdir(), `ebike-${randomBytes(6).toString("hex")}`);
  await symlink(folder, shortcut);
  try {
    return await action(join(shortcut, name));
  } finally {
    await unlink(shortcut);
  }
}
