import type { MakerFacts } from "@ebike/core/battery/warranty";
import { usePreferences } from "@/context/preferences";
import { useStore } from "@/context/store";
import { addBike, editBike, type BikeDetails } from "@/storage/bikes";
import { deleteRecord, type RecordChanges } from "@/storage/records";

export interface BikeActions {
  add(details: BikeDetails, maker?: MakerFacts): Promise<void>;
  edit(id: string, changes: RecordChanges<"bikes">): Promise<void>;
  remove(id: string): Promise<void>;
  select(id: string): void;
}

export function useBikeActions(): BikeActions {
  const store = useStore();
  const [, changePreferences] = usePreferences();
  const select = (id: string): void => changePreferences({ selectedBikeId: id });
  return {
    add: (details, maker) => store.write((tx) => addBike(tx, details, maker)).then(select),
    edit: (id, changes) => store.write((tx) => editBike(tx, id, changes)),
    remove: (id) => store.write((tx) => deleteRecord(tx, "bikes", id)),
    select,
  };
}
