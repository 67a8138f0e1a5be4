import { defaultImpactSettings } from "@ebike/core/impact/defaults";
import { emptyRecordSet } from "@ebike/core/sync/recordSets";
import { revokeToken } from "@ebike/server/accounts/tokens";
import { afterAll, beforeEach, describe, expect, test, vi } from "vitest";
import { hasGuestData, mergeGuestData } from "@/storage/account/ownership";
import { readSignedInUser } from "@/storage/account/signedInUser";
import { restoreRecords } from "@/storage/backup/restore";
import { readImpactSettings, saveImpactSettings } from "@/storage/impactSettings";
import { saveReading } from "@/storage/readings";
import { deleteRecord } from "@/storage/records";
import { OFFLINE, REPLY_LOST, SOUND, startSyncRig, syncAll } from "../support/syncingPhone";
import { addTestBike } from "../support/testRider";

const rig = await startSyncRig();
afterAll(rig.server.close);

let rider, phone;
beforeEach(async () => {
  [rider, phone] = [await rig.addRider(), await rig.openPhone()];
});

const namesIn = ({ bikes }) => bikes.map(({ name }) => name).sort();
const kmsIn = ({ readings }) => readings.map(({ readingKm }) => readingKm).sort();
const userOn = (device) => device.store.read(readSignedInUser);
const priceOn = async (device) => (await device.store.read(readImpactSettings))?.fuelPrice;
const cloudPrices = async (owner) =>
  (await rig.cloudOf(owner)).impactSettings.map(({ fuelPrice }) => fuelPrice);

function setPrice(device, fuelPrice) {
  device.now = ++rig.time.now;
  return device.store.write((tx) => saveImpactSettings(tx, { ...defaultImpactSettings("EUR"), fuelPrice }));
}

async function withCloudBike() {
  const elsewhere = await rig.phoneOf(rider);
  const bike = await addTestBike(elsewhere, { name: "Cloud" });
  await bike.log(10);
  await elsewhere.sync();
  return { elsewhere, bike };
}

describe("the merge choice", () => {
  test("a guest sends nothing, and no token", async () => {
    await addTestBike(phone);
    const headers = [];
    phone.wire = (send, call) => send().finally(() => headers.push(call.headers.Authorization));
    expect(await phone.sync()).toBe("guest");
    await phone.http.get("/models");
    await phone.signIn(rider);
    await phone.http.get("/models");
    expect(headers).toEqual([undefined, `Bearer ${phone.keychain}`]);
  });

  test("merging joins both sides", async () => {
    await withCloudBike();
    await (await addTestBike(phone, { name: "Guest" })).log(20);
    await phone.signIn(rider);
    await phone.sync();
    expect([namesIn(await phone.records()), kmsIn(await phone.records())]).toEqual([
      ["Cloud", "Guest"],
      [10, 20],
    ]);
    expect(await rig.cloudOf(rider)).toEqual(await phone.records());
  });

  test("declining keeps guest bikes and their later records on the device, until the rider merges", async () => {
    await withCloudBike();
    const guest = await addTestBike(phone, { name: "Guest" });
    await phone.signIn(rider, { merge: false });
    await guest.log(20);
    await guest.markDone("basic", 20);
    await addTestBike(phone, { name: "New" });
    await phone.sync();
    expect(namesIn(await phone.records())).toEqual(["Cloud", "Guest", "New"]);
    expect(namesIn(await rig.cloudOf(rider))).toEqual(["Cloud", "New"]);
    expect(JSON.stringify(await rider.pull())).not.toContain(guest.id);

    await phone.store.write(mergeGuestData);
    await phone.sync();
    expect(await rig.cloudOf(rider)).toEqual(await phone.records());
    expect(await phone.store.read(hasGuestData)).toBe(false);
  });

  test("a guest's restored copy of a cloud bike stays apart when declined, and joins it when merged", async () => {
    const { elsewhere, bike } = await withCloudBike();
    const file = await elsewhere.records();
    await phone.store.write((tx) => restoreRecords(tx, file));
    await phone.store.write((tx) => saveReading(tx, bike.id, { km: 20, date: tx.today }));
    await bike.log(30);
    await phone.signIn(rider, { merge: false });
    await syncAll(elsewhere, phone);
    expect([kmsIn(await phone.records()), kmsIn(await elsewhere.records())]).toEqual([
      [10, 20],
      [10, 30],
    ]);

    await phone.store.write(mergeGuestData);
    await syncAll(phone, elsewhere);
    expect(kmsIn(await phone.records())).toEqual([10, 20, 30]);
    expect(await elsewhere.records()).toEqual(await phone.records());
  });

  test("what a guest deleted is not deleted from the account", async () => {
    const { elsewhere, bike } = await withCloudBike();
    const file = await elsewhere.records();
    await phone.store.write((tx) => restoreRecords(tx, file));
    await phone.store.write((tx) => deleteRecord(tx, "bikes", bike.id));
    await phone.signIn(rider);
    await phone.sync();
    expect(await phone.records()).toEqual(file);

    await phone.store.write((tx) => deleteRecord(tx, "bikes", bike.id));
    await phone.sync();
    expect(await rig.cloudOf(rider)).toEqual(emptyRecordSet());
  });

  test.each([true, false])(
    "what the account deleted is not deleted from a guest (merge at once: %s)",
    async (merge) => {
      const { elsewhere, bike } = await withCloudBike();
      const file = await elsewhere.records();
      await elsewhere.store.write((tx) => deleteRecord(tx, "bikes", bike.id));
      await elsewhere.sync();
      await phone.store.write((tx) => restoreRecords(tx, file));
      await phone.store.write((tx) => saveReading(tx, bike.id, { km: 20, date: tx.today }));

      await phone.signIn(rider, { merge });
      await phone.sync();
      await phone.store.write(mergeGuestData);
      await syncAll(phone, elsewhere);
      expect([namesIn(await phone.records()), kmsIn(await phone.records())]).toEqual([["Cloud"], [10, 20]]);
      expect(await elsewhere.records()).toEqual(await phone.records());
    },
  );
});

describe("impact settings", () => {
  test("on a merge the newer ones win, from either side", async () => {
    const [older, elsewhere] = [await rig.openPhone(), await rig.phoneOf(rider)];
    await setPrice(older, 1);
    await setPrice(elsewhere, 2);
    await setPrice(phone, 3);
    await older.signIn(rider);
    await syncAll(elsewhere, older);
    expect([await priceOn(older), await cloudPrices(rider)]).toEqual([2, [2]]);
    await phone.signIn(rider);
    await syncAll(phone, older);
    expect([await priceOn(older), await cloudPrices(rider)]).toEqual([3, [3]]);
  });

  test("declined, they are not sent, give way to the account's, and return at sign-out", async () => {
    await setPrice(phone, 1);
    await phone.signIn(rider, { merge: false });
    await phone.sync();
    expect([await priceOn(phone), await cloudPrices(rider)]).toEqual([1, []]);
    await setPrice(phone, 2);
    await phone.sync();
    expect([await priceOn(phone), await cloudPrices(rider)]).toEqual([2, [2]]);
    await phone.session.signOut();
    expect(await priceOn(phone)).toBe(1);
  });

  test("kept after sign-out, they go back to their own account only", async () => {
    const stranger = await rig.addRider();
    await phone.signIn(rider);
    await setPrice(phone, 1);
    await phone.session.signOut();
    expect(await priceOn(phone)).toBe(1);
    await setPrice(phone, 2);
    for (const owner of [stranger, rider]) {
      await phone.signIn(owner);
      await phone.sync();
      await phone.session.signOut();
    }
    expect([await cloudPrices(stranger), await cloudPrices(rider)]).toEqual([[], [2]]);
  });
});

describe("signing out", () => {
  test("ends the token on the server", async () => {
    await phone.signIn(rider);
    const headers = { authorization: `Bearer ${phone.keychain}` };
    await phone.session.signOut();
    await expect
      .poll(async () => (await rig.server.app.inject({ url: "/sync", headers })).statusCode)
      .toBe(401);
  });

  test("works offline, and its bikes stay usable but never reach another account", async () => {
    const stranger = await rig.addRider();
    await phone.signIn(rider);
    const kept = await addTestBike(phone, { name: "Kept" });
    phone.wire = OFFLINE;
    await phone.session.signOut();
    expect([await userOn(phone), phone.keychain]).toEqual([null, null]);
    phone.wire = SOUND;

    await kept.log(10);
    await addTestBike(phone, { name: "Guest" });
    await phone.signIn(stranger);
    await kept.log(20);
    await phone.sync();
    expect(namesIn(await rig.cloudOf(stranger))).toEqual(["Guest"]);
    expect(JSON.stringify(await stranger.pull())).not.toContain(kept.id);

    await phone.session.signOut();
    await phone.signIn(rider);
    await phone.sync();
    const cloud = await rig.cloudOf(rider);
    expect([namesIn(cloud), kmsIn(cloud)]).toEqual([["Kept"], [10, 20]]);
  });

  test.each(["/sync", "/sync/bikes"])(
    "a change of account during a call to %s mixes nothing up",
    async (url) => {
      const stranger = await rig.addRider();
      await withCloudBike();
      await phone.signIn(rider);
      await addTestBike(phone);
      phone.wire = async (send, call) => {
        const reply = await send();
        if (call.url !== url) return reply;
        phone.wire = SOUND;
        await phone.session.signOut();
        await phone.signIn(stranger);
        return reply;
      };
      await expect(phone.sync()).rejects.toThrow("signed out");
      expect(await phone.sync()).toBe("synced");
      expect((await stranger.pull()).cursor).toBe(0);
    },
  );
});

describe("a 401", () => {
  test("signs out, and keeps the bikes and the unsent changes", async () => {
    await phone.signIn(rider);
    const bike = await addTestBike(phone);
    await phone.sync();
    await bike.log(10);
    await revokeToken(rig.server.db, phone.keychain);
    await Promise.allSettled([phone.sync(), phone.http.get("/export")]);
    expect([await userOn(phone), phone.keychain, phone.endings]).toEqual([null, null, ["signedOut"]]);
    expect((await bike.read()).riding.latest.km).toBe(10);

    await phone.signIn(rider, { merge: false });
    await phone.sync();
    expect(kmsIn(await rig.cloudOf(rider))).toEqual([10]);
  });

  test("for an earlier token leaves the present one signed in", async () => {
    await phone.signIn(rider);
    await revokeToken(rig.server.db, phone.keychain);
    phone.wire = (send) => send().finally(() => phone.signIn(rider));
    await expect(phone.sync()).rejects.toMatchObject({ status: 401 });
    phone.wire = SOUND;
    expect([await phone.sync(), phone.endings]).toEqual(["synced", []]);
  });
});

describe("the keychain", () => {
  test("without the token, as on a phone set up from a backup, the rider is signed out", async () => {
    await phone.signIn(rider);
    await addTestBike(phone);
    phone.keychain = null;
    await phone.restart();
    expect([await phone.sync(), await userOn(phone)]).toEqual(["guest", null]);
    expect(namesIn(await phone.records())).toEqual(["Commuter"]);
  });

  test("a failed read signs nobody out, and does not stop the rider from doing so", async () => {
    await phone.signIn(rider);
    const read = vi.spyOn(phone.vault, "read").mockRejectedValueOnce(new Error("locked"));
    await phone.restart();
    await expect(phone.sync()).rejects.toThrow("locked");
    expect(await phone.sync()).toBe("synced");

    read.mockRejectedValue(new Error("locked"));
    await phone.restart();
    await phone.session.signOut();
    expect(await phone.sync()).toBe("guest");
  });
});

describe("deleting the account", () => {
  test("makes its bikes a guest's on every phone, ready for a new account", async () => {
    const { elsewhere } = await withCloudBike();
    await setPrice(phone, 2);
    await phone.signIn(rider);
    await syncAll(phone, elsewhere);
    await phone.session.deleteAccount();
    await expect(elsewhere.sync()).rejects.toMatchObject({ status: 401 });
    expect([phone.endings, elsewhere.endings]).toEqual([[], ["accountGone"]]);

    for (const device of [phone, elsewhere]) {
      expect([await userOn(device), device.keychain]).toEqual([null, null]);
      const next = await rig.addRider();
      await device.signIn(next);
      await device.sync();
      expect([kmsIn(await rig.cloudOf(next)), await cloudPrices(next)]).toEqual([[10], [2]]);
    }
  });

  test.each([OFFLINE, REPLY_LOST])(
    "changes nothing here without a reply, and can be tried again",
    async (wire) => {
      await phone.signIn(rider);
      await addTestBike(phone);
      phone.wire = wire;
      await expect(phone.session.deleteAccount()).rejects.toThrow("offline");
      expect(await userOn(phone)).toMatchObject({ userId: rider.userId });
      phone.wire = SOUND;
      await phone.session.deleteAccount();
      expect([await userOn(phone), await phone.store.read(hasGuestData)]).toEqual([null, true]);
    },
  );
});
