import type { AttentionStatus } from "@ebike/core/service/status";

export interface ReminderText {
  title: string;
  body: string;
}

export interface ScheduledReminder {
  itemId: string;
  status: AttentionStatus;
}

export interface Notifier {
  /** Replaces whatever is scheduled for the same item and status. */
  schedule(itemId: string, status: AttentionStatus, at09Local: Date, text: ReminderText): Promise<void>;
  cancel(itemId: string): Promise<void>;
  /** What the system still holds. A restored backup brings the ledger but none of these. */
  scheduled(): Promise<ScheduledReminder[]>;
}
