import { returnToSchema, type Checkout } from "@ebike/core/schemas/checkout";
import { APP_RETURN_LINK } from "@ebike/core/shop/orders";
import { z } from "zod";
import type { Api, AppContext } from "../domain";
import { sendHtmlPage } from "./htmlPage";

const RETURN_PATH = "/checkout/return";

export function returnUrlFor(returnTo: Checkout["returnTo"], { settings, demo }: AppContext): string {
  // The stand-in's page is on this server, by whatever address the buyer reached it.
  return `${demo ? "" : settings.PUBLIC_URL}${RETURN_PATH}/${returnTo}`;
}

/** Arriving here proves nothing and changes nothing: the app asks the server, which asks the processor. */
export function addReturnPage(api: Api): void {
  const schema = {
    summary: "Where a payment page sends the buyer afterwards",
    params: z.object({ to: returnToSchema }),
  };
  api.get(`${RETURN_PATH}/:to`, { schema }, ({ params }, reply) => {
    // A browser that follows only a tap into an app ignores the header, which leaves the link.
    if (params.to === "app") void reply.header("refresh", `0; url=${APP_RETURN_LINK}`);
    const wayBack =
      params.to === "app"
        ? `<a class="pill" href="${APP_RETURN_LINK}">Return to the app</a>`
        : "<p>You can close this tab.</p>";
    return sendHtmlPage(reply, "Back to the app", `<p>The app shows how your payment went.</p>${wayBack}`);
  });
}
