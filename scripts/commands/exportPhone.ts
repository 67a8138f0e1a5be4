import { readFile, stat } from "node:fs/promises";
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

  const metadata = JSON.parse(await readFile(`${folder}/metadata.json`, "utf8"));
  const assets: { ext: string }[] = metadata.fileMetadata[platform].assets;
  const fontCount = assets.filter(({ ext }) => ext === "ttf").length;
  if (fontCount !== 1) {
    throw new Error(
      `The ${platform} bundle holds ${fontCount} fonts. Import only MaterialCommunityIcons, by its own path.`,
    );
  }
}
