import type { Domain } from "../domain";
import { addRequestsCommand } from "./commands";
import { addRequestRoutes } from "./routes";

export const requests: Domain = { routes: addRequestRoutes, commands: addRequestsCommand };
