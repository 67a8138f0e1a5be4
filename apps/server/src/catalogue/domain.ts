import type { Domain } from "../domain";
import { seedDemoCatalogue } from "./demoCatalogue";
import { addCatalogueRoutes } from "./routes";

export const catalogue: Domain = { routes: addCatalogueRoutes, seedDemo: seedDemoCatalogue };
