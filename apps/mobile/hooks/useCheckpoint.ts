import { useStore } from "@/context/store";
import { emptyWriteAheadLog } from "@/storage/checkpoint";
import { useBackgroundTask } from "./useBackgroundTask";

export function useCheckpoint(): void {
  const store = useStore();
  useBackgroundTask(() => emptyWriteAheadLog(store));
}
