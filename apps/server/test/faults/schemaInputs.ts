import { randomUUID } from "node:crypto";
import type { z } from "zod";

export type JsonSchema = z.core.JSONSchema.JSONSchema;

/** One of these fits each pattern in the API. */
const sampleTexts = () => [
  "sample text",
  randomUUID(),
  "2027-01-06",
  "rider@example.com",
  "DEMO-0001",
  "+1 202 555 0101",
  "EUR",
  "US",
  "4242424242424242",
  "a".repeat(43),
  "a".repeat(64),
];

function textFor({ pattern = "", minLength = 0, maxLength = Infinity }: JsonSchema): string {
  const text = sampleTexts().find(
    (one) => new RegExp(pattern, "u").test(one) && one.length >= minLength && one.length <= maxLength,
  );
  if (text === undefined) throw new Error(`Add a sample text that fits ${pattern}`);
  return text;
}

/** Values that fit the schema, among which every branch of every union occurs. */
export function examplesOf(schema: JsonSchema): unknown[] {
  const branches = schema.anyOf ?? schema.oneOf;
  if (branches) return branches.flatMap(examplesOf);
  if (schema.enum ?? "const" in schema) return schema.enum?.slice(0, 1) ?? [schema.const];
  switch ([schema.type].flat()[0]) {
    case "object": {
      const fields = Object.entries(schema.properties ?? {}).map(
        ([key, field]) => [key, examplesOf(field as JsonSchema)] as const,
      );
      const length = Math.max(1, ...fields.map(([, values]) => values.length));
      return Array.from({ length }, (_, at) =>
        Object.fromEntries(fields.map(([key, values]) => [key, values[at] ?? values[0]])),
      );
    }
    case "array":
      return examplesOf((schema.items ?? {}) as JsonSchema).map((item) => [item]);
    case "string":
      return [textFor(schema)];
    case "number":
    case "integer":
      return [Math.max(1, schema.minimum ?? 1)];
    case "null":
      return [];
    default:
      return [true];
  }
}

export const AWKWARD_TEXTS = [
  "",
  "a\0b",
  "x".repeat(3_000),
  "0000-01-01",
  "9999-12-31",
  "2027-02-30",
  "'\"\\%_{},",
];
export const AWKWARD_NUMBERS = [-1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, 5e-324];

/** Copies of a value, each with one part swapped for something awkward. */
export function* spoiltCopies(value: unknown): Generator<unknown> {
  yield* [null, {}, [[]]];
  if (typeof value === "string") yield* [...AWKWARD_TEXTS, "\ud800"];
  if (typeof value === "number") yield* AWKWARD_NUMBERS;
  if (Array.isArray(value)) {
    yield* [[], [...value, ...value]];
    for (const spoilt of spoiltCopies(value[0])) yield [spoilt];
  } else if (typeof value === "object" && value !== null) {
    for (const [key, field] of Object.entries(value)) {
      for (const spoilt of spoiltCopies(field)) yield { ...value, [key]: spoilt };
    }
  }
}
