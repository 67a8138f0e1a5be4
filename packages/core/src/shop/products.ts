import type { Bounds } from "../limits";

export const CATEGORIES = ["bikes", "racks", "locks", "bags", "tools"] as const;
export type Category = (typeof CATEGORIES)[number];

/** The fullest cart at the highest price is still an exact number. */
export const PRICE_CENTS: Bounds = { min: 1, max: 1_000_000_000_000 };
export const MAX_IMAGES = 8;
