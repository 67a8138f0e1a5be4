import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { execa } from "execa";
import { startServer } from "../scripts/support/startServer";
import { openTab, registerBike, shown, skipOnboarding } from "./support/rider";
import { test as base, expect } from "./support/test";

const test = base.extend<{ installedUrl: string }>({
  installedUrl: async ({}, use) => {
    const folder = await mkdtemp(join(tmpdir(), "ebike-install-"));
    const { stdout: tarball } = await execa`npm pack --silent --pack-destination ${folder}`;
    // The package's one dependency comes from the checkout, so the test needs no registry.
    const pglite = resolve("node_modules/@electric-sql/pglite");
    await execa`npm install --offline --ignore-scripts --prefix ${folder} ${join(folder, tarball)} ${pglite}`;
    const server = await startServer({ cli: join(folder, "node_modules/.bin/ebike-tracker") });
    await use(server.url);
    await server.stop();
    await rm(folder, { recursive: true });
  },
});

test("installed from its tarball, the command serves the app and the API", async ({
  installedUrl,
  anotherPhone,
}) => {
  const page = await anotherPhone({ baseURL: installedUrl });
  await skipOnboarding(page);
  await registerBike(page, "DEMO-0001");
  await openTab(page, "Battery");
  await expect(shown(page, /Active until/).first()).toBeVisible();
});
