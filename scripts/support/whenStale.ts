import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { basename, dirname, join } from "node:path";
import { globSync } from "tinyglobby";

export interface Recipe {
  /** The file or folder that `make` writes. */
  output: string;
  /** Glob patterns of the files that it is made from. */
  sources: string[];
  /** Anything else that changes the output. */
  settings?: unknown;
  make: () => Promise<void>;
}

function fingerprint({ sources, settings }: Recipe): string {
  const hash = createHash("sha256").update(JSON.stringify(settings ?? null));
  for (const file of globSync(sources, { ignore: ["**/node_modules/**"] }).sort()) {
    hash.update(`\0${file}\0`).update(readFileSync(file));
  }
  return hash.digest("hex");
}

/** Makes the output unless it was made from the same content. File times would change with each checkout. */
export async function whenStale(recipe: Recipe): Promise<void> {
  const stamp = join(dirname(recipe.output), `.${basename(recipe.output)}.stamp`);
  const wanted = fingerprint(recipe);
  if (existsSync(recipe.output) && existsSync(stamp) && readFileSync(stamp, "utf8") === wanted) return;

  // An interrupted build must not pass for the one before it.
  rmSync(stamp, { force: true });
  mkdirSync(dirname(stamp), { recursive: true });
  await recipe.make();
  writeFileSync(stamp, wanted);
}
