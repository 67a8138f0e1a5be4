import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TrackedBike } from "@/hooks/useGarage";
import { AppText } from "../shared/AppText";
import { Notice } from "../shared/Notice";
import { AttentionCard } from "./AttentionCard";

export function AttentionList({ tracked }: { tracked: TrackedBike }): ReactNode {
  const { t } = useTranslation();
  if (tracked.attention.length === 0) {
    // An all-clear would contradict the prompt above it.
    if (tracked.odometerPrompt === "forecastPassed") return null;
    return (
      <Notice tone="good" icon="check-circle" title={t("home.allClear")} detail={t("home.allClearDetail")} />
    );
  }
  return (
    <>
      <AppText kind="heading" level={2}>
        {t("home.attention")}
      </AppText>
      {tracked.attention.map((item) => (
        <AttentionCard key={item.id} tracked={tracked} item={item} />
      ))}
    </>
  );
}
