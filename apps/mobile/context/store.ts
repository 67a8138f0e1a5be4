import { createContext } from "react";
import type { Store } from "@/storage/store";
import { useRequiredContext } from "./useRequiredContext";

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  return useRequiredContext(StoreContext);
}
