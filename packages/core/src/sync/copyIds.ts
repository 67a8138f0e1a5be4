import { v5 } from "uuid";

// A deleted id is never used again, so a bike that comes back does so as a copy. The copy's ids are
// derived rather than random: restoring twice, or on two phones, then makes the same copy.

const TAIL_DIGITS = 12;
const TAIL_RANGE = 16 ** TAIL_DIGITS;
// Large and odd, so that ids which were numbered in a row do not run into each other.
const STEP = 0x9e3779b97f4b;

function tailOf(id: string): number {
  return parseInt(id.slice(-TAIL_DIGITS), 16);
}

function shifted(id: string, by: number): string {
  const tail = (tailOf(id) + by + TAIL_RANGE) % TAIL_RANGE;
  return id.slice(0, -TAIL_DIGITS) + tail.toString(16).padStart(TAIL_DIGITS, "0");
}

export function nextCopyId(bikeId: string): string {
  return shifted(bikeId, STEP);
}

/** The id under which a bike is held, or would come back: its own or a copy's. */
export function livingBikeId(
  bikeId: string,
  deleted: ReadonlySet<string | null>,
  held: ReadonlyMap<string, unknown>,
): string {
  let id = bikeId;
  while (deleted.has(id) && !held.has(id)) id = nextCopyId(id);
  return id;
}

/** The id of the marker which says that one bike was combined into another, rather than just deleted. */
export function combinationId(keptBikeId: string, goneBikeId: string): string {
  return v5(goneBikeId, keptBikeId);
}

/** A record's id under another bike. It is the same whether the record went there in one move or several. */
export function movedId(id: string, fromBikeId: string, toBikeId: string): string {
  return fromBikeId === toBikeId ? id : shifted(id, tailOf(toBikeId) - tailOf(fromBikeId));
}
