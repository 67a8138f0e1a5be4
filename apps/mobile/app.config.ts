import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "E Bike Service Tracker",
  slug: "ebike-tracker",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "light",
  web: { bundler: "metro", output: "single" },
  experiments: { reactCompiler: true },
};

export default config;
