import { recoverySchema } from "@ebike/core/schemas/account";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccountActions } from "@/hooks/useAccountActions";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import type { RouteProps } from "@/types/navigation";
import { AppText } from "../shared/AppText";
import { TextField } from "../shared/form/TextField";
import { AccountFormPage } from "./AccountFormPage";
import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";

export function ResetPasswordPage({ route }: RouteProps<"ResetPassword">): ReactNode {
  const { t } = useTranslation();
  const { resetPassword } = useAccountActions();
  const form = useSchemaForm(recoverySchema, { email: route.params.email, recoveryCode: "", password: "" });
  return (
    <AccountFormPage title={t("account.resetPassword")} form={form} send={resetPassword}>
      <AppText tone="neutral">{t("account.resetDetail")}</AppText>
      <EmailField control={form.control} name="email" />
      <TextField
        control={form.control}
        name="recoveryCode"
        label={t("account.field.recoveryCode")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <PasswordField control={form.control} name="password" label={t("account.field.newPassword")} isNew />
    </AccountFormPage>
  );
}
