import { bookingTarget } from "@ebike/core/booking";
import { modelSchema } from "@ebike/core/schemas/catalogue";
import { z } from "zod";
import { saveModel } from "../modelStore";
import { readJsonList } from "./jsonList";
import type { CatalogueSection } from "./section";

const { brand, schedule, bookingUrl, compatibleProductIds } = modelSchema.shape;

function withBothIntervals(entries: unknown): unknown {
  if (!Array.isArray(entries)) return entries;
  return entries.map((entry: object) => ({ intervalKm: null, intervalDays: null, ...entry }));
}

/** A file may leave out what is empty. An unknown key is refused, since it is usually a misspelt one. */
const modelEntrySchema = z.strictObject({
  ...modelSchema.shape,
  brand: brand.default(""),
  schedule: z.preprocess(withBothIntervals, z.array(z.strictObject(schedule.element.shape)).pipe(schedule)),
  bookingUrl: bookingUrl
    .refine(
      (url) => !url || bookingTarget(url).route !== "form",
      "Expected an http, https or tel link, or null",
    )
    .default(null),
  compatibleProductIds: compatibleProductIds.default([]),
  retired: z.boolean().default(false),
});

export const modelsSection: CatalogueSection = {
  name: "models",
  description: "a JSON list of models",
  check: (text, { modelIds }) => {
    const { rows, ids, problems } = readJsonList(text, modelEntrySchema);
    for (const id of ids) modelIds.add(id);
    return {
      problems,
      count: rows.length,
      save: async (tx) => {
        for (const model of rows) await saveModel(tx, model);
      },
    };
  },
};
