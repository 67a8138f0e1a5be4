import { EventEmitter } from "node:events";

function newPhone() {
  return {
    isOnline: true,
    /** What the rider answers when the system asks. */
    allows: { notifications: true, camera: true },
    wasAsked: { notifications: false, camera: false },
    /** Pending notification requests by identifier, as the app made them. */
    notifications: new Map(),
    channels: new Map(),
    lastNotificationTap: null,
    keychain: new Map(),
    /** The uri of the file that the rider picks, or null to cancel. */
    pickedFile: null,
    events: new EventEmitter(),
  };
}

/** The operating system's side of the stand-ins. It outlasts a relaunch and is new for each test. */
export const phone = newPhone();

export function resetPhone() {
  Object.assign(phone, newPhone());
}

export function listen(event, listener) {
  const { events } = phone;
  events.on(event, listener);
  return { remove: () => void events.off(event, listener) };
}

export async function readPermission(name) {
  const asked = phone.wasAsked[name];
  const granted = asked && phone.allows[name];
  const status = granted ? "granted" : asked ? "denied" : "undetermined";
  return { status, granted, canAskAgain: status !== "denied", expires: "never" };
}

export function askPermission(name) {
  phone.wasAsked[name] = true;
  return readPermission(name);
}
