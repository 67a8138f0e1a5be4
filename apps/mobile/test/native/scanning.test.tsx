import { fireEvent, screen } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { openSettings, openURL } from "expo-linking";
import { AccessibilityInfo } from "react-native";
import { launchApp, phone, returnToApp, setOnline, showQrCode } from "./support/app";
import { IS_ANDROID } from "./support/phone";
import { expectOdometer, fill, findCamera, findField, press, skipOnboarding } from "./support/rider";

async function openScanner() {
  await skipOnboarding();
  await press("Scan QR");
}

test("a scanned label registers the bike, whose warranty shows offline after a relaunch", async () => {
  await openScanner();
  expect(await findCamera()).toHaveProp("barcodeScannerSettings", { barcodeTypes: ["qr"] });
  await showQrCode("https://example.com/register?serial=demo-0001");
  await fill({ "Starting odometer": "321" });
  expect(await findField("Model")).toHaveDisplayValue("City 500");
  await press("Save");
  await expectOdometer("321 km");
  expect([phone.browser, openURL.mock.calls]).toEqual([null, []]);

  await setOnline(false);
  await launchApp();
  await expectOdometer("321 km");
  await press("Battery", "tab");
  expect(await screen.findAllByText(/^Active until/)).not.toEqual([]);
});

test("a code that stays in view is taken once, with one tick, and another can follow it", async () => {
  await openScanner();
  await findCamera();
  await showQrCode("https://example.com/menu");
  await screen.findByText("That code holds no serial");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("That code holds no serial");
  expect(selectionAsync).not.toHaveBeenCalled();

  await showQrCode("NOT-OURS");
  await showQrCode("NOT-OURS");
  await screen.findByText("Serial not recognised");
  await screen.findByRole("button", { name: "Look up", busy: false });
  await showQrCode("NOT-OURS");
  expect(selectionAsync).toHaveBeenCalledTimes(1);

  await setOnline(false);
  await showQrCode("DEMO-0002");
  await screen.findByText("Connect to register");
  await setOnline(true);
  await press("Try again");
  await screen.findByText("Serial DEMO-0002 recognised");
  expect(selectionAsync).toHaveBeenCalledTimes(2);
});

test("the torch switches, and a camera that fails leaves typing", async () => {
  await openScanner();
  await press("Turn the torch on");
  expect(await findCamera()).toHaveProp("enableTorch", true);
  await press("Turn the torch off");
  expect(await findCamera()).toHaveProp("enableTorch", false);

  fireEvent(await findCamera(), "mountError", { message: "Camera is in use" });
  await screen.findByText("The camera couldn't start");
  expect(await findField("Serial number")).toBeEnabled();
});

test("a refused camera offers typing, another prompt while the system allows one, and then Settings", async () => {
  phone.allows.camera = false;
  await openScanner();
  await screen.findByText("Camera access is off");
  await fill({ "Serial number": "not-ours" });
  await press("Look up");
  await screen.findByText("Serial not recognised");
  expect(phone.prompts.camera).toBe(1);

  if (IS_ANDROID) await press("Allow camera");
  await press("Open Settings");
  expect(openSettings).toHaveBeenCalledTimes(1);
  phone.allows.camera = true;
  await returnToApp();
  expect(await findCamera()).toBeOnTheScreen();
});
