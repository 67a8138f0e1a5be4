import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { ChoicePills, type Choice } from "../ChoicePills";
import { FieldFrame, type FieldProps } from "./FieldFrame";

type Props<Typed extends FieldValues, Parsed> = FieldProps<Typed, Parsed> & {
  choices: readonly Choice<string>[];
};

export function ChoiceField<Typed extends FieldValues, Parsed>(props: Props<Typed, Parsed>): ReactNode {
  const { control, name, label, hint, choices } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} gap={6}>
      <ChoicePills<string> label={label} choices={choices} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
