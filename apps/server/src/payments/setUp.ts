import { paymentOptionsSchema } from "@ebike/core/schemas/checkout";
import type { Api, AppContext } from "../domain";
import { OperatorError } from "../operatorError";
import { loadPaymentModule } from "./paymentModule";
import type { PaymentProcessor } from "./processor";
import { addReturnPage } from "./returnPage";
import { standInProcessor, TEST_CARDS } from "./standIn";
import { addStandInPage } from "./standInPage";

/** Null means that nothing can be paid. */
export async function chooseProcessor({ db, demo, settings }: AppContext): Promise<PaymentProcessor | null> {
  // The demo never takes real money, whatever is set.
  if (demo) return standInProcessor(db, demo);
  if (!settings.PAYMENT_MODULE) return null;
  if (!settings.PUBLIC_URL) {
    throw new OperatorError(
      "PAYMENT_MODULE needs PUBLIC_URL, the address to which buyers return after paying.",
    );
  }
  return loadPaymentModule(settings.PAYMENT_MODULE);
}

export async function addPaymentRoutes(
  api: Api,
  { db, demo }: AppContext,
  isAvailable: boolean,
): Promise<void> {
  api.get(
    "/payment-options",
    { schema: { summary: "Whether the shop can take payment", response: { 200: paymentOptionsSchema } } },
    () => ({ isAvailable, testCards: demo ? TEST_CARDS : [] }),
  );
  addReturnPage(api);
  if (demo) await addStandInPage(api, db, demo);
}
