import type { Domain } from "../domain";
import { seedDemoCatalogue } from "./demoCatalogue";
import { addImportCommand } from "./import/command";
import { addLabelCommand } from "./labelCommand";
import { addCatalogueRoutes } from "./routes";

export const catalogue: Domain = {
  routes: addCatalogueRoutes,
  seedDemo: seedDemoCatalogue,
  commands: (program, desk) => {
    addImportCommand(program.command("catalogue").description("maintain the catalogue"), desk);
    addLabelCommand(program, desk);
  },
};
