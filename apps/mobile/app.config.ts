import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins.js";

const APP_ID = process.env.APP_ID || "com.example.ebiketracker";
const BLUE = "#1976D2";

const config: ExpoConfig = {
  name: "E Bike Service Tracker",
  slug: "ebike-tracker",
  scheme: "ebike-tracker",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  primaryColor: BLUE,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: "1",
    config: { usesNonExemptEncryption: false },
    // The share sheet's Save Image needs it.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: "Your impact card is saved to Photos when you choose Save Image.",
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BLUE,
    },
    // Libraries ask for these by default. Files reach the app through the system's picker and share sheet.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    ["@react-native-community/datetimepicker", { android: { datePicker: { colorAccent: { light: BLUE } } } }],
    [
      "expo-camera",
      {
        cameraPermission: "The camera reads the QR code on your bike. No picture is kept or sent.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BLUE }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 180, backgroundColor: BLUE }],
    "expo-font",
    // The app is in English, so it is not mirrored on a phone set to a right-to-left language.
    ["expo-localization", { supportsRTL: false }],
    "expo-sqlite",
    // This plugin only uploads symbols, and fails a build that has no account to upload them to.
    ...(process.env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : []),
  ],
  experiments: { reactCompiler: true },
};

// Reminders are local. The push entitlement that expo-notifications adds would need a paid Apple account.
export default withEntitlementsPlist(config, (withEntitlements) => {
  delete withEntitlements.modResults["aps-environment"];
  return withEntitlements;
});
