import { modelSchema, registrationSchema } from "@ebike/core/schemas/catalogue";
import { eq, sql } from "drizzle-orm";
import { z } from "zod";
import type { Api, AppContext } from "../domain";
import { ApiError } from "../http/apiError";
import { clientAddress } from "../rateLimit/clientAddress";
import { rateLimiter, type RateRule } from "../rateLimit/limiter";
import { modelReader } from "./modelStore";
import { registrations } from "./tables";

// Each app asks about each of its maker bikes at launch, and many phones can share one address.
export const LOOK_UP_RULE: RateRule = { name: "look-up", max: 300, windowMs: 10 * 60_000 };

export function addCatalogueRoutes(api: Api, context: AppContext): void {
  const lookUps = rateLimiter(context, LOOK_UP_RULE);
  const findRegistration = context.db
    .select()
    .from(registrations)
    .where(eq(registrations.serial, sql.placeholder("serial")))
    .prepare("find_registration");

  api.get(
    "/models",
    { schema: { summary: "Every model, retired ones included", response: { 200: z.array(modelSchema) } } },
    modelReader(context.db),
  );

  api.get(
    "/registrations/:serial",
    {
      schema: {
        summary: "The model and sale date of a serial",
        params: registrationSchema.pick({ serial: true }),
        response: { 200: registrationSchema },
      },
    },
    async (request) => {
      await lookUps.take(clientAddress(request));
      const [registration] = await findRegistration.execute(request.params);
      if (!registration) throw new ApiError(404, "unknownSerial", "Serial not recognised");
      return registration;
    },
  );
}
