// Runs scripts/commands/<name>.ts. Plain JavaScript, because in a fresh clone nothing is installed yet.
import { execSync, spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import {
  cpSync,
  existsSync,
  mkdirSync,
  readFileSync,
  realpathSync,
  unlinkSync,
  writeFileSync,
} from "node:fs";
import { dirname, join } from "node:path";

const STAMP = "node_modules/.cache/installed";
// Only the tests need a compiled add-on and they build it themselves, so running the app needs no compiler.
const INSTALL = [
  "npm install --ignore-scripts --no-save --no-audit --no-fund --loglevel=error",
  // An outer npm command hands its own flags down through the environment.
  "--include=dev --no-global --no-dry-run",
].join(" ");

function installIfStale() {
  const wanted = createHash("sha256").update(readFileSync("package-lock.json")).digest("hex");
  if (existsSync(STAMP) && readFileSync(STAMP, "utf8") === wanted) return;

  console.error("Installing packages…");
  const { status } = spawnSync(INSTALL, { shell: true, stdio: ["inherit", process.stderr, "inherit"] });
  if (status !== 0) process.exit(status ?? 1);
  mkdirSync(dirname(STAMP), { recursive: true });
  writeFileSync(STAMP, wanted);
}

/**
 * For `npm install --global <git URL>`, npm swaps the package's folder, dependencies and all, for a link to
 * its temporary clone. It then deletes the clone and reports success. This gives it a real folder to unpack into.
 */
function undoLinkToTemporaryClone() {
  const { npm_config_global, npm_config_cache } = process.env;
  if (npm_config_global !== "true" || !process.cwd().startsWith(realpathSync(npm_config_cache))) return;
  const { name, dependencies } = JSON.parse(readFileSync("package.json", "utf8"));
  const installed = join(execSync("npm root --global", { encoding: "utf8" }).trim(), name);
  if (!existsSync(installed) || realpathSync(installed) !== process.cwd()) return;

  unlinkSync(installed);
  for (const dependency of Object.keys(dependencies)) {
    const folder = join("node_modules", dependency);
    cpSync(folder, join(installed, folder), { recursive: true });
  }
}

process.chdir(dirname(import.meta.dirname));

// npm runs "prepare" to pack and to install from git, but also after a plain install here, which needs no build.
const { npm_lifecycle_event, npm_command, npm_config_local_prefix } = process.env;
const isPackaging = ["pack", "publish"].includes(npm_command) || npm_config_local_prefix !== process.cwd();
if (npm_lifecycle_event === "prepare" && !isPackaging) process.exit();

installIfStale();
undoLinkToTemporaryClone();

const [command] = process.argv.splice(2, 1);
const { register } = await import("tsx/esm/api");
register();
try {
  await import(`./commands/${command}.ts`);
} catch (error) {
  // A program that failed has printed its own reason, which a stack trace would only bury.
  console.error(error.shortMessage ?? error);
  process.exit(1);
}
