import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/context/account";
import { useTwins } from "@/hooks/useOwnership";
import { Page } from "../shared/Page";
import { RecentOrders } from "../Shop/RecentOrders";
import { CloudCard } from "./CloudCard";
import { DataCard } from "./DataCard";
import { GuestCard } from "./GuestCard";
import { SignedInCard } from "./SignedInCard";
import { TwinsNotice } from "./TwinsNotice";
import { UnitsCard } from "./UnitsCard";
import { UnsyncedNotices } from "./UnsyncedNotices";

export function AccountPage(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const twins = useTwins();
  return (
    <Page title={t("tabs.Account")}>
      {account ? <SignedInCard email={account.email} /> : <GuestCard />}
      <UnsyncedNotices />
      {twins && <TwinsNotice {...twins} />}
      <RecentOrders />
      <UnitsCard />
      <DataCard />
      {account && <CloudCard />}
    </Page>
  );
}
