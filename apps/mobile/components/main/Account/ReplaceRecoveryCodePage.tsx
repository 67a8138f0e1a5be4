import { passwordCheckSchema } from "@ebike/core/schemas/account";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccountActions } from "@/hooks/useAccountActions";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { AppText } from "../shared/AppText";
import { AccountFormPage } from "./AccountFormPage";
import { PasswordField } from "./PasswordField";

export function ReplaceRecoveryCodePage(): ReactNode {
  const { t } = useTranslation();
  const { replaceRecoveryCode } = useAccountActions();
  const form = useSchemaForm(passwordCheckSchema, { password: "" });
  return (
    <AccountFormPage
      title={t("account.code.replace")}
      submitLabel={t("account.code.replaceSubmit")}
      form={form}
      send={replaceRecoveryCode}
    >
      <AppText tone="neutral">{t("account.code.replaceDetail")}</AppText>
      <PasswordField control={form.control} name="password" />
    </AccountFormPage>
  );
}
