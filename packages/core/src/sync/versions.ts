/** One state of a record. */
export interface Version {
  updatedAt: number;
  /** The record as JSON, with its fields in the schema's order. Null marks a deletion. */
  body: string | null;
}

/** A total order, so the same version wins whichever arrives first. A deletion beats every edit. */
export function supersedes(incoming: Version, held: Version): boolean {
  if (held.body === null) return false;
  if (incoming.body === null) return true;
  if (incoming.updatedAt !== held.updatedAt) return incoming.updatedAt > held.updatedAt;
  return incoming.body > held.body;
}

/** Brings a stamp from the future back to now, but never behind the version that it changes. */
export function clampStamp(claimed: number, now: number, held: Version | undefined): number {
  return Math.min(claimed, Math.max(now, (held?.updatedAt ?? 0) + 1));
}
