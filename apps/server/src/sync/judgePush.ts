import { hash } from "node:crypto";
import type { Push, SyncedRecord } from "@ebike/core/schemas/sync";
import { bikeIdOf } from "@ebike/core/sync/recordSets";
import type { RecordType } from "@ebike/core/sync/recordTypes";
import { clampStamp, supersedes } from "@ebike/core/sync/versions";
import type { StoredRecord } from "./tables";

const CLAMPED_VERSIONS_KEPT = 16;
const MARKER_BYTES = 100;

export interface Verdict {
  /** The versions to store. */
  winners: StoredRecord[];
  /** What the sender must take in place of what it sent. */
  corrections: StoredRecord[];
  addedBytes: number;
}

function bytesOf(stored: StoredRecord | undefined): number {
  if (stored === undefined) return 0;
  return stored.body === null ? MARKER_BYTES : Buffer.byteLength(stored.body);
}

function fingerprintOf(body: string): string {
  return hash("sha256", body, "base64url").slice(0, 12);
}

/** The sent record as it would be stored. */
function candidateOf(
  type: RecordType,
  record: SyncedRecord,
  held: StoredRecord | undefined,
  now: number,
): StoredRecord {
  const body = JSON.stringify(record);
  const clamped = held?.clamped ?? null;
  // Clamped again, a resend would get a later stamp and beat the edits made since it first came.
  if (held && clamped?.includes(fingerprintOf(body))) return held;
  const updatedAt = clampStamp(record.updatedAt, now, held);
  const asSent = { type, id: record.id, bikeId: bikeIdOf(record), updatedAt, body, clamped };
  if (updatedAt === record.updatedAt) return asSent;
  return {
    ...asSent,
    body: JSON.stringify({ ...record, updatedAt }),
    clamped: [...(clamped ?? []), fingerprintOf(body)].slice(-CLAMPED_VERSIONS_KEPT),
  };
}

/** `stored` holds the server's versions of the pushed records and of their bikes. */
export function judgePush(type: RecordType, push: Push, stored: StoredRecord[], now: number): Verdict {
  const storedOf = (wanted: RecordType): Map<string | null, StoredRecord> =>
    new Map(stored.filter((each) => each.type === wanted).map((each) => [each.id, each]));
  const [before, bikes] = [storedOf(type), storedOf("bikes")];
  const winners = new Map<string, StoredRecord>();
  const corrections = new Map<string, StoredRecord>();
  const heldAs = (id: string): StoredRecord | undefined => winners.get(id) ?? before.get(id);

  function offer(candidate: StoredRecord): StoredRecord {
    const held = heldAs(candidate.id);
    if (held && !supersedes(candidate, held)) return held;
    winners.set(candidate.id, candidate);
    return candidate;
  }

  for (const { id, updatedAt } of push.deleted) {
    const stamp = clampStamp(updatedAt, now, heldAs(id));
    offer({ type, id, bikeId: null, updatedAt: stamp, body: null, clamped: null });
  }
  for (const record of push.records) {
    const bike = bikes.get(bikeIdOf(record));
    const kept = bike?.body === null ? bike : offer(candidateOf(type, record, heldAs(record.id), now));
    if (kept.body !== JSON.stringify(record)) corrections.set(kept.id, kept);
  }

  const growth = [...winners.values()].map((winner) => bytesOf(winner) - bytesOf(before.get(winner.id)));
  return {
    winners: [...winners.values()],
    corrections: [...corrections.values()],
    addedBytes: growth.reduce((sum, bytes) => sum + bytes, 0),
  };
}
