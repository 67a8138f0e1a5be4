import type { Model } from "@ebike/core/schemas/catalogue";
import { SERVICE_KINDS, type ScheduleEntry } from "@ebike/core/service/schedule";
import { eq, getTableColumns, sql } from "drizzle-orm";
import type { Database } from "../database/database";
import { modelIntervals, modelProducts, models } from "./tables";

export type StoredModel = Model & { retired?: boolean };

const schedule = sql<ScheduleEntry[]>`to_json(array(
  select json_build_object('kind', kind, 'intervalKm', interval_km, 'intervalDays', interval_days)
  from ${modelIntervals} where model_id = models.id
  order by array_position(${sql.param(SERVICE_KINDS)}::text[], kind)))`;

// No constraint can count rows, so the schema's limit is applied here.
const compatibleProductIds = sql<string[]>`to_json(array(
  select product_id from ${modelProducts} where model_id = models.id order by product_id limit 1000))`;

/** One statement, so that it never sees half of an import. */
export function listModels(db: Database): Promise<StoredModel[]> {
  return db
    .select({ ...getTableColumns(models), schedule, compatibleProductIds })
    .from(models)
    .orderBy(models.id);
}

/** Adds the model or replaces it whole. Call it in a transaction. */
export async function saveModel(tx: Database, model: StoredModel): Promise<void> {
  const { schedule: entries, compatibleProductIds: productIds, retired = false, ...fields } = model;
  const row = { ...fields, retired };
  const modelId = model.id;
  await tx.insert(models).values(row).onConflictDoUpdate({ target: models.id, set: row });
  await tx.delete(modelIntervals).where(eq(modelIntervals.modelId, modelId));
  await tx.delete(modelProducts).where(eq(modelProducts.modelId, modelId));
  if (entries.length > 0)
    await tx.insert(modelIntervals).values(entries.map((entry) => ({ modelId, ...entry })));
  if (productIds.length > 0) {
    await tx
      .insert(modelProducts)
      .values([...new Set(productIds)].map((productId) => ({ modelId, productId })));
  }
}
