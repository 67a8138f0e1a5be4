import { mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join, resolve } from "node:path";
import { execa } from "execa";
import { startServer } from "../scripts/support/startServer";
import { openTab, registerBike, shown, skipOnboarding } from "./support/rider";
import { test as base, expect } from "./support/test";

const test = base.extend<{ folder: string; installedUrl: string }>({
  folder: async ({}, use) => {
    const folder = await mkdtemp(join(tmpdir(), "ebike-install-"));
    await use(folder);
    await rm(folder, { recursive: true });
  },
  installedUrl: async ({ folder }, use) => {
    const { stdout: tarball } = await execa`npm pack --silent --pack-destination ${folder}`;
    // The package's one dependency comes from the checkout, so the test needs no registry.
    const pglite = resolve("node_modules/@electric-sql/pglite");
    await execa`npm install --offline --ignore-scripts --prefix ${folder} ${join(folder, tarball)} ${pglite}`;
    const server = await startServer({ cli: join(folder, "node_modules/.bin/ebike-tracker") });
    await use(server.url);
    await server.stop();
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

// The whole product takes minutes and a registry to install from git, so its launcher builds a tiny package here.
test("a global install from git leaves a command that finds its dependency", async ({ folder }) => {
  const manifest = {
    name: "tiny",
    version: "1.0.0",
    type: "module",
    bin: "cli.js",
    scripts: { prepare: "node scripts/run.js build" },
    dependencies: { greeting: `file:${join(folder, "greeting-1.0.0.tgz")}` },
    devDependencies: { tsx: `file:${resolve("node_modules/tsx")}` },
  };
  const files = {
    "greeting/package.json": JSON.stringify({ name: "greeting", version: "1.0.0" }),
    "greeting/index.js": 'console.log("hello");',
    "tiny/package.json": JSON.stringify(manifest),
    "tiny/package-lock.json": "{}",
    "tiny/source.js": '#!/usr/bin/env node\nimport "greeting";',
    "tiny/scripts/run.js": await readFile("scripts/run.js"),
    "tiny/scripts/commands/build.ts": 'import { cpSync } from "node:fs"; cpSync("source.js", "cli.js");',
  };
  for (const [name, content] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), content);
  }
  const run = execa({ cwd: folder, env: { npm_config_cache: join(folder, "cache") } });
  await run`npm pack ./greeting`;
  await run`git -C tiny init`;
  await run`git -C tiny add .`;
  await run`git -C tiny -c user.name=Test -c user.email=test@example.com commit --message Start`;

  await run`npm install --offline --global --prefix ${folder} git+file://${folder}/tiny`;
  expect((await run`bin/tiny`).stdout).toBe("hello");
});
