import type { OutgoingFile, ShareOutcome } from "@/types/sharing";

// Safari reads the address some time after the click.
const DOWNLOAD_LIFETIME_MS = 60_000;

function toFile({ name, mimeType, content, encoding }: OutgoingFile): File {
  const body = encoding === "utf8" ? content : Uint8Array.from(atob(content), (byte) => byte.charCodeAt(0));
  return new File([body], name, { type: mimeType });
}

function download(file: File): ShareOutcome {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFETIME_MS);
  return "downloaded";
}

/** Uses Web Share where it takes the file, and otherwise downloads it. */
export async function shareFile(outgoing: OutgoingFile): Promise<ShareOutcome> {
  const file = toFile(outgoing);
  // With a title too, some apps take the words and drop the file.
  const data = { files: [file] };
  if (!navigator.canShare?.(data)) return download(file);
  try {
    await navigator.share(data);
  } catch (error) {
    // Chromium refuses some types only now, and Safari refuses when the tap was too long ago.
    const wasCancelled = error instanceof DOMException && error.name === "AbortError";
    if (!wasCancelled) return download(file);
  }
  return "offered";
}
