import { networkInterfaces } from "node:os";
import { buildServer } from "../support/buildServer";
import { CLI } from "../support/cli";
import { runInApp } from "../support/expo";
import { commandArguments, run } from "../support/run";

const lanAddress =
  Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === "IPv4" && !network.internal)?.address ?? "127.0.0.1";
const HOST = process.env.HOST || lanAddress;
const PORT = process.env.PORT || "8080";
const EXPO_PUBLIC_API_URL =
  process.env.EXPO_PUBLIC_API_URL || `http://${HOST === "0.0.0.0" ? lanAddress : HOST}:${PORT}`;

await buildServer();
console.log(`The app will use the API at ${EXPO_PUBLIC_API_URL}. If the phone cannot reach it, set HOST.`);
await Promise.race([
  run(process.execPath, [CLI, "serve", "--demo"], { env: { HOST, PORT } }),
  runInApp("expo", ["start", ...commandArguments], { env: { EXPO_PUBLIC_API_URL } }),
]);
// Ends whichever of the two is still running.
process.exit();
