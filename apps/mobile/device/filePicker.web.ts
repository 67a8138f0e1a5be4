import { getDocumentAsync } from "expo-document-picker";
import type { ChosenFile } from "@/types/chosenFile";

export async function readChosenFile<T>(read: (file: ChosenFile) => Promise<T>): Promise<T | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.[0]?.file) return null;
  URL.revokeObjectURL(assets[0].uri);
  return read(assets[0].file);
}
