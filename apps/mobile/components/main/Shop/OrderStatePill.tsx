import type { OrderState } from "@ebike/core/shop/orders";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusPill } from "../shared/StatusPill";

const LOOKS = {
  pending: { tone: "warning", icon: "clock-outline" },
  paid: { tone: "good", icon: "check-circle" },
  failed: { tone: "danger", icon: "alert-circle" },
  cancelled: { tone: "neutral", icon: "cancel" },
} as const;

export function OrderStatePill({ state }: { state: OrderState }): ReactNode {
  const { t } = useTranslation();
  return <StatusPill {...LOOKS[state]} label={t(`orders.states.${state}`)} />;
}
