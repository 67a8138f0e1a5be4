import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { ChosenFile } from "@/types/chosenFile";

/** Lets the rider choose a file, and gives what `read` makes of it. Null if they cancel. */
export async function readChosenFile<T>(read: (file: ChosenFile) => Promise<T>): Promise<T | null> {
  // Any type: mail and chat apps relabel JSON, and Android would then grey the file out.
  const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
  if (!assets?.[0]) return null;
  const copy = new File(assets[0].uri);
  try {
    return await read(copy);
  } finally {
    copy.delete();
  }
}
