import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TrackedItem } from "@/hooks/useGarage";
import { useServiceHistory } from "@/hooks/useServiceRecords";
import type { StackParams } from "@/types/navigation";
import { GonePage } from "../shared/GonePage";
import { Page } from "../shared/Page";
import { Pending } from "../shared/Pending";
import { itemPage } from "../shared/recordPages";
import { ServiceRecordForm } from "./ServiceRecordForm";

function NewOrExistingRecord({ tracked, item, recordId }: TrackedItem & { recordId?: string }): ReactNode {
  const { t } = useTranslation();
  const history = useServiceHistory(item.id);
  const record = history.data?.find(({ id }) => id === recordId);
  if (recordId === undefined || record)
    return <ServiceRecordForm tracked={tracked} item={item} record={record} />;
  if (history.data) return <GonePage />;
  return (
    <Page title={t("service.editRecord")}>
      <Pending query={history} />
    </Page>
  );
}

export const ServiceRecordPage = itemPage<StackParams["ServiceRecord"]>(NewOrExistingRecord);
