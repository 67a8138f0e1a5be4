import { readFile, stat } from "node:fs/promises";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { OperatorError } from "../../operatorError";

const MAX_MEGABYTES = 20;

/** UTF-8, or what a byte-order mark says. */
export async function readTextFile(path: string): Promise<string> {
  const facts = await stat(path).catch(() => null);
  if (!facts?.isFile()) throw new OperatorError(`There is no file at ${path}`);
  if (facts.size > MAX_MEGABYTES * 2 ** 20)
    throw new OperatorError(`${path} is over ${MAX_MEGABYTES} MB. Split it.`);
  return legacyHookDecode(await readFile(path), "utf-8");
}
