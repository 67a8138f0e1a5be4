import { makerFacts, type MakerFacts } from "@ebike/core/battery/warranty";
import { modelSchema, registrationSchema, type Model } from "@ebike/core/schemas/catalogue";
import { fullSchedule, isSameInterval } from "@ebike/core/service/schedule";
import type { AxiosInstance } from "axios";
import { refusalOf } from "@/utils/httpClient";
import { editBike, requireBike } from "./bikes";
import { readGarage, type GarageEntry } from "./garage";
import type { Store, Tx } from "./store";

export async function fetchModels(http: AxiosInstance): Promise<Model[]> {
  return modelSchema.array().parse((await http.get("/models")).data);
}

/** Null means that the server does not know the serial. Any other trouble rejects. */
export async function lookUpSerial(
  http: AxiosInstance,
  serial: string,
  models: Promise<Model[]> = fetchModels(http),
): Promise<MakerFacts | null> {
  const found = http.get(`/registrations/${encodeURIComponent(serial)}`).catch((error: unknown) => {
    if (refusalOf(error)?.status !== 404) throw error;
    return null;
  });
  const [reply, catalogue] = await Promise.all([found, models]);
  if (reply === null) return null;
  const registration = registrationSchema.parse(reply.data);
  const model = catalogue.find(({ id }) => id === registration.modelId);
  if (model === undefined) throw new Error("The catalogue lacks the registered model");
  return makerFacts(registration, model);
}

function isCurrent({ bike, histories }: GarageEntry, facts: MakerFacts): boolean {
  const schedule = fullSchedule(facts.makerModel?.schedule);
  return (
    bike.saleDate === facts.saleDate &&
    JSON.stringify(modelSchema.safeParse(bike.makerModel).data) === JSON.stringify(facts.makerModel) &&
    histories.every((item) =>
      schedule.some((entry) => entry.kind === item.kind && isSameInterval(entry, item)),
    )
  );
}

async function applyCorrection(tx: Tx, bikeId: string, facts: MakerFacts): Promise<void> {
  const bike = await requireBike(tx.db, bikeId);
  const [was, now] = [bike.makerModel, facts.makerModel];
  // What the rider left as the catalogue gave it follows the catalogue.
  const followed = now && {
    brand: bike.brand === was?.brand ? now.brand : bike.brand,
    model: bike.model === was?.name ? now.name : bike.model,
    batteryWh: bike.batteryWh === was?.batteryWh ? now.batteryWh : bike.batteryWh,
  };
  // Stamped just after the version that it changes, so it never beats an edit made on another phone.
  await editBike({ ...tx, now: 0 }, bikeId, { ...facts, ...followed });
}

/** Brings staff corrections of models and registrations to the bikes that cache them. */
export async function refreshMakerBikes(store: Store, http: AxiosInstance): Promise<void> {
  let models: Promise<Model[]> | undefined;
  for (const entry of await store.read(readGarage)) {
    if (entry.bike.serial === null) continue;
    const facts = await lookUpSerial(http, entry.bike.serial, (models ??= fetchModels(http)));
    if (facts && !isCurrent(entry, facts))
      await store.write((tx) => applyCorrection(tx, entry.bike.id, facts));
  }
}
