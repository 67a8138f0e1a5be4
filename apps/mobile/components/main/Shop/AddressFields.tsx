import { addressSchema } from "@ebike/core/schemas/order";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { addressAutofill } from "@/device/addressAutofill";
import { TextField } from "../shared/form/TextField";
import type { CheckoutControl } from "./checkoutFormRules";

const FIELDS = addressSchema.keyof().options;

export function AddressFields({ control }: { control: CheckoutControl }): ReactNode {
  const { t } = useTranslation();
  return FIELDS.map((name) => (
    <TextField
      key={name}
      control={control}
      name={`address.${name}`}
      label={t(`checkout.fields.${name}`)}
      autoCapitalize={name === "postcode" ? "characters" : "words"}
      autoCorrect={false}
      {...addressAutofill[name]}
    />
  ));
}
