import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCartActions } from "@/hooks/useCart";
import { Notice } from "../shared/Notice";
import { PillButton } from "../shared/PillButton";

export function OutOfStockNotice({ productIds }: { productIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const actions = useCartActions();
  const count = productIds.length;
  return (
    <Notice
      alert
      tone="danger"
      icon="alert-circle"
      title={t("cart.blocked", { count })}
      detail={t("cart.blockedDetail", { count })}
    >
      <PillButton
        danger
        label={t("cart.removeBlocked", { count })}
        onPress={() => actions.remove(productIds)}
      />
    </Notice>
  );
}
