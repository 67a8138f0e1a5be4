import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { FieldProps } from "../shared/form/FieldFrame";
import { TextField } from "../shared/form/TextField";

export function EmailField<Typed extends FieldValues, Parsed>(
  props: Omit<FieldProps<Typed, Parsed>, "label">,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t("account.field.email")}
      inputMode="email"
      // Password managers pair a password with the field of this name.
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
