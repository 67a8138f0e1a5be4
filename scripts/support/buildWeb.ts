import { readFile, rename, rm, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { glob } from "tinyglobby";
import { APP_FOLDER, exportApp } from "./expo";
import { whenStale } from "./whenStale";

const OUTPUT = "dist/web";
/** Brotli's top level saves a tenth more and takes thirty times as long. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(content));
}

export function buildWeb(): Promise<void> {
  return whenStale({
    output: OUTPUT,
    sources: [
      `${APP_FOLDER}/**`,
      `${APP_FOLDER}/.env*`,
      `!${APP_FOLDER}/{test,dist,ios,android}/**`,
      "!**/*.tsbuildinfo",
      "packages/core/src/**",
      "package-lock.json",
      "scripts/support/{buildWeb,expo}.ts",
    ],
    settings: Object.entries(process.env)
      .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
      .sort(),
    async make() {
      console.error("Building the app for the browser (a minute or two the first time)…");
      const exported = await exportApp("web");
      const files = await glob(`${exported}/**/*.{html,js,css,wasm,ttf,svg}`);
      await Promise.all(files.map(precompress));
      await rm(OUTPUT, { recursive: true, force: true });
      await rename(exported, OUTPUT);
    },
  });
}
