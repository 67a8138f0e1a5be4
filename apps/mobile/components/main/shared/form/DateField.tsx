import type { Day } from "@ebike/core/day";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { DateInput } from "./DateInput";
import { FieldFrame, type FieldProps } from "./FieldFrame";

type Props<Typed extends FieldValues, Parsed> = FieldProps<Typed, Parsed> & { min?: Day; max?: Day };

export function DateField<Typed extends FieldValues, Parsed>(props: Props<Typed, Parsed>): ReactNode {
  const { control, name, label, hint, min, max } = props;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <DateInput ref={ref} label={label} value={value} onChange={onChange} min={min} max={max} />
    </FieldFrame>
  );
}
