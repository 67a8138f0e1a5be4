export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string;
  encoding: "utf8" | "base64";
}

export interface ShareSheetOptions {
  title: string;
  /** What an iPad's popover points at, in window coordinates. The foot of the screen unless given. */
  anchor?: { x: number; y: number };
}

/** A share sheet does not say whether anything was sent, so "offered" covers a cancel too. */
export type ShareOutcome = "offered" | "downloaded";

export interface Size {
  width: number;
  height: number;
}
