import type { FastifyServerOptions } from "fastify";
import { rootCause } from "../database/failures";

export interface LogStream {
  write: (line: string) => void;
}

/** Messages quote what riders sent and what queries were given, so only the kind and the place are kept. */
function withoutMessage(error: Error): { type: string; message: string; stack: string } {
  const { name, code, constraint, message, stack = "" } = rootCause(error);
  const frames = stack
    .replace(message, "")
    .split("\n")
    .filter((line) => line.startsWith("    at "));
  return { type: name, message: [code, constraint].filter(Boolean).join(" "), stack: frames.join("\n") };
}

/** Warnings and errors only: Fastify's line for each request would hold addresses and serials. */
export function loggerOptions(stream: LogStream): Pick<FastifyServerOptions, "logger"> {
  return { logger: { level: "warn", stream, serializers: { err: withoutMessage, req: () => ({}) } } };
}
