import type { Push } from "@ebike/core/schemas/sync";
import { ACCOUNT_BYTES, MEGABYTE } from "@ebike/core/sync/limits";
import { bikeIdOf } from "@ebike/core/sync/recordSets";
import type { RecordType } from "@ebike/core/sync/recordTypes";
import { sql, type Param } from "drizzle-orm";
import { accountGone } from "../accounts/signedIn";
import type { Database } from "../database/database";
import type { AppContext } from "../domain";
import { ApiError } from "../http/apiError";
import { judgePush, type Verdict } from "./judgePush";
import { recordSetJson } from "./storedJson";
import type { StoredRecord } from "./tables";

// Deleting is how a full account makes room, so markers may take it this far past its limit.
const BYTES_WITH_MARKERS = 2 * ACCOUNT_BYTES;

type Head = { lastSeq: number; storedBytes: number };

/**
 * A user's pushes take turns on this lock until they commit. So changes become visible in the order
 * of their numbers, and a cursor never passes one that commits late.
 */
async function lockHead(tx: Database, userId: string): Promise<Head> {
  const { rows } = await tx.execute<Head>(sql`
    select last_seq::float8 as "lastSeq", stored_bytes as "storedBytes"
    from users where id = ${userId} for no key update`);
  if (!rows[0]) throw accountGone();
  return rows[0];
}

async function storedVersions(tx: Database, userId: string, push: Push): Promise<StoredRecord[]> {
  const ids = new Set([
    ...[...push.records, ...push.deleted].map(({ id }) => id),
    ...push.records.map(bikeIdOf),
  ]);
  // The offset keeps this one look-up for each id, whatever the planner believes of the account's size.
  const { rows } = await tx.execute<StoredRecord>(sql`
    select held.* from unnest(${sql.param([...ids])}::uuid[]) wanted, lateral (
      select id, type, bike_id as "bikeId", updated_at::float8 as "updatedAt", body, clamped
      from records where id = wanted and user_id = ${userId} offset 0) held`);
  return rows;
}

/** Gives the bytes freed. */
async function dropRecordsOfDeletedBikes(
  tx: Database,
  userId: string,
  { winners }: Verdict,
): Promise<number> {
  const bikeIds = winners.filter(({ type, body }) => type === "bikes" && body === null).map(({ id }) => id);
  if (bikeIds.length === 0) return 0;
  const { rows } = await tx.execute<{ bytes: number | null }>(sql`
    with dropped as (
      delete from records where user_id = ${userId} and bike_id = any(${sql.param(bikeIds)}::uuid[])
      returning octet_length(body) as bytes)
    select sum(bytes)::int as bytes from dropped`);
  return rows[0]?.bytes ?? 0;
}

/** `head` is where the account stands once the winners are in. */
async function store(tx: Database, userId: string, winners: StoredRecord[], head: Head): Promise<void> {
  const each = (read: (winner: StoredRecord) => unknown): Param => sql.param(winners.map(read));
  await tx.execute(sql`
    with moved as (
      update users set last_seq = ${head.lastSeq}, stored_bytes = ${head.storedBytes} where id = ${userId})
    insert into records (user_id, seq, id, type, bike_id, updated_at, body, clamped)
    select ${userId}::uuid, ${head.lastSeq - winners.length}::bigint + place,
      id, type, bike_id, updated_at, body, string_to_array(clamped, ',')
    from unnest(
      ${each(({ id }) => id)}::uuid[],
      ${each(({ type }) => type)}::text[],
      ${each(({ bikeId }) => bikeId)}::uuid[],
      ${each(({ updatedAt }) => updatedAt)}::bigint[],
      ${each(({ body }) => body)}::text[],
      ${each(({ clamped }) => clamped?.join() ?? null)}::text[]
    ) with ordinality as winner (id, type, bike_id, updated_at, body, clamped, place)
    on conflict (id, user_id, type) do update set (seq, bike_id, updated_at, body, clamped) =
      (excluded.seq, excluded.bike_id, excluded.updated_at, excluded.body, excluded.clamped)`);
}

/** Stores what is newer, all or nothing, and gives the reply as JSON text. */
export function acceptPush(
  { db, clock }: Pick<AppContext, "db" | "clock">,
  userId: string,
  type: RecordType,
  push: Push,
): Promise<string> {
  return db.transaction(async (tx) => {
    const head = await lockHead(tx, userId);
    const verdict = judgePush(type, push, await storedVersions(tx, userId, push), clock());
    const { winners, corrections } = verdict;

    const addedBytes = verdict.addedBytes - (await dropRecordsOfDeletedBikes(tx, userId, verdict));
    const moved = { lastSeq: head.lastSeq + winners.length, storedBytes: head.storedBytes + addedBytes };
    if (
      addedBytes > 0 &&
      moved.storedBytes > (push.records.length > 0 ? ACCOUNT_BYTES : BYTES_WITH_MARKERS)
    ) {
      throw new ApiError(409, "accountFull", `An account holds up to ${ACCOUNT_BYTES / MEGABYTE} MB`);
    }
    if (winners.length > 0) await store(tx, userId, winners, moved);

    const deleted = corrections
      .filter(({ body }) => body === null)
      .map((marker) => ({ type: marker.type, id: marker.id, updatedAt: marker.updatedAt }));
    return recordSetJson({ cursorBefore: head.lastSeq, cursor: moved.lastSeq, deleted }, corrections);
  });
}
