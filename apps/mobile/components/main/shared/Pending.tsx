import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BlankSlate } from "./BlankSlate";
import { PillButton } from "./PillButton";
import { SkeletonCards } from "./SkeletonCards";

export interface PendingQuery {
  isError: boolean;
  refetch: () => unknown;
}

/** Stands in for a query that has no data: skeletons while it loads, a retry once it has failed. */
export function Pending({ query }: { query: PendingQuery }): ReactNode {
  const { t } = useTranslation();
  if (!query.isError) return <SkeletonCards />;
  return (
    <BlankSlate icon="alert-circle-outline" title={t("common.loadFailed")}>
      <PillButton label={t("common.retry")} onPress={() => void query.refetch()} />
    </BlankSlate>
  );
}
