import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useGoToTab } from "@/hooks/useGoToTab";
import { FormPage } from "../shared/form/FormPage";
import { showRefusal } from "./refusals";

type Props<Typed extends FieldValues, Parsed> = Omit<
  ComponentProps<typeof FormPage<Typed, Parsed>>,
  "onSubmit"
> & {
  /** Resolves to the new recovery code, if there is one to show. */
  send: (values: Parsed) => Promise<string | void>;
};

/** A form that calls the server, and then returns to the Account tab or shows why it was refused. */
export function AccountFormPage<Typed extends FieldValues, Parsed>({
  send,
  ...page
}: Props<Typed, Parsed>): ReactNode {
  const navigation = useNavigation();
  const goToTab = useGoToTab();

  function leave(recoveryCode: string | void): void {
    goToTab("Account");
    if (recoveryCode) navigation.navigate("RecoveryCode", { recoveryCode });
  }

  return (
    <FormPage
      submitLabel={page.title}
      {...page}
      onSubmit={(values) =>
        send(values).then(leave, (error: unknown) => showRefusal(error, page.form.setError))
      }
    />
  );
}
