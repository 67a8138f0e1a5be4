import type { Marker } from "@ebike/core/schemas/sync";
import { PAGE_BYTES, PAGE_RECORDS } from "@ebike/core/sync/limits";
import { and, eq, gt, inArray, isNotNull, isNull, or, sql } from "drizzle-orm";
import { accountGone } from "../accounts/signedIn";
import { users } from "../accounts/tables";
import type { Database } from "../database/database";
import { ApiError } from "../http/apiError";
import { recordSetJson, type Bodies } from "./storedJson";
import { records } from "./tables";

/** Leaves out the records of a bike that has not arrived, which a restore could not place. */
export function liveRecords(db: Database, userId: string): Promise<Bodies[]> {
  const isLive = and(eq(records.userId, userId), isNotNull(records.body));
  const bikeIds = db
    .select({ id: records.id })
    .from(records)
    .where(and(isLive, eq(records.type, "bikes")));
  return db
    .select({
      type: records.type,
      body: sql<string>`string_agg(${records.body}, ',' order by ${records.seq})`,
    })
    .from(records)
    .where(and(isLive, or(isNull(records.bikeId), inArray(records.bikeId, bikeIds))))
    .groupBy(records.type);
}

/** Gives the page of a user's changes that follows a cursor, as JSON text. */
export function pageReader(db: Database): (userId: string, after: number) => Promise<string> {
  const findHead = db
    .select({ lastSeq: users.lastSeq })
    .from(users)
    .where(eq(users.id, sql.placeholder("userId")))
    .prepare("find_sync_head");

  const { type, id, seq, updatedAt, body } = records;
  const bytesSoFar = sql`sum(coalesce(octet_length(${body}), 0)) over (order by ${seq} rows unbounded preceding)`;
  const next = db
    .select({ type, id, seq, updatedAt, body, bytesSoFar: bytesSoFar.as("bytes_so_far") })
    .from(records)
    .where(and(eq(records.userId, sql.placeholder("userId")), gt(seq, sql.placeholder("after"))))
    .orderBy(seq)
    .limit(PAGE_RECORDS)
    .as("next");
  const marker = sql`json_build_object('type', ${next.type}, 'id', ${next.id}, 'updatedAt', ${next.updatedAt})`;
  const findPage = db
    .select({
      type: next.type,
      body: sql<string | null>`string_agg(${next.body}, ',' order by ${next.seq})`,
      deleted: sql<Marker[] | null>`json_agg(${marker}) filter (where ${next.body} is null)`,
      lastSeq: sql`max(${next.seq})`.mapWith(Number),
    })
    .from(next)
    .where(sql`${next.bytesSoFar} - coalesce(octet_length(${next.body}), 0) < ${PAGE_BYTES}`)
    .groupBy(next.type)
    .prepare("find_sync_page");

  return async (userId, after) => {
    const [head] = await findHead.execute({ userId });
    if (!head) throw accountGone();
    if (after > head.lastSeq) {
      throw new ApiError(409, "cursorAhead", "The server lacks changes that this device has seen");
    }
    const groups = after === head.lastSeq ? [] : await findPage.execute({ userId, after });
    const cursor = Math.max(after, ...groups.map(({ lastSeq }) => lastSeq));
    const deleted = groups.flatMap((group) => group.deleted ?? []);
    return recordSetJson({ cursor, hasMore: cursor > after && cursor < head.lastSeq, deleted }, groups);
  };
}
