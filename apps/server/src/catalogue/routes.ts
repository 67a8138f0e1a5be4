import { modelSchema, registrationSchema } from "@ebike/core/schemas/catalogue";
import { eq, sql } from "drizzle-orm";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import { keptUntilEdited } from "../database/keptUntilEdited";
import type { Api, AppContext } from "../domain";
import { ApiError } from "../http/apiError";
import { clientAddress } from "../rateLimit/clientAddress";
import { rateLimiter, type RateRule } from "../rateLimit/limiter";
import { listModels } from "./modelStore";
import { modelIntervals, modelProducts, models, registrations } from "./tables";

// Each app asks about each of its maker bikes at launch, and many phones can share one address.
export const LOOK_UP_RULE: RateRule = { name: "look-up", max: 300, windowMs: 10 * 60_000 };

const modelListSchema = z.array(modelSchema);

export function addCatalogueRoutes(api: Api, context: AppContext): void {
  const { db } = context;
  const modelsAsJson = keptUntilEdited(db, [models, modelIntervals, modelProducts], async () =>
    JSON.stringify(modelListSchema.parse(await listModels(db))),
  );
  const lookUps = rateLimiter(context, LOOK_UP_RULE);
  const findRegistration = db
    .select()
    .from(registrations)
    .where(eq(registrations.serial, sql.placeholder("serial")))
    .prepare("find_registration");

  api.get(
    "/models",
    { schema: { summary: "Every model, retired ones included", response: { 200: modelListSchema } } },
    async (_request, reply: FastifyReply) => reply.type("application/json").send(await modelsAsJson()),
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
