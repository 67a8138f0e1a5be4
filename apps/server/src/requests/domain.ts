import type { Domain } from "../domain";
import { addRequestRoutes } from "./routes";

export const requests: Domain = { routes: addRequestRoutes };
