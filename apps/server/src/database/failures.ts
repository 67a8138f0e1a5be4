export interface Failure extends Error {
  /** An SQLSTATE, or one of Node's error codes. */
  code?: string;
  constraint?: string;
}

/** Drizzle wraps the driver's error in one that quotes the query and its parameters. */
export function rootCause(error: unknown): Failure {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

// Connection failures, exhausted resources, shutdowns, a standby that cannot write, and the network's errors.
const AWAY_CODES = /^(08...|53...|57...|25006|E(CONN\w+|PIPE|TIMEDOUT|\w+UNREACH|NOTFOUND|AI_AGAIN))$/;
// pg gives these no code.
const AWAY_MESSAGES =
  /^(Connection terminated|timeout exceeded when|Query read timeout|Client .* not queryable)/;

export function isDatabaseAway(error: unknown): boolean {
  const { code = "", message } = rootCause(error);
  return AWAY_CODES.test(code) || AWAY_MESSAGES.test(message);
}
