import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BlankSlate } from "../shared/BlankSlate";
import { Page } from "../shared/Page";
import { NewBikeButtons } from "./NewBikeButtons";

export function NoBikePage({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={title}>
      <BlankSlate icon="bicycle-electric" title={t("bike.first")} detail={t("bike.firstDetail")}>
        <NewBikeButtons />
      </BlankSlate>
    </Page>
  );
}
