import type { ImpactSettings } from "@ebike/core/schemas/impactSettings";
import { desc, sql } from "drizzle-orm";
import { currentOwnerId, insertRecord, updateRecord } from "./records";
import type { Db, Tx } from "./store";
import { impactSettings } from "./tables/records";

const GUEST_SETTINGS_ID = "00000000-0000-4000-8000-000000000001";

type SettingsRow = typeof impactSettings.$inferSelect;
type SettingsKey = Pick<SettingsRow, "id" | "ownerId">;

/** An account has one set of settings, so it takes the account's id on every device. */
export function settingsKeyOf(ownerId: string | null): SettingsKey {
  return { id: ownerId ?? GUEST_SETTINGS_ID, ownerId };
}

/** The current owner's own or, while they have none, the latest that anyone left on this device. */
export async function settingsInUse(db: Db): Promise<SettingsRow | undefined> {
  const isOwn = sql`${impactSettings.ownerId} is (select userId from activeAccount)`;
  const [row] = await db.select().from(impactSettings).orderBy(desc(isOwn), desc(impactSettings.updatedAt));
  return row;
}

/** Where a change goes. Settings kept after sign-out stay their account's, as its bikes do. */
export async function settingsKeyToWrite(db: Db): Promise<SettingsKey> {
  const [inUse, ownerId] = [await settingsInUse(db), await currentOwnerId(db)];
  const mayChange = inUse !== undefined && (ownerId === null || inUse.ownerId === ownerId);
  return mayChange ? { id: inUse.id, ownerId: inUse.ownerId } : settingsKeyOf(ownerId);
}

/** Null until the rider changes the defaults. */
export async function readImpactSettings(db: Db): Promise<ImpactSettings | null> {
  const row = await settingsInUse(db);
  if (row === undefined) return null;
  const { carShare, fuelLPer100, fuelPrice, currency, carCo2KgPerL } = row;
  return { carShare, fuelLPer100, fuelPrice, currency, carCo2KgPerL };
}

export async function saveImpactSettings(tx: Tx, settings: ImpactSettings): Promise<void> {
  const key = await settingsKeyToWrite(tx.db);
  if ((await settingsInUse(tx.db))?.id === key.id) await updateRecord(tx, "impactSettings", key.id, settings);
  else await insertRecord(tx, "impactSettings", { ...settings, ...key });
}
