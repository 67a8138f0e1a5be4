import { run } from "./run";

export const APP_FOLDER = "apps/mobile";

/** Expo's command line, kept from calling Expo's servers. */
export const runInApp = run({ cwd: APP_FOLDER, env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } });

/** Bundles the app for release and returns the folder that holds the result. Silent unless it fails. */
export async function exportApp(platform: "web" | "ios" | "android", ...flags: string[]): Promise<string> {
  const folder = `dist/${platform}`;
  await runInApp("expo", ["export", "--platform", platform, "--output-dir", folder, ...flags], {
    stdio: ["ignore", "ignore", "inherit"],
  });
  return `${APP_FOLDER}/${folder}`;
}
