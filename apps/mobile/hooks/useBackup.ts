import type { ExportProblem } from "@ebike/core/schemas/readExport";
import type { RecordSet } from "@ebike/core/schemas/sync";
import { useTranslation } from "react-i18next";
import { useStore } from "@/context/store";
import { useToday } from "@/context/today";
import { systemClock } from "@/device/clock";
import { readChosenFile } from "@/device/filePicker";
import { shareFile } from "@/device/share";
import { exportFromDevice, exportFromServer, openExportFile } from "@/storage/backup/exportFile";
import { restoreRecords, type RestoreReport } from "@/storage/backup/restore";
import { http } from "@/utils/httpClient";
import { showSuccess } from "@/utils/toast";

export interface Restored extends RestoreReport {
  /** Restores one of `deletedBikes` from the same file. */
  bringBack(bikeId: string): Promise<Restored>;
}

export interface Backup {
  exportDevice(): Promise<void>;
  exportAccount(): Promise<void>;
  /** Null if the rider chooses no file. */
  restore(): Promise<Restored | ExportProblem | null>;
}

export function useBackup(): Backup {
  const { t } = useTranslation();
  const store = useStore();
  const today = useToday();

  async function share(stem: string, content: string): Promise<void> {
    const name = `${stem}-${today}.json`;
    const file = { name, mimeType: "application/json", content, encoding: "utf8" } as const;
    const outcome = await shareFile(file, { title: t("account.data.export") });
    if (outcome === "downloaded") showSuccess(t("account.data.downloaded", { name }));
  }

  async function restoreSet(set: RecordSet, bringBack: string[]): Promise<Restored> {
    const report = await store.write((tx) => restoreRecords(tx, set, { bringBack }));
    return { ...report, bringBack: (bikeId) => restoreSet(set, [bikeId]) };
  }

  return {
    exportDevice: async () =>
      share("ebike-tracker", await store.read((db) => exportFromDevice(db, systemClock()))),
    exportAccount: async () => share("ebike-tracker-account", await exportFromServer(http)),
    async restore(): ReturnType<Backup["restore"]> {
      const opened = await readChosenFile(openExportFile);
      return opened === null || "problem" in opened ? opened : restoreSet(opened, []);
    },
  };
}
