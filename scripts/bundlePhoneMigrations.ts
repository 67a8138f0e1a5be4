import { readdirSync, readFileSync, writeFileSync } from "node:fs";

// Metro bundles JSON but not SQL files.
const folder = new URL("../apps/mobile/storage/migrations/", import.meta.url);
const scripts = readdirSync(folder)
  .filter((name) => name.endsWith(".sql"))
  .sort()
  .map((name) => readFileSync(new URL(name, folder), "utf8"));
writeFileSync(new URL("scripts.json", folder), `${JSON.stringify(scripts, null, 2)}\n`);
