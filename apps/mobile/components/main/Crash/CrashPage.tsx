import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { BlankSlate } from "../shared/BlankSlate";
import { pageContent } from "../shared/PageFrame";
import { PillButton } from "../shared/PillButton";

export function CrashPage({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={pageContent}>
      <BlankSlate icon="alert-circle-outline" level={1} title={t("crash.title")} detail={t("crash.detail")}>
        <PillButton label={t("crash.wayBack")} onPress={resetErrorBoundary} />
      </BlankSlate>
    </ScrollView>
  );
}
