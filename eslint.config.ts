import type { Linter } from "eslint";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = ["**/test/**", "e2e/**/*.{spec,screens}.ts", "bench/*.bench.ts"];

/** Imports run one way: screens, then hooks, then storage, device and HTTP, then core. */
function forbidImports(files: string[], patterns: Record<string, string>): Linter.Config {
  return {
    files,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: Object.entries(patterns).map(([regex, message]) => ({
            regex,
            message,
            allowTypeImports: true,
          })),
        },
      ],
    },
  };
}

/** Matches an import of one of the app's top folders, by alias or by relative path. */
function appFolders(...names: string[]): string {
  return `^(@/|(\\.\\./)+)(${names.join("|")})(/|$)`;
}

const NO_SERVER = { "^@ebike/server": "The app reaches the server over HTTP only." };

export default defineConfig(
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    ".data/",
    "screens/",
    "test-results/",
    "apps/mobile/ios/",
    "apps/mobile/android/",
  ]),
  expo,
  { files: ["**/*.{ts,tsx}"], extends: [typescript.configs.recommended] },
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      // These parse every imported package again to find what tsc already reports.
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "no-restricted-syntax": [
        "error",
        { selector: "TSEnumDeclaration", message: "Use a union or an `as const` list." },
      ],
    },
  },
  {
    // Only Metro inlines environment variables.
    ignores: ["apps/mobile/**"],
    rules: { "expo/no-dynamic-env-var": "off", "expo/no-env-var-destructuring": "off" },
  },
  { files: ["apps/mobile/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  { files: ["**/*.cjs"], languageOptions: { globals: { __dirname: "readonly" } } },
  { files: TESTS, rules: { "@typescript-eslint/explicit-function-return-type": "off" } },
  {
    // Jest's module factories are hoisted above imports, so they have to require.
    files: ["apps/mobile/test/native/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    // Playwright's fixtures call a `use` that is not React's, and must destructure even nothing.
    files: ["e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
  forbidImports(["apps/mobile/components/**"], {
    ...NO_SERVER,
    [appFolders("app")]: "Screens do not import the navigators that mount them.",
    [`${appFolders("storage")}|^(axios|drizzle-orm|expo-sqlite)`]: "Screens reach data through hooks.",
  }),
  forbidImports(["apps/mobile/{hooks,context}/**"], {
    ...NO_SERVER,
    [appFolders("app", "components")]: "Hooks do not import screens.",
  }),
  forbidImports(["apps/mobile/{storage,device,utils}/**"], {
    ...NO_SERVER,
    [appFolders("app", "components", "hooks", "context")]: "This layer imports neither screens nor hooks.",
  }),
  forbidImports(["apps/server/src/**"], { "^@ebike/mobile": "The server shares only core with the app." }),
  forbidImports(["packages/core/src/**"], {
    "^(react|expo|drizzle-orm|node:|@ebike/(mobile|server))": "Core is pure: no React, database or platform.",
  }),
  {
    files: ["packages/core/src/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Core has no clock: take the time as an argument." },
      ],
    },
  },
);
