import type { Api, AppContext, Domain } from "../domain";
import { addAuthRoutes } from "./authRoutes";
import { addDataRoutes } from "./dataRoutes";
import { recogniseTokens } from "./tokens";

function routes(api: Api, context: AppContext): void {
  recogniseTokens(api, context);
  addAuthRoutes(api, context);
  addDataRoutes(api, context);
}

export const accounts: Domain = { routes };
