import { rm } from "node:fs/promises";
import { build } from "esbuild";
import { glob } from "tinyglobby";
import { CLI } from "./cli";
import { whenStale } from "./whenStale";

// The bundled CommonJS packages call `require`, which an ES module lacks.
const BANNER = `#!/usr/bin/env node
const require = process.getBuiltinModule("node:module").createRequire(import.meta.url);`;

export function buildServer(): Promise<void> {
  return whenStale({
    output: CLI,
    sources: ["{apps/server,packages/core}/src/**", "package-lock.json", "scripts/support/buildServer.ts"],
    async make() {
      for (const chunk of await glob("dist/cli-*.js")) await rm(chunk);
      await build({
        entryPoints: ["apps/server/src/cli.ts"],
        outdir: "dist",
        // Staff commands then start without loading the HTTP server.
        splitting: true,
        chunkNames: "cli-[hash]",
        bundle: true,
        platform: "node",
        format: "esm",
        target: "node20",
        banner: { js: BANNER },
        // PGlite reads its WebAssembly from its own folder, so it stays the package's one dependency.
        external: ["@electric-sql/pglite"],
      });
    },
  });
}
