import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { combineTwins, findTwins } from "@/storage/account/twinBikes";
import { readGarage } from "@/storage/garage";
import { lookUpSerial } from "@/storage/makerCatalogue";
import { deleteRecord } from "@/storage/records";
import { postRequest, sendQueuedRequests } from "@/storage/requestQueue";
import { startSyncRig, syncAll } from "../support/syncingPhone";
import { addTestBike } from "../support/testRider";

const DAY = 86_400_000;
const rig = await startSyncRig();
afterAll(rig.server.close);

const twinsOn = async (phone) => findTwins((await phone.store.read(readGarage)).map(({ bike }) => bike));

async function combineOn(phone) {
  const { first, second } = await twinsOn(phone);
  await phone.store.write((tx) => combineTwins(tx, first.id, second.id));
}

describe("one serial registered on two phones", () => {
  let rider, one, other, facts, first, second;
  beforeEach(async () => {
    rider = await rig.addRider();
    [one, other] = [await rig.phoneOf(rider), await rig.phoneOf(rider)];
    facts = await lookUpSerial(one.http, "DEMO-0001");
    first = await addTestBike(one, { name: "First", startKm: 100 }, facts);
    await first.log(150);
    other.now += DAY;
    second = await addTestBike(other, { name: "Second", startKm: 200 }, facts);
    await second.log(260);
    await second.markDone("basic", 260);
    await syncAll(one, other);
  });

  const readingIdAt = async (km) =>
    (await one.records()).readings.find(({ readingKm }) => readingKm === km).id;

  /** What both phones and the server hold once they have synced. */
  async function agreedHistory() {
    await syncAll(one, other);
    const cloud = await rig.cloudOf(rider);
    expect([await one.records(), await other.records()]).toEqual([cloud, cloud]);
    return {
      bikes: cloud.bikes.map(({ name, startKm }) => `${name} from ${startKm}`),
      readings: cloud.readings.map(({ readingKm }) => readingKm).sort(),
      services: cloud.serviceRecords.map(({ doneKm }) => doneKm).sort(),
    };
  }

  test("keeps both histories, and both phones may combine them", async () => {
    for (const phone of [one, other]) await combineOn(phone);
    expect(await agreedHistory()).toEqual({
      bikes: ["First from 100"],
      readings: [150, 200, 260],
      services: [260],
    });
    expect(await first.read()).toMatchObject({
      riding: { latest: { km: 260 } },
      newestRecords: { basic: { km: 260 } },
    });
    expect(await twinsOn(other)).toBeUndefined();
  });

  test.each([true, false])(
    "keeps what the combining phone had not seen (already sent: %s)",
    async (isSent) => {
      await second.log(300);
      await second.markDone("tires", 300);
      await second.log(265, undefined, await readingIdAt(260));
      if (isSent) await other.sync();
      await combineOn(one);
      expect(await agreedHistory()).toMatchObject({ readings: [150, 200, 265, 300], services: [260, 300] });
    },
  );

  test("keeps it through two combinations in a row", async () => {
    one.now -= DAY;
    await combineOn(one);
    await addTestBike(one, { name: "Earliest", startKm: 100 }, facts);
    await combineOn(one);
    await second.log(300);
    expect(await agreedHistory()).toMatchObject({
      bikes: ["Earliest from 100"],
      readings: [150, 200, 260, 300],
    });
  });

  test.each(["before", "after"])("does not bring back a reading deleted %s combining", async (when) => {
    if (when === "after") await combineOn(one);
    const id = await readingIdAt(260);
    await one.store.write((tx) => deleteRecord(tx, "readings", id));
    if (when === "before") await combineOn(one);
    expect((await agreedHistory()).readings).toEqual([150, 200]);
  });

  test("moves nothing when one of the two is just deleted", async () => {
    await one.store.write((tx) => deleteRecord(tx, "bikes", second.id));
    expect(await agreedHistory()).toEqual({ bikes: ["First from 100"], readings: [150], services: [] });
  });

  test.each(["this", "another"])(
    "still sends a waiting request when %s phone combines them",
    async (which) => {
      await first.markDone("tires", 150);
      const id = await second.requestService("basic", "tires", "drivetrain");
      await second.markDone("drivetrain", 260);
      await syncAll(one, other);
      await combineOn(which === "this" ? other : one);
      await syncAll(one, other);

      await sendQueuedRequests(other.store, (request) => postRequest(other, request));
      expect((await rider.call("GET", "/export")).json().serviceRequests).toMatchObject([
        { id, bikeId: first.id, kind: "basic", extraKinds: ["tires"] },
      ]);
    },
  );
});
