import type { ServiceRecord } from "@ebike/core/schemas/records";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDeletion } from "@/hooks/useDeletion";
import type { TrackedItem } from "@/hooks/useGarage";
import { useCurrency } from "@/hooks/useImpactSettings";
import { useServiceActions, useServiceHistory } from "@/hooks/useServiceRecords";
import { formatDay, formatDistance, formatMoney } from "@/utils/format";
import { kindName } from "@/utils/serviceText";
import { AppText } from "../shared/AppText";
import { PageFrame } from "../shared/PageFrame";
import { Pending } from "../shared/Pending";
import { itemPage } from "../shared/recordPages";
import { Row } from "../shared/Row";
import { Stack } from "../shared/Stack";
import { SwipeList } from "../shared/SwipeList";
import { ItemOverview } from "./ItemOverview";

function ServiceDetail({ tracked, item }: TrackedItem): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const history = useServiceHistory(item.id);
  const actions = useServiceActions(item);
  const askThenDelete = useDeletion();
  const currency = useCurrency();
  const costs = (history.data ?? []).flatMap(({ cost }) => cost ?? []);
  const total = costs.reduce((sum, cost) => sum + cost, 0);

  function nameOf({ doneDate }: ServiceRecord): string {
    return t("service.recordName", { day: formatDay(doneDate) });
  }

  function remove(record: ServiceRecord): void {
    const question = {
      title: t("service.removeTitle", { name: nameOf(record) }),
      detail: t("service.removeDetail"),
    };
    askThenDelete(question, () => actions.removeRecord(record.id));
  }

  function renderRecord({ doneDate, doneKm, cost, notes }: ServiceRecord): ReactNode {
    const facts = [formatDistance(doneKm, tracked.bike.units), cost !== null && formatMoney(cost, currency)];
    return (
      <>
        <AppText kind="subheading">{formatDay(doneDate)}</AppText>
        <AppText kind="detail">{facts.filter(Boolean).join(" · ")}</AppText>
        {notes !== "" && <AppText>{notes}</AppText>}
      </>
    );
  }

  return (
    <PageFrame title={kindName(item.kind)}>
      <SwipeList
        data={history.data}
        nameOf={nameOf}
        renderRow={renderRecord}
        onEdit={({ id }) => navigation.navigate("ServiceRecord", { itemId: item.id, recordId: id })}
        onDelete={remove}
        ListHeaderComponent={
          <Stack>
            <ItemOverview tracked={tracked} item={item} />
            <Row spread>
              <AppText kind="heading" level={2}>
                {t("service.history")}
              </AppText>
              {costs.length > 0 && (
                <AppText kind="label">
                  {t("service.totalCost", { amount: formatMoney(total, currency) })}
                </AppText>
              )}
            </Row>
            {history.data === undefined && <Pending query={history} />}
            {history.data?.length === 0 && <AppText tone="neutral">{t("service.noHistory")}</AppText>}
          </Stack>
        }
      />
    </PageFrame>
  );
}

export const ServiceDetailPage = itemPage<{ itemId: string }>(ServiceDetail);
