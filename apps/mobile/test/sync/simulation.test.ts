import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { OFFLINE, REPLY_LOST, SOUND, startSyncRig, syncAll, type Wire } from "../support/syncingPhone";
import { atHour, TODAY } from "../support/testPhone";
import { EDITS, keyOf, riderDiary } from "./simulatedRider";

const SEEDS = Number(process.env.SYNC_SEEDS ?? 12);
const STEPS = 90;
const DAY = 86_400_000;

const rig = await startSyncRig();
afterAll(rig.server.close);

function weighted<Name extends string>(weights: Record<Name, number>) {
  const choices = Object.entries<number>(weights);
  return fc.oneof(...choices.map(([name, weight]) => ({ weight, arbitrary: fc.constant(name as Name) })));
}

const anyStep = fc.record({
  device: fc.nat(2),
  wait: fc.constantFrom(0, 0, 0, 1, 1_000, 60_000, 3_600_000, DAY / 2),
  action: weighted({ edit: 56, sync: 34, toggleOffline: 3, restart: 2, toggleSignIn: 2, setClock: 3 }),
  edit: weighted<keyof typeof EDITS>({
    ...{ addBike: 2, logReading: 6, markDone: 4, changeSettings: 2, renameBike: 4, changeInterval: 3 },
    ...{ correctReading: 4, correctRecord: 3, deleteBike: 1, deleteReading: 2, deleteRecord: 1 },
  }),
  pick: fc.nat(5),
  /** What happens to each call of a sync, in turn. */
  faults: fc.array(weighted({ none: 14, dropped: 1, replyLost: 2, repeated: 3, editMeanwhile: 2 }), {
    minLength: 9,
    maxLength: 9,
  }),
});

test.each(Array.from({ length: SEEDS }, (_, index) => index + 1))(
  "three phones agree, seed %i",
  async (seed) => {
    rig.time.now = atHour(TODAY);
    const rider = await rig.addRider();
    const diary = riderDiary();
    const delivered: (() => Promise<unknown>)[] = [];
    const phones = [];
    for (const clockError of [0, DAY, -DAY]) {
      const state = {
        clockError,
        offlineUntil: 0,
        heldBikeIds: [] as string[],
        lostBikeIds: new Set<string>(),
      };
      phones.push(Object.assign(await rig.phoneOf(rider), state));
    }

    const steps = fc.sample(fc.noBias(anyStep), { seed, numRuns: STEPS });
    let edits = 0;
    for (const [index, { device, wait, action, edit, pick, faults }] of steps.entries()) {
      const phone = phones[device]!;
      rig.time.now += wait;
      phone.now = rig.time.now + phone.clockError;
      const makeEdit = () =>
        phone.store.write((tx) =>
          diary.note(tx, () => EDITS[edits === 0 ? "addBike" : edit](tx, ++edits, pick)),
        );

      const wires: Record<(typeof faults)[number], Wire> = {
        none: SOUND,
        dropped: OFFLINE,
        replyLost: REPLY_LOST,
        // Any phone's earlier batch turns up again.
        repeated: (send) =>
          send().finally(() =>
            delivered
              .at(-1 - pick * pick)?.()
              .catch(() => null),
          ),
        editMeanwhile: (send) => send().finally(makeEdit),
      };
      phone.wire = (send, call) => {
        const deliver = () => send().finally(() => call.method === "put" && delivered.push(send));
        return wires[index < phone.offlineUntil ? "dropped" : (faults.pop() ?? "none")](deliver, call);
      };

      if (action === "edit") await makeEdit();
      if (action === "sync") await phone.sync().catch((error) => expect(error.message).toBe("offline"));
      phone.wire = SOUND;
      if (action === "toggleOffline")
        phone.offlineUntil = index < phone.offlineUntil ? 0 : index + 8 * (pick + 1);
      if (action === "restart") await phone.restart();
      if (action === "setClock") phone.clockError = ((pick % 3) - 1) * DAY;
      if (action === "toggleSignIn") await (phone.keychain ? phone.session.signOut() : phone.signIn(rider));

      const held = phone.sqlite.prepare<[], string>("select id from bikes").pluck().all();
      expect(
        held.filter((id) => phone.lostBikeIds.has(id)),
        "deleted bikes that are back",
      ).toEqual([]);
      for (const id of phone.heldBikeIds) if (!held.includes(id)) phone.lostBikeIds.add(id);
      phone.heldBikeIds = held;
    }

    for (const phone of phones) if (!phone.keychain) await phone.signIn(rider);
    await syncAll(...phones);

    const cloud = await rig.cloudOf(rider);
    for (const phone of [...phones, await rig.phoneOf(rider)]) {
      expect(await phone.records()).toEqual(cloud);
      expect((await phone.progress()).waiting).toBe(0);
      expect(phone.sqlite.prepare("select * from parkedRecords").all()).toEqual([]);
    }
    const survivors = Object.values(await phones[0]!.records()).flat();
    expect(survivors.map(keyOf).sort()).toEqual(diary.survivingIds().sort());
    expect(survivors.filter(diary.wasOverwritten), "versions that beat their own later edit").toEqual([]);
  },
);
