const { readdirSync } = require("node:fs");
const { join, parse } = require("node:path");
const { getAndroidPreset, getIOSPreset } = require("jest-expo/config");

const TESTS = join(__dirname, "test/native");
/** Packages that come as ES modules, beyond those that the presets already compile. */
const ES_MODULES = "country-to-currency|uuid|react-error-boundary|@exodus|@sentry";

// A file in standIns/ replaces the package of its name.
const standIns = Object.fromEntries(
  readdirSync(join(TESTS, "standIns")).map((file) => [
    `^(@[\\w-]+/)?${parse(file).name}$`,
    join(TESTS, "standIns", file),
  ]),
);

function project({ watchPlugins, ...preset }) {
  return {
    ...preset,
    rootDir: __dirname,
    roots: [TESTS],
    testMatch: ["**/*.test.{ts,tsx}"],
    setupFilesAfterEnv: [join(TESTS, "support/setup.ts")],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULES}|`),
    ),
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...standIns,
      "^@/(.*)$": "<rootDir>/$1",
      "^\\./ExpoSQLite$": join(TESTS, "support/nativeSqlite.ts"),
      // The phone's build of axios needs XMLHttpRequest, which Node lacks.
      "^axios$": require.resolve("axios"),
    },
  };
}

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(project),
  globalSetup: join(TESTS, "support/startApi.mjs"),
  globalTeardown: join(TESTS, "support/stopApi.mjs"),
  // The first launch compiles the whole app.
  testTimeout: 180_000,
};
