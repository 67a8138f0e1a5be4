import type { MakerFacts } from "@ebike/core/battery/warranty";
import { toDay } from "@ebike/core/day";
import { serviceItemId } from "@ebike/core/service/itemId";
import { serviceOutlook } from "@ebike/core/service/outlook";
import type { ServiceKind } from "@ebike/core/service/schedule";
import { sampleRequest } from "@ebike/server/test/support/sampleRequest";
import { addBike, type BikeDetails } from "../../storage/bikes";
import { readGarage } from "../../storage/garage";
import { saveReading } from "../../storage/readings";
import { queueRequest } from "../../storage/requests";
import { addServiceRecord } from "../../storage/serviceRecords";
import { bikeDetails, type TestPhone } from "./testPhone";

/** Adds a bike, and gives the things that a rider does with it. */
export async function addTestBike(phone: TestPhone, details: Partial<BikeDetails> = {}, maker?: MakerFacts) {
  const id = await phone.store.write((tx) => addBike(tx, bikeDetails(details), maker));
  async function read() {
    const entry = (await phone.store.read(readGarage)).find(({ bike }) => bike.id === id)!;
    return { ...entry, ...serviceOutlook(entry.bike, entry.histories, entry.riding, toDay(phone.now)) };
  }
  return {
    id,
    read,
    item: async (kind: ServiceKind) => (await read()).items.find((item) => item.kind === kind)!,
    log: (km: number, date = toDay(phone.now), correctingId?: string) =>
      phone.store.write((tx) => saveReading(tx, id, { km, date }, correctingId)),
    async requestService(kind: ServiceKind, ...extraKinds: ServiceKind[]) {
      const { newestRecords } = await read();
      const request = sampleRequest({ bikeId: id, kind, extraKinds });
      await phone.store.write((tx) => queueRequest(tx, request, newestRecords));
      return request.id;
    },
    markDone: (kind: ServiceKind, doneKm: number, doneDate = toDay(phone.now)) =>
      phone.store.write((tx) =>
        addServiceRecord(tx, {
          bikeId: id,
          serviceItemId: serviceItemId(id, kind),
          doneDate,
          doneKm,
          notes: "",
          cost: null,
        }),
      ),
  };
}
