import { useFocusEffect } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";
import { onForeground } from "@/device/appEvents";
import { onReconnect } from "@/device/network";

/** Fetches again when the screen comes to the front, and while it is there, on foreground and reconnect. */
export function useRefreshInFront(refetch: UseQueryResult["refetch"], isWanted = true): void {
  useFocusEffect(
    useCallback(() => {
      if (!isWanted) return undefined;
      const refresh = (): void => void refetch({ cancelRefetch: false });
      const stops = [onForeground(refresh), onReconnect(refresh)];
      refresh();
      return () => stops.forEach((stop) => stop());
    }, [refetch, isWanted]),
  );
}
