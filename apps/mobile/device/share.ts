import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { OutgoingFile, ShareOutcome, ShareSheetOptions } from "@/types/sharing";

/** Opens the system's share sheet. The file stays in the cache, as the other app may read it later. */
export async function shareFile(
  { name, mimeType, content, encoding }: OutgoingFile,
  { title, anchor }: ShareSheetOptions,
): Promise<ShareOutcome> {
  const file = new File(Paths.cache, name);
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType, dialogTitle: title, anchor });
  return "offered";
}
