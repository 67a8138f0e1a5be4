import { EXPORT_FORMAT, exportHeader } from "@ebike/core/schemas/exportFile";
import { readExport, type ExportProblem } from "@ebike/core/schemas/readExport";
import type { RecordSet } from "@ebike/core/schemas/sync";
import { EXPORT_FILE_BYTES } from "@ebike/core/sync/limits";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import type { AxiosInstance } from "axios";
import type { ChosenFile } from "@/types/chosenFile";
import type { Db } from "../store";
import { selectRecordSet } from "../sync/bulk";

export async function exportFromDevice(db: Db, now: number): Promise<string> {
  return JSON.stringify({ ...exportHeader(now), ...(await selectRecordSet(db)) });
}

export async function exportFromServer(http: AxiosInstance): Promise<string> {
  const { data } = await http.get<string>("/export", { responseType: "text" });
  if (!data.includes(EXPORT_FORMAT)) throw new Error("The reply did not come from the server");
  return data;
}

export async function openExportFile(file: ChosenFile): Promise<RecordSet | ExportProblem> {
  if (file.size > EXPORT_FILE_BYTES) return { problem: "tooLarge" };
  return readExport(legacyHookDecode(await file.arrayBuffer(), "utf-8"));
}
