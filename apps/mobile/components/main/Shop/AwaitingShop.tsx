import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { apiAddress } from "@/device/apiAddress";
import { BlankSlate } from "../shared/BlankSlate";
import type { PendingQuery } from "../shared/Pending";
import { SkeletonCards } from "../shared/SkeletonCards";
import { RetryButton } from "./RetryButton";

interface Props {
  query: PendingQuery;
  /** Replaces the usual advice. */
  detail?: string;
}

/** Stands in for what the shop's server has not given: skeletons while it is asked, a retry once that has failed. */
export function AwaitingShop({ query, detail }: Props): ReactNode {
  const { t } = useTranslation();
  if (!query.isError) return <SkeletonCards count={4} />;
  const hasServer = apiAddress !== undefined;
  return (
    <BlankSlate
      icon="cloud-off-outline"
      title={t("shop.unavailable")}
      detail={detail ?? t(hasServer ? "shop.unavailableDetail" : "shop.noServer")}
    >
      {hasServer && <RetryButton retry={query.refetch} />}
    </BlankSlate>
  );
}
