import { fileURLToPath } from "node:url";

// This module runs from apps/server/src in a checkout, and from dist once bundled.
const PACKAGE_ROOT = new URL(import.meta.url.endsWith(".ts") ? "../../../" : "../", import.meta.url);

function inPackage(path: string): string {
  return fileURLToPath(new URL(path, PACKAGE_ROOT));
}

export const MIGRATIONS_FOLDER = inPackage("apps/server/migrations");
export const ASSETS_FOLDER = inPackage("apps/server/assets");
export const WEB_BUILD_FOLDER = inPackage("dist/web");
