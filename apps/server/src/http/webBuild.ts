import { existsSync } from "node:fs";
import { basename } from "node:path";
import fastifyStatic from "@fastify/static";
import type { Api } from "../domain";

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** Without a web build the server is the API alone. */
export async function serveWebBuild(app: Api, folder: string): Promise<void> {
  if (!existsSync(folder)) return;
  await app.register(fastifyStatic, {
    root: folder,
    preCompressed: true,
    decorateReply: false,
    cacheControl: false,
    setHeaders: (reply, path) => {
      const neverChanges = CONTENT_HASH.test(basename(path));
      void reply.header("cache-control", neverChanges ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });
}
