import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { hideSplash } from "@/device/splash";
import { useLaunch, type OpenedApp } from "@/hooks/useLaunch";
import { BlankSlate } from "../shared/BlankSlate";

export function LaunchGate({ children }: { children: (opened: OpenedApp) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  const launch = useLaunch();
  useEffect(() => {
    if (launch.state !== "opening") hideSplash();
  }, [launch.state]);

  if (launch.state === "opening") return null;
  if (launch.state === "open") return children(launch);
  return (
    <BlankSlate
      icon="database-alert-outline"
      level={1}
      title={t(`launch.${launch.state}`)}
      detail={t(`launch.${launch.state}Detail`)}
    />
  );
}
