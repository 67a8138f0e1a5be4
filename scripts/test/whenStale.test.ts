import { mkdtempSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { whenStale } from "../support/whenStale";

async function builtOnce() {
  const folder = mkdtempSync(join(tmpdir(), "ebike-stale-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const source = join(folder, "a.txt");
  const output = join(folder, "out", "result");
  writeFileSync(source, "one");
  const make = vi.fn(async () => writeFileSync(output, "made"));
  const recipe = { output, sources: [join(folder, "*.txt")], settings: "first", make };
  await whenStale(recipe);
  return { folder, source, recipe };
}

test("a source saved again with the same content builds nothing", async () => {
  const { source, recipe } = await builtOnce();
  writeFileSync(source, "one");
  await whenStale(recipe);
  expect(recipe.make).toHaveBeenCalledTimes(1);
});

test.each([
  ["an edited source", ({ source }) => writeFileSync(source, "two")],
  ["a renamed source", ({ source, folder }) => renameSync(source, join(folder, "b.txt"))],
  ["a deleted source", ({ source }) => rmSync(source)],
  ["a deleted output", ({ recipe }) => rmSync(recipe.output)],
  ["a changed setting", ({ recipe }) => (recipe.settings = "second")],
])("%s builds again", async (_name, change) => {
  const built = await builtOnce();
  change(built);
  await whenStale(built.recipe);
  expect(built.recipe.make).toHaveBeenCalledTimes(2);
});

test("a failed build is not mistaken for the good one before it", async () => {
  const { source, recipe } = await builtOnce();
  writeFileSync(source, "two");
  recipe.make.mockRejectedValueOnce(new Error("cut short"));
  await expect(whenStale(recipe)).rejects.toThrow("cut short");

  writeFileSync(source, "one");
  await whenStale(recipe);
  expect(recipe.make).toHaveBeenCalledTimes(3);
});
