import { signUpSchema } from "@ebike/core/schemas/account";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccountActions } from "@/hooks/useAccountActions";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { AppText } from "../shared/AppText";
import { AccountFormPage } from "./AccountFormPage";
import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";

export function SignUpPage(): ReactNode {
  const { t } = useTranslation();
  const { signUp } = useAccountActions();
  const form = useSchemaForm(signUpSchema, { email: "", password: "" });
  return (
    <AccountFormPage title={t("account.signUp")} form={form} send={signUp}>
      <AppText tone="neutral">{t("account.signUpDetail")}</AppText>
      <EmailField control={form.control} name="email" />
      <PasswordField control={form.control} name="password" isNew />
    </AccountFormPage>
  );
}
