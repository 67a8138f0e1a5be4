import { leadingFigure, type Figure } from "@ebike/core/impact/figures";
import { monthOf } from "@ebike/core/impact/month";
import type { Period } from "@ebike/core/impact/period";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "@/context/today";
import type { TrackedBike } from "@/hooks/useGarage";
import { useImpactReport } from "@/hooks/useImpactReport";
import type { ImpactScope } from "@/types/impact";
import type { StackParams } from "@/types/navigation";
import { Page } from "../shared/Page";
import { Pending } from "../shared/Pending";
import { bikePage } from "../shared/recordPages";
import { ImpactTiles } from "./ImpactTiles";
import { MethodCard } from "./MethodCard";
import { MonthChartCard } from "./MonthChartCard";
import { NoDistance } from "./NoDistance";
import { PeriodPicker } from "./PeriodPicker";
import { posterContent } from "./poster/content";
import type { PosterShape } from "./poster/layouts";
import { PosterPreview } from "./PosterPreview";
import { ScopePicker } from "./ScopePicker";
import { SettingsLink } from "./SettingsLink";
import { SharePosterButton } from "./SharePosterButton";

type Params = StackParams["Impact"];

function BikeImpact({ tracked, shareMilestone }: Params & { tracked: TrackedBike }): ReactNode {
  const { t } = useTranslation();
  const thisMonth = monthOf(useToday());
  const [scope, setScope] = useState<ImpactScope>("bike");
  const [period, setPeriod] = useState<Period>({ span: "all", month: thisMonth });
  const [headline, setHeadline] = useState<Figure | undefined>(shareMilestone?.figure);
  const [shape, setShape] = useState<PosterShape>("square");
  const { report, query } = useImpactReport(tracked, scope, period);

  const hasRidden = report !== undefined && Object.keys(report.timeline.kmByMonth).length > 0;
  const poster =
    report !== undefined && report.impact.distance > 0
      ? posterContent(report, {
          shape,
          headline: headline ?? leadingFigure(report.impact),
          thisMonth,
          milestone: scope === "bike" && period.span === "all" ? shareMilestone : undefined,
        })
      : undefined;

  return (
    <Page
      title={t("impact.title")}
      action={<SharePosterButton poster={poster} sharesAtOnce={shareMilestone !== undefined} />}
    >
      <ScopePicker tracked={tracked} scope={scope} onChange={setScope} />
      {report === undefined ? (
        <Pending query={query} />
      ) : (
        <>
          {hasRidden && <PeriodPicker report={report} onChange={setPeriod} />}
          {poster ? (
            <PosterPreview poster={poster} onHeadline={setHeadline} onShape={setShape} />
          ) : (
            <NoDistance tracked={tracked} period={hasRidden ? report.period : undefined} />
          )}
          {poster && <ImpactTiles report={report} />}
          <SettingsLink report={report} />
          {hasRidden && <MonthChartCard report={report} />}
          {poster && <MethodCard report={report} />}
        </>
      )}
    </Page>
  );
}

export const ImpactPage = bikePage<Params>(BikeImpact);
