import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BatterySummaryCard } from "../Battery/BatterySummaryCard";
import { SelectedBikePage } from "../Bike/SelectedBikePage";
import { ImpactSummaryCard } from "../Impact/ImpactSummaryCard";
import { RecordsAboveNotices } from "../Odometer/RecordsAboveNotices";
import { AttentionList } from "./AttentionList";
import { NextUpCard } from "./NextUpCard";
import { NotificationsOffNotice } from "./NotificationsOffNotice";
import { OdometerCard } from "./OdometerCard";
import { OtherBikesCard } from "./OtherBikesCard";

export function HomePage(): ReactNode {
  const { t } = useTranslation();
  return (
    <SelectedBikePage title={t("tabs.Home")}>
      {(tracked) => (
        <>
          <OdometerCard tracked={tracked} />
          <RecordsAboveNotices tracked={tracked} />
          <AttentionList tracked={tracked} />
          <OtherBikesCard selected={tracked} />
          {tracked.nextUp && <NextUpCard tracked={tracked} item={tracked.nextUp} />}
          <NotificationsOffNotice />
          <BatterySummaryCard tracked={tracked} />
          <ImpactSummaryCard tracked={tracked} />
        </>
      )}
    </SelectedBikePage>
  );
}
