import { createHash } from "node:crypto";
import { readSmallFile } from "../catalogue/import/textFile";
import type { Database } from "../database/database";
import { OperatorError } from "../operatorError";
import { productImages } from "./tables";

export const IMAGES_PATH = "/product-images";

const MAX_MEGABYTES = 2;
// What expo-image shows alike on iOS, Android and the web. SVG is left out because it can hold scripts.
const CONTENT_TYPES = ["image/png", "image/jpeg", "image/webp"];

export async function readPicture(path: string): Promise<typeof productImages.$inferInsert> {
  const content = await readSmallFile(path, MAX_MEGABYTES, "Save it smaller.");
  const format = await (await import("file-type")).fileTypeFromBuffer(content);
  if (!format || !CONTENT_TYPES.includes(format.mime)) {
    throw new OperatorError(`${path} is not a PNG, JPEG or WebP picture`);
  }
  const hash = createHash("sha256").update(content).digest("hex").slice(0, 32);
  return { name: `${hash}.${format.ext}`, contentType: format.mime, content };
}

/** Gives the path at which the picture is served. */
export async function storePicture(tx: Database, path: string): Promise<string> {
  const picture = await readPicture(path);
  await tx.insert(productImages).values(picture).onConflictDoNothing();
  return `${IMAGES_PATH}/${picture.name}`;
}
