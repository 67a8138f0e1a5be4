import type { Total } from "@ebike/core/shop/cart";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatTotal } from "@/utils/shopText";
import { AppText } from "../shared/AppText";
import { Row } from "../shared/Row";
import { Stack } from "../shared/Stack";

export function TotalRow({ total }: { total: Total | null }): ReactNode {
  const { t } = useTranslation();
  if (total === null) return null;
  return (
    <Stack gap={2} accessible>
      <Row spread>
        <AppText kind="heading">{t("cart.total")}</AppText>
        <AppText kind="heading" testID="total">
          {formatTotal(total)}
        </AppText>
      </Row>
      <AppText kind="detail">{t("shop.inclusive")}</AppText>
    </Stack>
  );
}
