import { act, cleanupAsync, renderAsync, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import "@/utils/i18n";
import { App } from "@/app/App";
// Compiled now, so that no test's wait has to cover it.
import "@/components/main/deferredParts";
import { closeDatabases } from "./nativeSqlite";
import { phone, setAppState } from "./phone";

export { phone };

/** Ends the app as the system would, leaving what it has stored. */
export async function closeApp() {
  await cleanupAsync();
  closeDatabases();
}

/** Starts the whole app and waits for its first screen. A second call is a relaunch on the same data. */
export async function launchApp() {
  await closeApp();
  await renderAsync(<App />);
  await screen.findAllByRole("heading");
}

function emit(event, detail) {
  return act(async () => void phone.events.emit(event, detail));
}

/** Leaves the app and comes back to it. */
export async function returnToApp() {
  for (const state of ["background", "active"]) await act(async () => setAppState(state));
}

export function pressAndroidBack() {
  return act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
}

/** Waits for the in-app browser to open, and gives its address. */
export async function findBrowserPage() {
  await waitFor(() => expect(phone.browser).not.toBeNull());
  return phone.browser.url;
}

export function leaveBrowser(byLink) {
  return act(async () => phone.browser.leave(byLink));
}

export function setOnline(isOnline) {
  phone.isOnline = isOnline;
  return emit("connection", { isConnected: isOnline });
}

export function showQrCode(data) {
  return emit("barcode", { type: "qr", data });
}

/** Takes a request from `phone.notifications`. With the app closed, the next launch gets the tap. */
export function tapNotification(request) {
  phone.notifications.delete(request.identifier);
  phone.alarms.delete(request.identifier);
  phone.lastNotificationTap = { notification: { request } };
  return emit("notification tap", phone.lastNotificationTap);
}
