import type { Checkout } from "@ebike/core/schemas/checkout";
import { APP_RETURN_LINK } from "@ebike/core/shop/orders";
import { openAuthSessionAsync } from "expo-web-browser";

export const returnTo: Checkout["returnTo"] = "app";

/**
 * Resolves once the buyer is back, and rejects if no browser opens. How they came back says nothing of the
 * payment: closing the page is "cancel" on iOS and "dismiss" on Android, which can also report "dismiss" for
 * a finished page. `openBrowserAsync` would not do, since on Android it resolves as the page opens.
 */
export async function showPaymentPage(url: string): Promise<void> {
  // Without an ephemeral session, iOS first asks whether the app may "sign in".
  await openAuthSessionAsync(url, APP_RETURN_LINK, { preferEphemeralSession: true, showInRecents: true });
}
