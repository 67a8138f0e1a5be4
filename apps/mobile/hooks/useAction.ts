import { t } from "i18next";
import { useRef, useState } from "react";
import { showFailure } from "@/utils/toast";

export interface Action {
  run: () => void;
  isRunning: boolean;
}

export function reportFailedSave(): void {
  showFailure(t("common.saveFailed"));
}

/** What a button does: it ignores a second tap while it runs, and a failure is shown. */
export function useAction(
  work: () => Promise<unknown>,
  onFailure: (error: unknown) => void = reportFailedSave,
): Action {
  const isBusy = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function mark(running: boolean): void {
    isBusy.current = running;
    setIsRunning(running);
  }

  function run(): void {
    if (isBusy.current) return;
    mark(true);
    void work()
      .catch(onFailure)
      .finally(() => mark(false));
  }

  return { run, isRunning };
}
