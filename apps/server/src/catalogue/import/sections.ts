import { productsSection } from "../../products/importSection";
import { modelsSection } from "./models";
import { registrationsSection } from "./registrations";
import type { CatalogueSection } from "./section";

/** In the order of checking and saving. */
// prettier-ignore
export const SECTIONS: readonly CatalogueSection[] = [
  modelsSection,
  registrationsSection,
  productsSection,
];
