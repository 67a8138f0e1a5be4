import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { DemoSwitches } from "@ebike/server/demo/switches";
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import { chromiumOptions } from "../../scripts/support/chromium";
import { startServer, type RunningServer } from "../../scripts/support/startServer";
import { fakeCameraFlags, writeCameraVideo } from "./fakeCamera";
import { watchForFaults } from "./guard";
import { takeShot } from "./shot";

export { expect };

interface WorkerFixtures {
  /** The built server in demo mode. Its database lasts from one test to the next. */
  server: RunningServer;
  cameraVideo: string;
}

interface TestFixtures {
  /** Fails the test if a page of that profile throws or calls another host. */
  guard: (context: BrowserContext) => void;
  /** Sets the demo's switches, which are all off when a test starts. */
  setSwitches: (switches: Partial<DemoSwitches>) => Promise<void>;
  /** Opens a blank page in a profile with storage of its own. */
  anotherPhone: (options?: BrowserContextOptions) => Promise<Page>;
  /** Allows the camera, which is otherwise denied, and holds a code before it. Call it before scanning starts. */
  showQrCode: (text: string | null) => Promise<void>;
  /** Saves the page's pictures under screens/, and checks it with axe and for clipped text. */
  shot: (name: string, page?: Page) => Promise<void>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],
  cameraVideo: [
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), "ebike-camera-"));
      const file = join(folder, "camera.y4m");
      await writeCameraVideo(file, null);
      await use(file);
      await rm(folder, { recursive: true });
    },
    { scope: "worker" },
  ],
  launchOptions: ({ cameraVideo }, use) => use(chromiumOptions(...fakeCameraFlags(cameraVideo))),
  baseURL: ({ server }, use) => use(server.url),
  guard: async ({}, use) => {
    const watches: (() => string[])[] = [];
    await use((context) => watches.push(watchForFaults(context)));
    expect(watches.flatMap((faults) => faults())).toEqual([]);
  },
  context: ({ context, guard }, use) => {
    guard(context);
    return use(context);
  },
  setSwitches: [
    async ({ request }, use) => {
      // This also clears the rate limits, which a long run from one address would otherwise reach.
      await request.post("/demo/reset", { failOnStatusCode: true });
      await use(async (data) => {
        await request.put("/demo/switches", { data, failOnStatusCode: true });
      });
    },
    { auto: true },
  ],
  anotherPhone: async ({ browser, guard }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      guard(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  showQrCode: ({ context, cameraVideo }, use) =>
    use(async (text) => {
      await writeCameraVideo(cameraVideo, text);
      await context.grantPermissions(["camera"]);
    }),
  shot: ({ page }, use) => use((name, target = page) => takeShot(target, name)),
});
