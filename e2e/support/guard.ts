import type { BrowserContext, Request } from "@playwright/test";

function leavesThisMachine(request: Request): boolean {
  const { protocol, hostname } = new URL(request.url());
  return protocol.startsWith("http") && hostname !== "127.0.0.1";
}

/**
 * Watches a browser profile, and returns a function that lists its uncaught errors and its requests to
 * other hosts. Those hosts cannot resolve, so a request that got an answer got it from the test's own route.
 */
export function watchForFaults(context: BrowserContext): () => string[] {
  const errors: string[] = [];
  const outbound = new Set<Request>();
  context.on("weberror", (event) => errors.push(`Uncaught ${event.error().stack || event.error().message}`));
  context.on("request", (request) => leavesThisMachine(request) && outbound.add(request));
  context.on("response", (response) => outbound.delete(response.request()));
  return () => [...errors, ...[...outbound].map((request) => `Request to another host: ${request.url()}`)];
}
