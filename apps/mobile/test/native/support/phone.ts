import { EventEmitter } from "node:events";
import { AppState } from "react-native";

export const IS_ANDROID = process.env.EXPO_OS === "android";
/** After this many refusals only Settings can grant a permission. */
const MOST_PROMPTS = IS_ANDROID ? 2 : 1;

function newPhone() {
  return {
    isOnline: true,
    /** Every HTTP request that has left the phone. */
    sentRequests: [],
    clockOffsetMs: 0,
    /** What the rider answers when the system asks, or has since chosen in Settings. */
    allows: { notifications: true, camera: true },
    prompts: { notifications: 0, camera: 0 },
    /** Pending notification requests by identifier, as the app made them. */
    notifications: new Map(),
    /** The identifiers of those that will really fire. */
    alarms: new Set(),
    channels: new Map(),
    lastNotificationTap: null,
    keychain: new Map(),
    /** The uri of the file that the rider picks, or null to cancel. */
    pickedFile: null,
    /** Android's date dialog, while it is open. */
    dateDialog: null,
    /** The in-app browser, while it is open. */
    browser: null,
    events: new EventEmitter().setMaxListeners(0),
  };
}

/** The operating system's side of the stand-ins. It outlasts a relaunch and is new for each test. */
export const phone = newPhone();

export function resetPhone() {
  Object.assign(phone, newPhone());
}

export function readClock() {
  return Date.now() + phone.clockOffsetMs;
}

/** Takes a local time, from which the clock runs on. */
export function setClock(time) {
  phone.clockOffsetMs = new Date(time).getTime() - Date.now();
}

export function listen(event, listener) {
  const { events } = phone;
  events.on(event, listener);
  return { remove: () => void events.off(event, listener) };
}

export function setAppState(state) {
  AppState.currentState = state;
  phone.events.emit("app change", state);
}

export async function readPermission(name) {
  const prompts = phone.prompts[name];
  const granted = prompts > 0 && phone.allows[name];
  const status = granted ? "granted" : prompts > 0 ? "denied" : "undetermined";
  return { status, granted, canAskAgain: granted || prompts < MOST_PROMPTS, expires: "never" };
}

export async function askPermission(name) {
  const { granted, canAskAgain } = await readPermission(name);
  if (!granted && canAskAgain) {
    // The prompt takes the app off the screen, and the app hears that it is back before it hears the answer.
    setAppState(IS_ANDROID ? "background" : "inactive");
    phone.prompts[name] += 1;
    setAppState("active");
  }
  return readPermission(name);
}
