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

/** A phone runs the app's components as React Compiler leaves them, which the presets would skip. */
function withReactCompiler(transform) {
  const [babelJest, { caller }] = transform["\\.[jt]sx?$"];
  const compiled = [babelJest, { caller: { ...caller, supportsReactCompiler: true } }];
  return { "/apps/mobile/(app|components|context|hooks)/.*\\.tsx?$": compiled, ...transform };
}

function project({ watchPlugins, ...preset }) {
  return {
    ...preset,
    rootDir: __dirname,
    roots: [TESTS],
    testMatch: ["**/*.test.{ts,tsx}"],
    setupFilesAfterEnv: [join(TESTS, "support/hermes.ts"), join(TESTS, "support/setup.ts")],
    transform: withReactCompiler(preset.transform),
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULES}|`),
    ),
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...standIns,
      "^@/(.*)$": "<rootDir>/$1",
      "^\\./ExpoSQLite$": join(TESTS, "support/nativeSqlite.ts"),
      "^\\./ExpoWebBrowser$": join(TESTS, "support/nativeBrowser.ts"),
      "^\\./specs/NativeModule\\w+Picker$": join(TESTS, "support/nativeDateDialog.ts"),
      // Metro takes the source. In the built copy that Jest would take, Babel misses the worklets.
      "^(react-native-gesture-handler)/(ReanimatedSwipeable)$": "$1/src/components/$2",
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
