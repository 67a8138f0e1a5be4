import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusPill } from "../shared/StatusPill";

export function StockPill({ inStock }: { inStock: boolean }): ReactNode {
  const { t } = useTranslation();
  if (inStock) return <StatusPill tone="good" icon="check-circle" label={t("shop.inStock")} />;
  return <StatusPill tone="danger" icon="close-circle" label={t("shop.outOfStock")} />;
}
