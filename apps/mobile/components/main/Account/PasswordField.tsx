import { PASSWORD_LENGTH } from "@ebike/core/schemas/account";
import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CheckRow } from "../shared/CheckRow";
import type { FieldProps } from "../shared/form/FieldFrame";
import { TextField } from "../shared/form/TextField";
import { Stack } from "../shared/Stack";

type Props<Typed extends FieldValues, Parsed> = Omit<FieldProps<Typed, Parsed>, "label"> & {
  label?: string;
  /** The rider is choosing it, not recalling it. */
  isNew?: boolean;
};

export function PasswordField<Typed extends FieldValues, Parsed>({
  isNew,
  ...field
}: Props<Typed, Parsed>): ReactNode {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <Stack gap={4}>
      <TextField
        label={t("account.field.password")}
        hint={isNew ? t("account.field.passwordHint", PASSWORD_LENGTH) : undefined}
        {...field}
        secureTextEntry={!isShown}
        autoComplete={isNew ? "new-password" : "current-password"}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
      />
      <CheckRow label={t("account.field.showPassword")} checked={isShown} onChange={setIsShown} />
    </Stack>
  );
}
