import { hide, preventAutoHideAsync } from "expo-splash-screen";

/** Left to itself, the splash gives way to the empty view that waits for the database. */
export function holdSplash(): void {
  void preventAutoHideAsync();
}

export const hideSplash: () => void = hide;
