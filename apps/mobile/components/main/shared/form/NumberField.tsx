import type { ReactNode } from "react";
import { useWatch, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { formatNumber, fromFieldText } from "@/utils/format";
import { TextField, type TextFieldProps } from "./TextField";

type Props<Typed extends FieldValues, Parsed> = TextFieldProps<Typed, Parsed> & { unit?: string };

/** Whenever the text is more than plain digits, says which number it was taken for. */
export function NumberField<Typed extends FieldValues, Parsed>(props: Props<Typed, Parsed>): ReactNode {
  const { unit, label, hint, ...field } = props;
  const { t } = useTranslation();
  const text: string = useWatch({ control: field.control, name: field.name });
  const value = /\D/.test(text.trim()) ? fromFieldText(text) : null;
  const understood =
    value !== null && t("form.understood", { value: `${formatNumber(value, 4)} ${unit ?? ""}`.trim() });
  return (
    <TextField<Typed, Parsed>
      inputMode="decimal"
      label={unit === undefined ? label : t("form.labelWithUnit", { label, unit })}
      hint={[understood, hint].filter(Boolean).join("\n") || undefined}
      {...field}
    />
  );
}
