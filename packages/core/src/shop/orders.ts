/** Only "pending" ever changes. */
export const ORDER_STATES = ["pending", "paid", "failed", "cancelled"] as const;
export type OrderState = (typeof ORDER_STATES)[number];

/** A guest's proof of an order: the key of the attempt that placed it. */
export const ORDER_TOKEN_HEADER = "order-token";

/** Reaching this closes a phone's in-app browser. Its scheme is the app's own. */
export const APP_RETURN_LINK = "ebike-tracker://checkout";
