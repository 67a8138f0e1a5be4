import type { Model } from "@ebike/core/schemas/catalogue";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { fetchShopCatalogue, type ShopCatalogue } from "@/storage/shop/catalogue";
import { http } from "@/utils/httpClient";
import { useSelectedBike } from "./useGarage";

export const SHOP_CATALOGUE = ["shopCatalogue"];

/** Fetched again only when a screen asks, so that a total does not change under the buyer's finger. */
export function useShopCatalogue(): UseQueryResult<ShopCatalogue> {
  return useQuery({ queryKey: SHOP_CATALOGUE, queryFn: () => fetchShopCatalogue(http), staleTime: Infinity });
}

/** The selected bike's model, if it is a maker bike. */
export function useOwnModel(models: Model[]): Model | undefined {
  const bike = useSelectedBike()?.bike;
  return bike?.isMakerBike ? models.find(({ id }) => id === bike.modelId) : undefined;
}
