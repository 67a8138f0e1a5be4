import { defineConfig } from "@playwright/test";
import { PHONE } from "./scripts/support/chromium";

export default defineConfig({
  testDir: "e2e",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE, actionTimeout: 20_000, screenshot: "only-on-failure" },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    {
      name: "screens",
      testMatch: "*.screens.ts",
      timeout: 240_000,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
    },
  ],
});
