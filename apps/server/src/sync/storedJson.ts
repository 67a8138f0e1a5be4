import { RECORD_TYPES } from "@ebike/core/sync/recordTypes";
import type { FastifyReply } from "fastify";
import type { StoredRecord } from "./tables";

/** One record's body, or several of one type joined by commas. */
export type Bodies = Pick<StoredRecord, "type" | "body">;

/** An object of `fields` and a list for each record type. The bodies were checked when they were stored. */
export function recordSetJson(fields: object, stored: readonly Bodies[]): string {
  const lists = RECORD_TYPES.map((type) => {
    const bodies = stored.flatMap((each) => (each.type === type ? (each.body ?? []) : []));
    return `"${type}":[${bodies.join()}]`;
  });
  return `${JSON.stringify(fields).slice(0, -1)},${lists.join()}}`;
}

/** Text passes by the route's response schema, which then only documents it. */
export function sendJsonText(reply: FastifyReply, json: string): FastifyReply {
  return reply.type("application/json").send(json);
}
