import type { Contact } from "@ebike/core/schemas/contact";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField } from "./TextField";

export const NO_CONTACT: Contact = { contactName: "", contactEmail: "", contactPhone: "" };

export function ContactFields<Typed extends Contact, Parsed>(props: {
  control: Control<Typed, unknown, Parsed>;
}): ReactNode {
  const { t } = useTranslation();
  // A control's type cannot say "any form that has these fields".
  const control = props.control as unknown as Control<Contact>;
  return (
    <>
      <TextField
        control={control}
        name="contactName"
        label={t("form.contactName")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="contactEmail"
        label={t("form.contactEmail")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="contactPhone"
        label={t("form.contactPhone")}
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
