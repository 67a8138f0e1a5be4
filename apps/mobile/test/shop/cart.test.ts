import { MAX_CART_LINES } from "@ebike/core/shop/cart";
import { beforeEach, expect, it } from "vitest";
import { addToCart, readCartLines, removeFromCart, stepQuantity } from "@/storage/shop/cart";
import { openTestPhone, type TestPhone } from "../support/testPhone";

let phone: TestPhone;
beforeEach(async () => void (phone = await openTestPhone()));

const add = (id: string) => phone.store.write((tx) => addToCart(tx, { id, name: id }));
const times = (count: number, work: (turn: number) => Promise<void>) =>
  Promise.all(Array.from({ length: count }, (_, turn) => work(turn)));

async function cart() {
  return (await phone.store.read(readCartLines)).map(({ productId, qty }) => `${qty} ${productId}`);
}

it("counts every quick tap, between 1 and 10", async () => {
  await times(4, () => add("lock"));
  expect(await cart()).toEqual(["4 lock"]);
  await times(12, () => add("lock"));
  expect(await cart()).toEqual(["10 lock"]);
  await times(12, () => phone.store.write((tx) => stepQuantity(tx, "lock", -1)));
  expect(await cart()).toEqual(["1 lock"]);
});

it("keeps its lines in the order of adding, through a restart", async () => {
  for (const id of ["tool", "rack", "bag", "lock", "tool"]) await add(id);
  await phone.store.write((tx) => removeFromCart(tx, ["rack", "lock"]));
  await phone.relaunch();
  expect(await cart()).toEqual(["2 tool", "1 bag"]);
});

it("takes no more products than the server does, but more of those that it holds", async () => {
  await times(MAX_CART_LINES, (turn) => add(`part-${turn}`));
  await expect(add("lock")).rejects.toThrow("The cart is full");
  await add("part-0");
  expect(await cart()).toHaveLength(MAX_CART_LINES);
  expect(await cart()).toContain("2 part-0");
});
