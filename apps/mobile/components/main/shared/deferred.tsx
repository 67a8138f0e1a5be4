import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { createElement, type ComponentType, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type * as DeferredParts from "../deferredParts";
import { Page } from "./Page";
import { Pending, type PendingQuery } from "./Pending";

type Parts = typeof DeferredParts;

function loadParts(): Promise<Parts> {
  return import("../deferredParts");
}

export function useDeferredParts(): UseQueryResult<Parts> {
  return useQuery({
    queryKey: ["deferredParts"],
    queryFn: loadParts,
    staleTime: Infinity,
    structuralSharing: false,
    refetchOnReconnect: true,
  });
}

function PendingPage({ query }: { query: PendingQuery }): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t("common.loading")}>
      <Pending query={query} />
    </Page>
  );
}

/**
 * A component that launch does not wait for. Unlike `React.lazy`, it renders at once when its code is
 * already there, and can try again after a failed load.
 */
export function deferred<Name extends keyof Parts>(name: Name, Fallback?: typeof PendingPage): Parts[Name] {
  function Deferred(props: object): ReactNode {
    const query = useDeferredParts();
    if (query.data === undefined) return Fallback && <Fallback query={query} />;
    return createElement(query.data[name] as ComponentType, props);
  }
  return Deferred as Parts[Name];
}

export function deferredPage<Name extends keyof Parts>(name: Name): Parts[Name] {
  return deferred(name, PendingPage);
}
