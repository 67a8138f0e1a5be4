import type { ImpactSettings } from "@ebike/core/schemas/impactSettings";
import { currentOwnerId, insertRecord, updateRecord } from "./records";
import type { Db, Tx } from "./store";
import { impactSettings } from "./tables/records";

/** A rider has one set of settings, so it has the same id on every device. */
export const IMPACT_SETTINGS_ID = "00000000-0000-4000-8000-000000000001";

/** Null until the rider changes the defaults. */
export async function readImpactSettings(db: Db): Promise<ImpactSettings | null> {
  const { carShare, fuelLPer100, fuelPrice, currency, carCo2KgPerL } = impactSettings;
  const [row] = await db
    .select({ carShare, fuelLPer100, fuelPrice, currency, carCo2KgPerL })
    .from(impactSettings);
  return row ?? null;
}

export async function saveImpactSettings(tx: Tx, settings: ImpactSettings): Promise<void> {
  if (await readImpactSettings(tx.db))
    return updateRecord(tx, "impactSettings", IMPACT_SETTINGS_ID, settings);
  const ownerId = await currentOwnerId(tx.db);
  await insertRecord(tx, "impactSettings", { ...settings, id: IMPACT_SETTINGS_ID, ownerId });
}
