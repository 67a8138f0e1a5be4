import type { Domain } from "../domain";
import { seedDemoProducts } from "./demoProducts";
import { addProductRoutes } from "./routes";

export const products: Domain = { routes: addProductRoutes, seedDemo: seedDemoProducts };
