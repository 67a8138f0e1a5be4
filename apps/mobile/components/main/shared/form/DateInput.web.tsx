import { useImperativeHandle, useRef, type CSSProperties, type ReactNode } from "react";
import { palette } from "@/utils/palette";
import type { DateInputProps } from "./DateInput";

export function DateInput({ ref, label, value, onChange, min, max }: DateInputProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }));
  return (
    <input
      ref={input}
      type="date"
      aria-label={label}
      value={value}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}

const style: CSSProperties = {
  minHeight: 44,
  minWidth: 0,
  padding: 0,
  border: "none",
  borderBottom: `1px solid ${palette.muted}`,
  background: palette.clear,
  color: palette.text,
  font: "16px Roboto, system-ui, sans-serif",
};
