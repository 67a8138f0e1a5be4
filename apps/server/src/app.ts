import Fastify, { type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import { addSwitchRoutes, obeyOfflineSwitch, SWITCHES_OFF } from "./demo/switches";
import type { Api, AppContext } from "./domain";
import { DOMAINS } from "./domains";
import { answerError, answerNotFound } from "./http/errorHandler";
import { addHealthRoute } from "./http/health";
import { acceptOnlyJson, DEFAULT_BODY_BYTES } from "./http/jsonBody";
import { loggerOptions, type LogStream } from "./http/logging";
import { publishOpenApi } from "./http/openApi";
import { addSecurityHeaders } from "./http/securityHeaders";
import { serveWebBuild } from "./http/webBuild";

const REQUEST_TIMEOUT_MS = 30_000;

export interface AppOptions extends Omit<AppContext, "demo"> {
  demo: boolean;
  webFolder: string;
  log: LogStream;
}

export async function buildApp({ demo, webFolder, log, ...rest }: AppOptions): Promise<FastifyInstance> {
  const context: AppContext = { ...rest, demo: demo ? { ...SWITCHES_OFF } : null };
  const app: Api = Fastify({
    ...loggerOptions(log),
    bodyLimit: DEFAULT_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: context.settings.TRUSTED_PROXY ?? false,
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerNotFound);
  app.decorateRequest("userId", null);
  acceptOnlyJson(app);
  addSecurityHeaders(app);
  await publishOpenApi(app);
  await serveWebBuild(app, webFolder);
  addHealthRoute(app, context.db);
  if (context.demo) addSwitchRoutes(app, context.demo, context.db);

  await app.register(async (api: Api) => {
    if (context.demo) obeyOfflineSwitch(api, context.demo);
    for (const domain of DOMAINS) await domain.routes?.(api, context);
  });
  return app;
}
