import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { wordIssue } from "@/utils/formFields";

/**
 * A form whose fields hold text as typed, and whose submit receives what `schema` makes of it.
 * Pass a function where one field's rules depend on another.
 */
export function useSchemaForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed> | ((typed: NoInfer<Typed>) => z.ZodType<Parsed, Typed>),
  defaultValues: NoInfer<Typed>,
): UseFormReturn<Typed, unknown, Parsed> {
  return useForm<Typed, unknown, Parsed>({
    resolver: (typed, ...rest) =>
      zodResolver(typeof schema === "function" ? schema(typed) : schema, { error: wordIssue })(
        typed,
        ...rest,
      ),
    defaultValues: defaultValues as DefaultValues<Typed>,
  });
}
