import { setHours } from "date-fns/setHours";
import { laterDay, plusDays, toDate, toDay, type Day } from "../day";
import type { ItemOutlook } from "./outlook";
import { severity, type AttentionStatus } from "./status";

const REMINDER_HOUR = 9;

/** iOS keeps 64 pending notifications and drops the rest. */
export const MOST_PENDING_REMINDERS = 60;

export interface Reminder {
  itemId: string;
  /** Names the stretch between two services, so that the next one notifies afresh. */
  cycle: string;
  status: AttentionStatus;
  fireAt: number;
}

export interface ReminderPlan<Item, Entry> {
  /** Ledger entries that have fired and still stop a repeat. */
  delivered: Entry[];
  pending: (Reminder & { item: Item })[];
}

function reminderTime(day: Day): number {
  return setHours(toDate(day), REMINDER_HOUR).getTime();
}

function cycleOf({ lastDone }: ItemOutlook): string {
  return `${lastDone.date}@${lastDone.km}`;
}

/** The first morning, from `nextMorning` on, at which the item is known to have reached `status`. */
function morningOf(item: ItemOutlook, status: AttentionStatus, nextMorning: Day): Day | null {
  if (severity(item.status) >= severity(status)) return nextMorning;
  if (item.time === null) return null;
  return laterDay(nextMorning, plusDays(item.time.dueDate, status === "overdue" ? 1 : 0));
}

function upcoming(item: ItemOutlook, delivered: readonly Reminder[], nextMorning: Day): Reminder[] {
  const told = delivered.filter((entry) => entry.itemId === item.id).map((entry) => severity(entry.status));
  const overdueOn = morningOf(item, "overdue", nextMorning);
  return (["due", "overdue"] as const).flatMap((status) => {
    const day = morningOf(item, status, nextMorning);
    const isSkipped = status === "due" && day === overdueOn;
    if (day === null || isSkipped || told.some((level) => level >= severity(status))) return [];
    return [{ itemId: item.id, cycle: cycleOf(item), status, fireAt: reminderTime(day) }];
  });
}

/** What should be scheduled now, given every bike's items and what the ledger says has fired. */
export function planReminders<Item extends ItemOutlook, Entry extends Reminder>(
  items: readonly Item[],
  ledger: readonly Entry[],
  now: number,
): ReminderPlan<Item, Entry> {
  const today = toDay(now);
  const nextMorning = reminderTime(today) > now ? today : plusDays(today, 1);
  const itemsById = new Map(items.map((item) => [item.id, item]));
  // An entry lapses when a correction takes the status back, so reaching it for real notifies again.
  const delivered = ledger.filter((entry) => {
    const item = itemsById.get(entry.itemId);
    if (item === undefined || entry.fireAt > now) return false;
    return entry.cycle === cycleOf(item) && severity(item.status) >= severity(entry.status);
  });
  const pending = items
    .flatMap((item) => upcoming(item, delivered, nextMorning).map((reminder) => ({ ...reminder, item })))
    .sort((a, b) => a.fireAt - b.fireAt)
    .slice(0, MOST_PENDING_REMINDERS);
  return { delivered, pending };
}
