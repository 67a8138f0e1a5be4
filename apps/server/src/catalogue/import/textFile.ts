import { readFile, stat } from "node:fs/promises";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { OperatorError } from "../../operatorError";

const MAX_MEGABYTES = 20;

export async function readSmallFile(path: string, maxMegabytes: number, remedy: string): Promise<Buffer> {
  const facts = await stat(path).catch(() => null);
  if (!facts?.isFile()) throw new OperatorError(`There is no file at ${path}`);
  if (facts.size > maxMegabytes * 2 ** 20)
    throw new OperatorError(`${path} is over ${maxMegabytes} MB. ${remedy}`);
  return readFile(path);
}

/** UTF-8, or what a byte-order mark says. */
export async function readTextFile(path: string): Promise<string> {
  return legacyHookDecode(await readSmallFile(path, MAX_MEGABYTES, "Split it."), "utf-8");
}
