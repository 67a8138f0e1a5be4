import { signInSchema } from "@ebike/core/schemas/account";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccountActions } from "@/hooks/useAccountActions";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { PillButton } from "../shared/PillButton";
import { AccountFormPage } from "./AccountFormPage";
import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";

export function SignInPage(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signIn } = useAccountActions();
  const form = useSchemaForm(signInSchema, { email: "", password: "" });

  function openReset(): void {
    const email = form.getValues("email");
    // The email goes along, so this form has nothing left to ask about when a reset closes it.
    form.reset({ email, password: "" });
    navigation.navigate("ResetPassword", { email });
  }

  return (
    <AccountFormPage
      title={t("account.signIn")}
      form={form}
      send={signIn}
      footer={<PillButton look="text" label={t("account.forgotPassword")} onPress={openReset} />}
    >
      <EmailField control={form.control} name="email" />
      <PasswordField control={form.control} name="password" />
    </AccountFormPage>
  );
}
