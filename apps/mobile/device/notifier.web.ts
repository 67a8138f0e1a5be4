import type { Notifier, ReminderText, ScheduledReminder } from "@/types/notifier";
import { systemClock } from "./clock";

// A page cannot wake itself, so reminders wait in its storage and show while it is open.
const STORAGE_KEY = "reminders";
const CHECK_EVERY_MS = 15_000;

interface Waiting extends ScheduledReminder, ReminderText {
  fireAt: number;
}

function readWaiting(): Waiting[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "[]") as Waiting[];
}

function keepWaiting(shouldKeep: (reminder: Waiting) => boolean, ...added: Waiting[]): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify([...readWaiting().filter(shouldKeep), ...added]));
}

export const notifier: Notifier = {
  async schedule(itemId, status, date, text) {
    const reminder = { itemId, status, fireAt: date.getTime(), ...text };
    keepWaiting((other) => other.itemId !== itemId || other.status !== status, reminder);
  },
  cancel: async (itemId) => keepWaiting((other) => other.itemId !== itemId),
  scheduled: async () => readWaiting(),
};

export async function mayNotify(): Promise<boolean> {
  return window.Notification?.permission === "granted";
}

export async function askToNotify(): Promise<void> {
  await window.Notification?.requestPermission();
}

export function onReminderTapped(listener: (itemId: string) => void): () => void {
  const timer = setInterval(() => {
    const now = systemClock();
    const ready = readWaiting().filter(({ fireAt }) => fireAt <= now);
    if (ready.length > 0) keepWaiting(({ fireAt }) => fireAt > now);
    for (const { itemId, title, body } of ready) {
      new Notification(title, { body, tag: itemId }).addEventListener("click", () => {
        window.focus();
        listener(itemId);
      });
    }
  }, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}
