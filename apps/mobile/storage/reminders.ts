import { toDay } from "@ebike/core/day";
import { serviceOutlook } from "@ebike/core/service/outlook";
import { planReminders } from "@ebike/core/service/reminders";
import { t } from "i18next";
import type { Notifier } from "@/types/notifier";
import { kindName, statusWord } from "@/utils/serviceText";
import { readGarage } from "./garage";
import type { Store } from "./store";
import { reminderLedger } from "./tables/reminderLedger";

type LedgerEntry = typeof reminderLedger.$inferSelect;

function keyOf({ itemId, cycle, status, fireAt, title, body }: LedgerEntry): string {
  return JSON.stringify([itemId, cycle, status, fireAt, title, body]);
}

/**
 * Brings the system's scheduled notifications, and the ledger of them, in line with the bikes.
 * With `renewAll`, even those that the system says it holds are scheduled afresh.
 */
export async function refreshReminders(
  store: Store,
  notifier: Notifier,
  now: number,
  { renewAll = false } = {},
): Promise<void> {
  const [garage, ledger] = await store.read((db) =>
    Promise.all([readGarage(db), db.select().from(reminderLedger)]),
  );
  const items = garage.flatMap(({ bike, histories, riding }) =>
    serviceOutlook(bike, histories, riding, toDay(now)).items.map((item) => ({
      ...item,
      bikeName: bike.name,
    })),
  );
  const { delivered, pending } = planReminders(items, ledger, now);
  const wanted = pending.map(({ item, ...reminder }) => ({
    ...reminder,
    title: t("reminder.title", { item: kindName(item.kind), status: statusWord(reminder.status) }),
    body: t("reminder.body", { bike: item.bikeName }),
  }));

  const nextLedger = [...delivered, ...wanted];
  const [known, kept] = [new Set(ledger.map(keyOf)), new Set(nextLedger.map(keyOf))];
  const held = await notifier.scheduled();
  const outdated = [
    ...ledger.filter((entry) => !kept.has(keyOf(entry))),
    // Android's backup restores scheduled notifications, but not the database.
    ...held.filter(({ itemId }) => !nextLedger.some((entry) => entry.itemId === itemId)),
  ];
  const outdatedItemIds = new Set(outdated.map(({ itemId }) => itemId));
  for (const itemId of outdatedItemIds) await notifier.cancel(itemId);

  const missing = wanted.filter(
    (entry) =>
      !known.has(keyOf(entry)) ||
      outdatedItemIds.has(entry.itemId) ||
      !held.some(({ itemId, status }) => itemId === entry.itemId && status === entry.status),
  );
  for (const { itemId, status, fireAt, title, body } of renewAll ? wanted : missing) {
    await notifier.schedule(itemId, status, new Date(fireAt), { title, body });
  }

  if (outdatedItemIds.size === 0 && missing.length === 0) return;
  await store.writeQuietly(async ({ db }) => {
    await db.delete(reminderLedger);
    if (nextLedger.length > 0) await db.insert(reminderLedger).values(nextLedger);
  });
}
