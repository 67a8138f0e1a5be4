import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BlankSlate } from "./BlankSlate";
import { Page } from "./Page";

/** For a screen whose record was deleted while it was open, here or on another phone. */
export function GonePage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t("common.deleted")}>
      <BlankSlate icon="delete-outline" title={t("common.gone")} />
    </Page>
  );
}
