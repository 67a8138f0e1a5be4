import * as Notifications from "expo-notifications";
import { t } from "i18next";
import { Platform } from "react-native";
import type { Notifier, ScheduledReminder } from "@/types/notifier";

const CHANNEL_ID = "service-reminders";

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function reminderIn(request: Notifications.NotificationRequest): ScheduledReminder {
  const [itemId = "", status] = request.identifier.split(":");
  return { itemId, status: status === "due" ? "due" : "overdue" };
}

export const notifier: Notifier = {
  async schedule(itemId, status, date, text) {
    await Notifications.scheduleNotificationAsync({
      identifier: `${itemId}:${status}`,
      content: { ...text, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  },
  async cancel(itemId) {
    await Notifications.cancelScheduledNotificationAsync(`${itemId}:due`);
    await Notifications.cancelScheduledNotificationAsync(`${itemId}:overdue`);
  },
  async scheduled() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(reminderIn);
  },
};

export async function mayNotify(): Promise<boolean> {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted || Platform.OS !== "android") return granted;
  // A channel can be switched off while the permission stays.
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

export async function askToNotify(): Promise<void> {
  // Android shows no prompt until a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t("reminder.channel"),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Notifications.requestPermissionsAsync();
}

/** Also reports the tap that launched the app. Returns the way to stop. */
export function onReminderTapped(listener: (itemId: string) => void): () => void {
  function report(response: Notifications.NotificationResponse | null): void {
    if (response === null) return;
    Notifications.clearLastNotificationResponse();
    listener(reminderIn(response.notification.request).itemId);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  report(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
