import type { ComponentType, ReactNode } from "react";
import { useBike, useServiceItem, type TrackedBike, type TrackedItem } from "@/hooks/useGarage";
import { GonePage } from "./GonePage";

type RoutePage<Params> = (props: { route: { params: Params } }) => ReactNode;

/** A page about the bike in its route, which another phone may delete at any time. */
export function bikePage<Params extends { bikeId: string }>(
  Content: ComponentType<Params & { tracked: TrackedBike }>,
): RoutePage<Params> {
  return function BikePage({ route: { params } }) {
    const tracked = useBike(params.bikeId);
    return tracked ? <Content {...params} tracked={tracked} /> : <GonePage />;
  };
}

/** The same for a service item. */
export function itemPage<Params extends { itemId: string }>(
  Content: ComponentType<Params & TrackedItem>,
): RoutePage<Params> {
  return function ItemPage({ route: { params } }) {
    const found = useServiceItem(params.itemId);
    return found ? <Content {...params} {...found} /> : <GonePage />;
  };
}
