import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAction } from "@/hooks/useAction";
import { useDiscardQuestion } from "@/hooks/useDiscardQuestion";
import { pageContent, PageFrame, type PageProps } from "../PageFrame";
import { PillButton } from "../PillButton";
import { FormScroll } from "./FormScroll";

interface Props<Typed extends FieldValues, Parsed> extends PageProps {
  form: UseFormReturn<Typed, unknown, Parsed>;
  /** Navigate away inside it. If it throws, the failure is shown and the form stays as typed. */
  onSubmit: (values: Parsed) => Promise<void>;
  submitLabel?: string;
  /** Disables the submit button. Say why above it. */
  isBlocked?: boolean;
  /** Goes under the submit button. */
  footer?: ReactNode;
}

/** A form that keeps clear of the keyboard, ignores a double tap, and asks before dropping typed text. */
export function FormPage<Typed extends FieldValues, Parsed>(props: Props<Typed, Parsed>): ReactNode {
  const { form, onSubmit, submitLabel, isBlocked, footer, children, ...frame } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askToDiscard = useDiscardQuestion();
  const { isDirty } = useFormState({ control: form.control });
  const submit = useAction(() => form.handleSubmit(onSubmit)());

  usePreventRemove(isDirty && !submit.isRunning, ({ data }) =>
    askToDiscard(() => navigation.dispatch(data.action)),
  );

  return (
    <PageFrame {...frame}>
      <FormScroll contentContainerStyle={[pageContent, styles.fields]}>
        {children}
        <PillButton
          label={submitLabel ?? t("common.save")}
          busy={submit.isRunning}
          disabled={isBlocked && !submit.isRunning}
          onPress={submit.run}
        />
        {footer}
      </FormScroll>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 18 },
});
