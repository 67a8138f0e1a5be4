import type { BookingLink } from "@ebike/core/booking";
import { openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";

/** Rejects if nothing can open it. Asking first is no use: Android 11 says no to `tel:` though it works. */
export async function openLink({ route, url }: BookingLink): Promise<void> {
  await (route === "web" ? openBrowserAsync(url) : openURL(url));
}
