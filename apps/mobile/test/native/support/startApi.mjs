// Jest loads this outside its transform, so tsx reads the TypeScript.
import { tsImport } from "tsx/esm/api";

export default async function startApi() {
  const { buildServer } = await tsImport("../../../../../scripts/support/buildServer.ts", import.meta.url);
  const { startServer } = await tsImport("../../../../../scripts/support/startServer.ts", import.meta.url);
  await buildServer();
  globalThis.demoServer = await startServer();
  process.env.EXPO_PUBLIC_API_URL = globalThis.demoServer.url;
}
