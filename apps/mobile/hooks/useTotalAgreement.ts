import { isSameTotal, type Total } from "@ebike/core/shop/cart";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useConfirmation } from "@/context/confirmation";
import { formatTotal } from "@/utils/shopText";

/**
 * Resolves to whether the buyer agrees to a total, and asks if it is not the one that they came with. A total can
 * change between the two halves of a double tap, so a tap alone does not show that it was seen.
 */
export function useTotalAgreement(firstTotal: Total | null): (total: Total) => Promise<boolean> {
  const { t } = useTranslation();
  const ask = useConfirmation();
  const agreed = useRef(firstTotal);
  return async (total) => {
    if (isSameTotal(agreed.current, total)) return true;
    const values = { total: formatTotal(total) };
    const agrees = await ask({
      title: t("checkout.newTotal"),
      detail: t("checkout.newTotalDetail", values),
      confirmLabel: t("checkout.payTotal", values),
    });
    if (agrees) agreed.current = total;
    return agrees;
  };
}
