import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { execa } from "execa";
import { run } from "../support/run";
import { tally, type TestReport } from "../support/tally";

const TYPE_CHECKED = ["packages/core", "apps/server", "apps/mobile", "."];

const scratch = mkdtempSync(join(tmpdir(), "ebike-test-"));
const reportFile = join(scratch, "report.json");
const total = { passed: 0, failed: 0 };
const failedSteps: string[] = [];

/** Runs one step and counts it. A failure stops nothing, so one run shows everything that is wrong. */
async function step(name: string, program: string, args: string[]): Promise<boolean> {
  console.log(`\n== ${name}`);
  rmSync(reportFile, { force: true });
  const { failed } = await run(program, args, {
    reject: false,
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
  });
  const report: TestReport | null = existsSync(reportFile)
    ? JSON.parse(readFileSync(reportFile, "utf8"))
    : null;
  const counts = tally(report, failed);
  total.passed += counts.passed;
  total.failed += counts.failed;
  if (failed) failedSteps.push(name);
  return !failed;
}

// Missing after an install without scripts, and unloadable after a change of Node version.
const sqlite = await execa(process.execPath, ["-e", "require('better-sqlite3')()"], { reject: false });
if (sqlite.failed) await step("Build SQLite for Node", "npm", ["rebuild", "better-sqlite3"]);

await step("Lint", "npm", ["run", "--silent", "lint"]);
for (const folder of TYPE_CHECKED) await step(`Types in ${folder}`, "tsc", ["--project", folder]);
await step("Rules, storage and server", "vitest", [
  "run",
  "--reporter=dot",
  "--reporter=json",
  `--outputFile=${reportFile}`,
]);
await step("App under the iOS and Android presets", "jest", [
  "--config=apps/mobile/jest.config.cjs",
  "--json",
  `--outputFile=${reportFile}`,
]);
if (await step("Build", "npm", ["run", "--silent", "build"])) {
  await step("App in the browser", "playwright", ["test", "--reporter=list,json"]);
}

rmSync(scratch, { recursive: true });
if (failedSteps.length > 0) console.log(`\nFailed steps: ${failedSteps.join("; ")}`);
console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
