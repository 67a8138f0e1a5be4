import type { PropsWithChildren, ReactNode } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { AppText } from "../AppText";
import { Stack } from "../Stack";

export interface FieldProps<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPathByValue<Typed, string>;
  label: string;
  hint?: string;
}

interface Props {
  label: string;
  hint?: string;
  error?: string;
  gap?: number;
}

/** The label above a field, and its error or else its hint below. */
export function FieldFrame({ label, hint, error, gap = 2, children }: PropsWithChildren<Props>): ReactNode {
  return (
    <Stack gap={gap}>
      <AppText kind="label" tone={error === undefined ? "neutral" : "danger"} aria-hidden>
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText kind="detail" tone="danger" role="alert" aria-live="polite">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && <AppText kind="detail">{hint}</AppText>}
    </Stack>
  );
}
