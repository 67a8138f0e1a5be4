import { fileURLToPath } from "node:url";
import { defineConfig, type TestProjectInlineConfiguration } from "vitest/config";

/** The far east and west of UTC, and daylight saving in both hemispheres (Santiago skips midnight). */
const TIME_ZONES = ["Pacific/Kiritimati", "Pacific/Pago_Pago", "America/Santiago", "Europe/Berlin"];

function project(
  name: string,
  folder: string,
  env: Record<string, string> = {},
): TestProjectInlineConfiguration {
  return {
    extends: true,
    test: { name, include: [`${folder}/**/*.test.ts`], exclude: ["apps/mobile/test/native/**"], env },
  };
}

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("apps/mobile", import.meta.url)) } },
  test: {
    setupFiles: ["scripts/support/vitestSetup.ts"],
    // A new PGlite database takes seconds on a busy two-core machine.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      project("core", "packages/core/test", { TZ: "UTC" }),
      ...TIME_ZONES.map((TZ) => project(`core in ${TZ}`, "packages/core/test", { TZ })),
      project("mobile", "apps/mobile/test"),
      project("scripts", "scripts/test"),
      project("server", "apps/server/test", { TEST_DATABASE_URL: "" }),
      ...(process.env.TEST_DATABASE_URL ? [project("postgres", "apps/server/test")] : []),
    ],
  },
});
