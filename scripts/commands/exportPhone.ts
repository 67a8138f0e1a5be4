import { stat } from "node:fs/promises";
import { glob } from "tinyglobby";
import { exportApp } from "../support/expo";

// React Native ships its Hermes compiler for Linux on x64 only.
const flags = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];

for (const platform of ["ios", "android"] as const) {
  console.log(`Bundling for ${platform}…`);
  const folder = await exportApp(platform, ...flags);
  for (const bundle of await glob(`${folder}/_expo/static/js/**/*.{hbc,js}`)) {
    const { size } = await stat(bundle);
    console.log(`${(size / 1e6).toFixed(2)} MB  ${bundle}`);
  }
}
