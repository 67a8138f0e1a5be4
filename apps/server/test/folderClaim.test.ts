import { readdir, stat } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { describe, expect, it } from "vitest";
import { HeldByServer, holdFolder } from "../src/database/folderClaim";
import { scratchFolder } from "./support/scratchFolder";

describe.each([
  ["a short path", "live"],
  ["a path too long for a socket", "deep ".repeat(40)],
])("holding a folder at %s", (_name, subfolder) => {
  it("lets ten contenders in one at a time", async () => {
    const folder = join(await scratchFolder(), subfolder);
    let inside = 0;
    const seen: number[] = [];
    await Promise.all(
      Array.from({ length: 10 }, async () => {
        const hold = await holdFolder(folder);
        seen.push(++inside);
        await sleep(20);
        inside--;
        await hold.release();
      }),
    );
    expect(seen).toEqual(Array(10).fill(1));
    expect(await readdir(join(folder, "claims"))).toEqual([]);
  });

  it("puts a caller through to a holder that answers, and keeps other users out", async () => {
    const folder = join(await scratchFolder(), subfolder);
    const hold = await holdFolder(folder);
    hold.answerWith((caller) => caller.end("hello"));
    const refusal = await holdFolder(folder).catch((error) => error);
    expect(refusal).toBeInstanceOf(HeldByServer);
    expect((await refusal.server.toArray()).join("")).toBe("hello");
    expect((await stat(folder)).mode & 0o777).toBe(0o700);
    await hold.release();
  });
});
