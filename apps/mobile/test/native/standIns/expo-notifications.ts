import { Platform } from "react-native";
import { askPermission, listen, phone, readPermission } from "../support/phone";

export { AndroidImportance } from "expo-notifications/build/NotificationChannelManager.types";
export { SchedulableTriggerInputTypes } from "expo-notifications/build/Notifications.types";

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = async (id, channel) => void phone.channels.set(id, channel);

export const getPermissionsAsync = () => readPermission("notifications");
export function requestPermissionsAsync() {
  const showsPrompt = Platform.OS !== "android" || phone.channels.size > 0;
  return (showsPrompt ? askPermission : readPermission)("notifications");
}

export const scheduleNotificationAsync = jest.fn(async (request) => {
  phone.notifications.set(request.identifier, request);
  return request.identifier;
});
export const cancelScheduledNotificationAsync = async (id) => void phone.notifications.delete(id);
export const getAllScheduledNotificationsAsync = async () => [...phone.notifications.values()];

export const addNotificationResponseReceivedListener = (listener) => listen("notification tap", listener);
export const getLastNotificationResponse = () => phone.lastNotificationTap;
export const clearLastNotificationResponse = () => void (phone.lastNotificationTap = null);
