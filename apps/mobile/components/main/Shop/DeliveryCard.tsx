import type { Order } from "@ebike/core/schemas/order";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";

export function DeliveryCard({ order: { contact, address } }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  if (contact === null || address === null) return null;
  const { line1, line2, city, region, postcode, country } = address;
  return (
    <Card>
      <AppText kind="heading" level={2}>
        {t("checkout.address")}
      </AppText>
      <AppText selectable>
        {[contact.contactName, line1, line2, city, region, postcode, country].filter(Boolean).join("\n")}
      </AppText>
      <AppText kind="detail" selectable>{`${contact.contactEmail}\n${contact.contactPhone}`}</AppText>
    </Card>
  );
}
