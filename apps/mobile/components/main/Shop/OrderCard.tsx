import { toDay } from "@ebike/core/day";
import type { Order } from "@ebike/core/schemas/order";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ViewProps } from "react-native";
import { formatDay } from "@/utils/format";
import { formatTotal } from "@/utils/shopText";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { Row } from "../shared/Row";
import { Stack } from "../shared/Stack";
import { OrderStatePill } from "./OrderStatePill";

export function OrderCard({ order, style }: { order: Order } & Pick<ViewProps, "style">): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, lines, state, createdAt } = order;
  const first = lines[0]?.name ?? "";
  return (
    <Card testID="order" style={style} onPress={() => navigation.navigate("Order", { orderId: id })}>
      <Stack gap={2}>
        <Row spread>
          <AppText kind="subheading">{formatTotal(order)}</AppText>
          <OrderStatePill state={state} />
        </Row>
        <AppText>
          {lines.length > 1 ? t("orders.andMore", { first, count: lines.length - 1 }) : first}
        </AppText>
        <AppText kind="detail">{t("orders.summary", { day: formatDay(toDay(createdAt)), id })}</AppText>
      </Stack>
    </Card>
  );
}
