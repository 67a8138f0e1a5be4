import { apiErrorSchema } from "@ebike/core/schemas/apiError";
import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import manifest from "../../package.json" with { type: "json" };
import type { Api } from "../domain";

const refusalSchema = apiErrorSchema.describe("A refusal or a failure");

/** Call before adding routes: the document holds those added afterwards. */
export async function publishOpenApi(app: Api): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "E Bike Service Tracker", version: manifest.version },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: ({ schema = {}, ...route }) => {
      const response = { default: refusalSchema, ...(schema.response as object | undefined) };
      return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
    },
  });
  app.get("/openapi.json", { schema: { summary: "This document" } }, () => app.swagger());
}
