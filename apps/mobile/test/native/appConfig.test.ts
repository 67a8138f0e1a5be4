import { execFileSync } from "node:child_process";
import { dirname } from "node:path";
import { APP_RETURN_LINK } from "@ebike/core/shop/orders";
import { IS_ANDROID } from "./support/phone";

const APP_ID = "org.example.bikes";
const [RETURN_SCHEME] = APP_RETURN_LINK.split(":");

/** What the config and its plugins would write into the native projects. */
function nativeSettings() {
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const printed = execFileSync(process.execPath, command, {
    cwd: dirname(require.resolve("@/app.config")),
    env: { ...process.env, APP_ID, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  return JSON.parse(printed.toString())._internal.modResults;
}

if (IS_ANDROID) {
  test("the manifest asks only for what the app uses, and takes the link back from a payment page", () => {
    const { manifest } = nativeSettings().android.manifest;
    const permissions = manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
    expect(permissions.sort()).toEqual(["CAMERA", "INTERNET", "VIBRATE"]);
    expect(JSON.stringify(manifest.application)).toContain(`"android:scheme":"${RETURN_SCHEME}"`);
  });
} else {
  test("Info.plist explains each permission and takes the link back, and no paid entitlement is needed", () => {
    const { infoPlist, entitlements } = nativeSettings().ios;
    const explained = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
    expect(explained.sort()).toEqual(["NSCameraUsageDescription", "NSPhotoLibraryAddUsageDescription"]);
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([RETURN_SCHEME, APP_ID]);
    expect(entitlements).toEqual({});
  });
}
