import { orderSchema, type Order } from "@ebike/core/schemas/order";
import { ORDER_TOKEN_HEADER } from "@ebike/core/shop/orders";
import type { AxiosInstance } from "axios";
import type { Store } from "../store";
import { holdOrder, readHeldOrder } from "./heldOrders";

const CALLS = { read: { method: "GET", path: "" }, cancel: { method: "POST", path: "/cancel" } } as const;

export async function fetchAccountOrders(http: AxiosInstance): Promise<Order[]> {
  return orderSchema.array().parse((await http.get("/orders")).data);
}

/** With the token if this device placed the order, and otherwise as the account. */
export async function callOrder(
  store: Store,
  http: AxiosInstance,
  id: string,
  call: keyof typeof CALLS,
): Promise<Order> {
  const held = await store.read((db) => readHeldOrder(db, id));
  const { data } = await http.request<unknown>({
    method: CALLS[call].method,
    url: `/orders/${encodeURIComponent(id)}${CALLS[call].path}`,
    // Left to itself, axios names a form as the type of an empty body.
    headers: { "Content-Type": "application/json", [ORDER_TOKEN_HEADER]: held?.token },
  });
  const order = orderSchema.parse(data);
  const hasChanged = order.state !== held?.body.state || order.paymentPageUrl !== held.body.paymentPageUrl;
  if (held !== null && hasChanged) await store.write((tx) => holdOrder(tx, held.token, order));
  return order;
}
