import type { Checkout } from "@ebike/core/schemas/checkout";
import { openLink } from "./links";

export const returnTo: Checkout["returnTo"] = "browser";

/** Resolves as the tab opens. The screen behind it keeps asking how the payment stands. */
export function showPaymentPage(url: string): Promise<void> {
  return openLink({ route: "web", url });
}
