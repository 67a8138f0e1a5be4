import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePreferences } from "@/context/preferences";
import { usePay } from "@/hooks/usePayment";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useTotalAgreement } from "@/hooks/useTotalAgreement";
import { formatTotal } from "@/utils/shopText";
import { AppText } from "../shared/AppText";
import { ContactFields, NO_CONTACT } from "../shared/form/ContactFields";
import { FormPage } from "../shared/form/FormPage";
import { AddressFields } from "./AddressFields";
import { CartGate, type ReadyCart } from "./CartGate";
import { CartNotice } from "./CartNotice";
import { checkoutFormRules, NO_ADDRESS, type CheckoutDetails } from "./checkoutFormRules";
import { ReceiptCard } from "./ReceiptCard";
import { TestCardFields } from "./TestCardFields";

function CheckoutForm({ cart }: { cart: ReadyCart }): ReactNode {
  const { t } = useTranslation();
  const [preferences, changePreferences] = usePreferences();
  const pay = usePay();
  const { lines, total, payment } = cart;
  const agreesTo = useTotalAgreement(total);
  const form = useSchemaForm(() => checkoutFormRules(payment.testCards), {
    ...(preferences.contact ?? NO_CONTACT),
    address: cart.lastAddress ?? NO_ADDRESS,
    cardNumber: "",
  });
  const { control } = form;

  async function submit(details: CheckoutDetails): Promise<void> {
    if (total === null || !(await agreesTo(total))) return;
    changePreferences({ contact: details.contact });
    await pay({ ...details, ...total, lines: lines.map(({ productId, qty }) => ({ productId, qty })) });
  }

  return (
    <FormPage
      title={t("checkout.title")}
      form={form}
      onSubmit={submit}
      submitLabel={total ? t("checkout.payTotal", { total: formatTotal(total) }) : t("checkout.pay")}
      isBlocked={cart.isBlocked}
      footer={<AppText kind="detail">{t("checkout.privacy")}</AppText>}
    >
      <AppText kind="heading" level={2}>
        {t("checkout.contact")}
      </AppText>
      <ContactFields control={control} />
      <AppText kind="heading" level={2}>
        {t("checkout.address")}
      </AppText>
      <AddressFields control={control} />
      <AppText kind="heading" level={2}>
        {t("checkout.payment")}
      </AppText>
      {payment.testCards.length > 0 ? (
        <TestCardFields control={control} testCards={payment.testCards} />
      ) : (
        payment.isAvailable && <AppText tone="neutral">{t("checkout.onPage")}</AppText>
      )}
      <ReceiptCard
        total={total}
        lines={lines.map(({ product, isOutOfStock, ...line }) => ({
          ...line,
          name: product?.name ?? line.name,
          priceCents: isOutOfStock ? undefined : product?.priceCents,
        }))}
      />
      <CartNotice cart={cart} />
    </FormPage>
  );
}

export function CheckoutPage(): ReactNode {
  const { t } = useTranslation();
  return <CartGate title={t("checkout.title")}>{(cart) => <CheckoutForm cart={cart} />}</CartGate>;
}
