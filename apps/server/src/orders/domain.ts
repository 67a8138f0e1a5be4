import type { Api, AppContext, Domain } from "../domain";
import { repeatWhileServing } from "../http/repeatWhileServing";
import { addPaymentRoutes } from "../payments/setUp";
import { settledAnswers } from "./answer";
import { addCheckoutRoutes } from "./checkoutRoutes";
import { addOrdersCommand } from "./commands";
import { addOrderRoutes } from "./orderRoutes";
import { openTill } from "./settlement";
import { SWEEP_EVERY_MS, sweepPendingOrders } from "./sweep";

async function addShopRoutes(api: Api, context: AppContext): Promise<void> {
  const till = await openTill(context, api.log);
  await addPaymentRoutes(api, context, till.processor !== null);
  const answerWith = settledAnswers(till);
  addCheckoutRoutes(api, till, answerWith);
  addOrderRoutes(api, till.db, answerWith);
  repeatWhileServing(api, SWEEP_EVERY_MS, () => sweepPendingOrders(till));
}

export const orders: Domain = { routes: addShopRoutes, commands: addOrdersCommand };
