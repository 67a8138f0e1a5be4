/** What a browser's file and a phone's have in common. */
export type ChosenFile = Pick<Blob, "size" | "arrayBuffer">;
