import { defaultImpactSettings } from "@ebike/core/impact/defaults";
import type { SyncedRecord } from "@ebike/core/schemas/sync";
import { bikeIdOf } from "@ebike/core/sync/recordSets";
import { RECORD_TYPES, type RecordType } from "@ebike/core/sync/recordTypes";
import { addBike } from "@/storage/bikes";
import { saveImpactSettings } from "@/storage/impactSettings";
import { neighboursOn, saveReading } from "@/storage/readings";
import { deleteRecord, updateRecord } from "@/storage/records";
import { addServiceRecord } from "@/storage/serviceRecords";
import type { Tx } from "@/storage/store";
import { selectRecords, selectRecordSet } from "@/storage/sync/bulk";
import { bikeDetails } from "../support/testPhone";

/** A change that no other step makes, so that each version can be told from the rest. */
const CHANGES = {
  bikes: (step: number) => ({ name: `Renamed in step ${step}` }),
  serviceItems: (step: number) => ({ intervalKm: 10_000 + step }),
  readings: (step: number) => ({ readingKm: step * 1.609344 + 0.001 }),
  serviceRecords: (step: number) => ({ notes: `Noted in step ${step}` }),
};

type Edit = (tx: Tx, step: number, pick: number) => Promise<unknown>;

function onOneOf<Type extends RecordType>(
  type: Type,
  edit: (tx: Tx, record: SyncedRecord<Type>, step: number) => Promise<unknown>,
): Edit {
  return async (tx, step, pick) => {
    const records = await selectRecords(tx.db, type);
    const record = records[pick % records.length];
    return record && edit(tx, record, step);
  };
}

const change = (type: keyof typeof CHANGES) =>
  onOneOf(type, (tx, { id }, step) => updateRecord(tx, type, id, CHANGES[type](step)));
const remove = (type: RecordType) => onOneOf(type, (tx, { id }) => deleteRecord(tx, type, id));

export const EDITS = {
  addBike: (tx, step) => addBike(tx, bikeDetails({ name: `Added in step ${step}` })),
  logReading: onOneOf("bikes", async (tx, { id }, step) => {
    const { before, after } = await neighboursOn(tx.db, id, tx.today);
    await saveReading(tx, id, { km: Math.min(before.km + step / 7, after?.km ?? Infinity), date: tx.today });
  }),
  markDone: onOneOf("serviceItems", (tx, { id, bikeId }) =>
    addServiceRecord(tx, { bikeId, serviceItemId: id, doneDate: tx.today, doneKm: 0, notes: "", cost: null }),
  ),
  changeSettings: (tx, step) => saveImpactSettings(tx, { ...defaultImpactSettings("EUR"), fuelPrice: step }),
  renameBike: change("bikes"),
  changeInterval: change("serviceItems"),
  correctReading: change("readings"),
  correctRecord: change("serviceRecords"),
  deleteBike: remove("bikes"),
  deleteReading: remove("readings"),
  deleteRecord: remove("serviceRecords"),
} satisfies Record<string, Edit>;

/** A guest's settings take the account's id when they are merged. */
export function keyOf(record: SyncedRecord): string {
  return "carShare" in record ? "settings" : record.id;
}

function contentOf(record: SyncedRecord): string {
  return JSON.stringify({ ...record, id: keyOf(record), updatedAt: null });
}

/** Notes what the rider did on any phone, knowing nothing of sync, to say what must be there in the end. */
export function riderDiary() {
  const made = new Map<string, string | null>();
  const deleted = new Set<string | null>();
  const overwritten = new Set<string>();

  async function allOf(tx: Tx) {
    const set = await selectRecordSet(tx.db);
    return new Map(
      RECORD_TYPES.flatMap<SyncedRecord>((type) => set[type]).map((record) => [keyOf(record), record]),
    );
  }

  return {
    async note(tx: Tx, edit: () => Promise<unknown>) {
      const before = await allOf(tx);
      await edit();
      const after = await allOf(tx);
      for (const [id, record] of after) if (!before.has(id)) made.set(id, bikeIdOf(record));
      for (const [id, was] of before) {
        const now = after.get(id);
        if (now === undefined) deleted.add(id);
        else if (contentOf(now) !== contentOf(was)) overwritten.add(contentOf(was));
      }
    },
    survivingIds: () => [...made].filter((ids) => !ids.some((id) => deleted.has(id))).map(([id]) => id),
    wasOverwritten: (record: SyncedRecord) => overwritten.has(contentOf(record)),
  };
}
