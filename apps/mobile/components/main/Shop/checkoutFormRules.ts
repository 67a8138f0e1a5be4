import type { Checkout, TestCard } from "@ebike/core/schemas/checkout";
import { contactSchema, type Contact } from "@ebike/core/schemas/contact";
import { addressSchema, type Address } from "@ebike/core/schemas/order";
import { holdsCardNumber, withoutSeparators } from "@ebike/core/shop/cardNumber";
import { t } from "i18next";
import type { Control } from "react-hook-form";
import { z } from "zod";

export type TypedCheckout = Contact & { address: Address; cardNumber: string };
export type CheckoutDetails = Pick<Checkout, "contact" | "address" | "testCard">;
export type CheckoutControl = Control<TypedCheckout, unknown, CheckoutDetails>;

export const NO_ADDRESS: Address = { line1: "", line2: "", city: "", region: "", postcode: "", country: "" };

function refusingCardNumbers<Shape extends Record<string, z.ZodString>>(shape: Shape): Shape {
  const guarded = Object.entries(shape).map(([name, field]) => [
    name,
    field.pipe(z.string().refine((text) => !holdsCardNumber(text), t("checkout.misplacedCard"))),
  ]);
  return Object.fromEntries(guarded) as Shape;
}

/** What comes out holds no card number: a test card becomes its name, and any other is refused. */
export function checkoutFormRules(testCards: TestCard[]): z.ZodType<CheckoutDetails, TypedCheckout> {
  const cardNumber = z
    .string()
    .transform(
      (typed) => testCards.find(({ number }) => withoutSeparators(number) === withoutSeparators(typed))?.name,
    )
    .refine((name) => name !== undefined || testCards.length === 0, t("checkout.notATestCard"));
  return z
    .object({
      ...refusingCardNumbers(contactSchema.shape),
      address: z.object(refusingCardNumbers(addressSchema.shape)),
      cardNumber,
    })
    .transform(({ address, cardNumber: testCard, ...contact }) => ({ contact, address, testCard }));
}
