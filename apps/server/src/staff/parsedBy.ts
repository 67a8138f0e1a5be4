import { InvalidArgumentError } from "commander";
import type { z } from "zod";

/** Checks a command's argument or option with a schema. */
export function parsedBy<Value>(schema: z.ZodType<Value>, expected: string): (typed: string) => Value {
  return (typed) => {
    const result = schema.safeParse(typed);
    if (!result.success) throw new InvalidArgumentError(`Expected ${expected}.`);
    return result.data;
  };
}
