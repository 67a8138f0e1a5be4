import { askPermission, IS_ANDROID, listen, phone, readPermission } from "../support/phone";

export { AndroidImportance } from "expo-notifications/build/NotificationChannelManager.types";
export { SchedulableTriggerInputTypes } from "expo-notifications/build/Notifications.types";

export const setNotificationHandler = jest.fn();

export const getNotificationChannelAsync = async (id) => phone.channels.get(id) ?? null;
export function setNotificationChannelAsync(id, channel) {
  if (IS_ANDROID) phone.channels.set(id, channel);
  return getNotificationChannelAsync(id);
}

export const getPermissionsAsync = () => readPermission("notifications");
export function requestPermissionsAsync() {
  const showsPrompt = !IS_ANDROID || phone.channels.size > 0;
  return (showsPrompt ? askPermission : readPermission)("notifications");
}

export async function scheduleNotificationAsync(request) {
  phone.notifications.set(request.identifier, request);
  phone.alarms.add(request.identifier);
  return request.identifier;
}
export async function cancelScheduledNotificationAsync(identifier) {
  phone.notifications.delete(identifier);
  phone.alarms.delete(identifier);
}
export const getAllScheduledNotificationsAsync = async () => [...phone.notifications.values()];

export const addNotificationResponseReceivedListener = (listener) => listen("notification tap", listener);
export const getLastNotificationResponse = () => phone.lastNotificationTap;
export const clearLastNotificationResponse = () => void (phone.lastNotificationTap = null);
