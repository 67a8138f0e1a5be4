import { EARLIEST_DAY, type Bounds } from "@ebike/core/limits";
import { between, inArray, sql, type Column, type SQL } from "drizzle-orm";

// Conditions for CHECK constraints, which hold staff's direct edits to the rules of the zod schemas.

export function isWithin(column: Column, { min, max }: Bounds): SQL {
  return between(column, min, max).inlineParams();
}

export function isOneOf(column: Column, values: readonly string[]): SQL {
  return inArray(column, [...values]).inlineParams();
}

/** For patterns that mean the same to JavaScript and to PostgreSQL. */
export function matches(column: Column, pattern: RegExp): SQL {
  return sql`${column} ~ ${pattern.source}`.inlineParams();
}

// What JavaScript's trim() removes. PostgreSQL's \s depends on the locale.
const SPACE = String.raw`[\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]`;

export function isTrimmedText(column: Column, { min, max }: Bounds): SQL {
  const padded = `^${SPACE}|${SPACE}$`;
  return sql`char_length(${column}) between ${min} and ${max} and ${column} !~ ${padded}`.inlineParams();
}

export function isDay(column: Column): SQL {
  return between(column, EARLIEST_DAY, "9999-12-31").inlineParams();
}
