import type { Day } from "@ebike/core/day";
import { EARLIEST_DAY, type Bounds } from "@ebike/core/limits";
import { shownWhole, toKm, type Unit } from "@ebike/core/units";
import { t } from "i18next";
import { z } from "zod";
import { formatDay, formatDistance, formatNumber, fromFieldText } from "./format";

/** Words the limits that the shared schemas declare. */
export function wordIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === "too_small") {
    const min = formatNumber(Number(issue.minimum), 2);
    if (issue.origin !== "string") return t("form.atLeast", { min });
    return issue.input === "" ? t("form.required") : t("form.tooShort", { min });
  }
  if (issue.code === "too_big") {
    const max = formatNumber(Number(issue.maximum), 2);
    return issue.origin === "string" ? t("form.tooLong", { max }) : t("form.atMost", { max });
  }
  if (issue.code === "invalid_type" && issue.expected === "int") return t("form.wholeNumber");
  if (issue.code === "invalid_format" && issue.format === "email") return t("form.email");
  if (issue.code === "invalid_format" && issue.format === "phone") return t("form.phone");
  return t("form.invalid");
}

/** A number as people type it. Pipe it into the schema that holds its limits. */
export function typedNumber(): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const value = fromFieldText(text);
    if (value === null) context.addIssue(text.trim() === "" ? t("form.required") : t("form.notANumber"));
    return value ?? z.NEVER;
  });
}

function kmWithin({ min, max }: Bounds, unit: Unit): z.ZodNumber {
  return z.number().refine((km) => km >= min && km <= max, {
    abort: true,
    error: () => t("form.between", { min: formatDistance(min, unit), max: formatDistance(max, unit) }),
  });
}

/** A distance typed in `unit`, in km. One typed as any of `knownKm` is shown becomes that very value. */
export function typedDistance(unit: Unit, bounds: Bounds, knownKm: number[] = []): z.ZodType<number, string> {
  return typedNumber()
    .transform((typed) => toKm(typed, unit, [...knownKm, bounds.max]))
    .pipe(kmWithin(bounds, unit));
}

/** Blank means null. */
export function orBlank<T>(field: z.ZodType<T, string>): z.ZodType<T | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === "" ? null : text))
    .pipe(field.nullable());
}

export function typedDay(): z.ZodType<Day, string> {
  return z.iso.date({ abort: true, error: () => t("form.date") });
}

export function pastDay(today: Day): z.ZodType<Day, string> {
  return typedDay()
    .refine((day) => day <= today, { abort: true, error: () => t("form.future") })
    .refine((day) => day >= EARLIEST_DAY, {
      abort: true,
      error: () => t("form.tooEarly", { day: formatDay(EARLIEST_DAY) }),
    });
}

/** An interval or range typed in `unit`, as whole km. Typed as `knownKm` is shown, it stays that value. */
export function typedWholeDistance(
  unit: Unit,
  bounds: Bounds,
  knownKm: number | null,
): z.ZodType<number, string> {
  return typedNumber()
    .transform((typed) =>
      knownKm !== null && shownWhole(knownKm, unit) === typed ? knownKm : Math.round(toKm(typed, unit)),
    )
    .pipe(kmWithin(bounds, unit));
}
