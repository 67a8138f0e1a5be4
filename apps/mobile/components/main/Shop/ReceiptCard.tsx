import type { OrderLine } from "@ebike/core/schemas/order";
import type { Total } from "@ebike/core/shop/cart";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { formatPrice } from "@/utils/shopText";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { Row } from "../shared/Row";
import { StockPill } from "./StockPill";
import { TotalRow } from "./TotalRow";

/** A line that is out of stock has no price. */
type ReceiptLine = Omit<OrderLine, "priceCents"> & { priceCents?: number };

export function ReceiptCard({ lines, total }: { lines: ReceiptLine[]; total: Total | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {lines.map(({ productId, name, qty, priceCents }) => (
        <Row key={productId} testID={`line-${productId}`} wrap top accessible style={styles.line}>
          <AppText style={styles.name}>{t("cart.line", { qty, name })}</AppText>
          {total && priceCents !== undefined ? (
            <AppText>{formatPrice(priceCents * qty, total.currency)}</AppText>
          ) : (
            <StockPill inStock={false} />
          )}
        </Row>
      ))}
      {total && <Divider />}
      <TotalRow total={total} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: "flex-end" },
  // A long name wraps beside its price, until the price needs half of the row.
  name: { flexGrow: 1, flexBasis: "50%" },
});
