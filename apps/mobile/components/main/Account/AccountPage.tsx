import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "../shared/Page";

export function AccountPage(): ReactNode {
  const { t } = useTranslation();
  return <Page title={t("tabs.Account")} />;
}
