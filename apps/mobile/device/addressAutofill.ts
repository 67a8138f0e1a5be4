import type { Address } from "@ebike/core/schemas/order";
import type { TextInputProps } from "react-native";

export const addressAutofill: Record<
  keyof Address,
  Pick<TextInputProps, "autoComplete" | "textContentType">
> = {
  line1: { autoComplete: "street-address", textContentType: "streetAddressLine1" },
  line2: { autoComplete: "postal-address-extended", textContentType: "streetAddressLine2" },
  city: { autoComplete: "postal-address-locality", textContentType: "addressCity" },
  region: { autoComplete: "postal-address-region", textContentType: "addressState" },
  postcode: { autoComplete: "postal-code", textContentType: "postalCode" },
  country: { autoComplete: "postal-address-country", textContentType: "countryName" },
};
