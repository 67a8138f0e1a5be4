import type { Domain } from "../domain";
import { addSyncRoutes } from "./routes";

export const sync: Domain = { routes: addSyncRoutes };
