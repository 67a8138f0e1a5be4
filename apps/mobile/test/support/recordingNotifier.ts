import type { Notifier, ReminderText, ScheduledReminder } from "../../types/notifier";

export interface RecordedReminder extends ScheduledReminder, ReminderText {
  at: Date;
}

export interface RecordingNotifier extends Notifier {
  calls: string[];
  pending: RecordedReminder[];
  shown: RecordedReminder[];
  /** Shows what is due by `now`, as the system does with the app closed. */
  advanceTo: (now: number) => void;
}

export function recordingNotifier(): RecordingNotifier {
  const notifier: RecordingNotifier = {
    calls: [],
    pending: [],
    shown: [],
    async schedule(itemId, status, at, text) {
      notifier.calls.push(`schedule ${itemId} ${status}`);
      const others = notifier.pending.filter((other) => other.itemId !== itemId || other.status !== status);
      notifier.pending = [...others, { itemId, status, at, ...text }];
    },
    async cancel(itemId) {
      notifier.calls.push(`cancel ${itemId}`);
      notifier.pending = notifier.pending.filter((other) => other.itemId !== itemId);
    },
    scheduled: async () => notifier.pending,
    advanceTo(now) {
      notifier.shown.push(...notifier.pending.filter(({ at }) => at.getTime() <= now));
      notifier.pending = notifier.pending.filter(({ at }) => at.getTime() > now);
    },
  };
  return notifier;
}
