import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import type { Product } from "@ebike/core/schemas/product";
import type { Page } from "@playwright/test";
import { execa } from "execa";
import { CLI } from "../../scripts/support/cli";
import { startServer } from "../../scripts/support/startServer";
import { skipOnboarding } from "./rider";
import { test as base } from "./test";

export { expect } from "./test";

const DEMO_FOLDER = resolve("apps/server/assets/shop");
const DEMO_FILE = join(DEMO_FOLDER, "products.json");
const IMPORT = ["catalogue", "import", "--products"];

type Changes = Partial<Product & { retired: boolean }>;

interface ShopFixtures {
  /** A phone, past onboarding, whose server has the demo's products but no demo mode and no processor. */
  liveShop: Page;
  /** Imports the demo's products with these changes, by id or with "*" for all, until the test ends. */
  changeProducts: (changes: Record<string, Changes>) => Promise<void>;
  /** The rows of `ebike-tracker orders` that hold this text. */
  paidOrders: (text: string) => Promise<string[]>;
}

async function runStaffCommand(dataFolder: string, ...args: string[]): Promise<string> {
  const env = { DATA_DIR: dataFolder, DATABASE_URL: undefined };
  return (await execa(process.execPath, [CLI, ...args], { env })).stdout;
}

/** With a server of its own, on which staff commands can be run. */
export const test = base.extend<ShopFixtures, { dataFolder: string }>({
  dataFolder: [
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), "ebike-shop-"));
      await use(folder);
      await rm(folder, { recursive: true });
    },
    { scope: "worker" },
  ],
  server: [
    async ({ dataFolder }, use) => {
      const server = await startServer({ env: { DATA_DIR: dataFolder } });
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],
  liveShop: async ({ dataFolder, anotherPhone }, use) => {
    const server = await startServer({ demo: false, env: { DATA_DIR: dataFolder } });
    try {
      await runStaffCommand(dataFolder, ...IMPORT, DEMO_FILE);
      const page = await anotherPhone({ baseURL: server.url });
      await skipOnboarding(page);
      await use(page);
    } finally {
      await server.stop();
    }
  },
  changeProducts: async ({ dataFolder }, use) => {
    const importFile = (file: string): Promise<string> =>
      runStaffCommand(dataFolder, ...IMPORT, file, "--demo");
    await use(async (changes) => {
      const products = (JSON.parse(await readFile(DEMO_FILE, "utf8")) as Product[]).map((product) => ({
        ...product,
        imageUrls: product.imageUrls.map((name) => join(DEMO_FOLDER, name)),
        ...changes["*"],
        ...changes[product.id],
      }));
      const file = join(dataFolder, "products.json");
      await writeFile(file, JSON.stringify(products));
      await importFile(file);
    });
    await importFile(DEMO_FILE);
  },
  paidOrders: ({ dataFolder }, use) =>
    use(async (text) =>
      (await runStaffCommand(dataFolder, "orders", "--demo")).split("\n").filter((row) => row.includes(text)),
    ),
});
