import { answer } from "../support/account";
import { choose, fill, openTab, registerBike, shown, skipOnboarding, tap } from "../support/rider";
import {
  buy,
  CARDS,
  expectConfirmation,
  fillCart,
  fillCheckout,
  loseCheckoutReply,
  openPaymentPage,
  payButton,
} from "../support/shop";
import { test } from "../support/shopTest";

const LONGEST_NAME = "Larkwheel Cargo 900 Family Edition with two child seats, rain tent and side bags";

test.beforeEach(({ page }) => skipOnboarding(page));

test("browsing", async ({ page, shot }) => {
  await registerBike(page, "DEMO-0002");
  await openTab(page, "Shop");
  await page.getByTestId("product-city-500").waitFor();
  await shot("shop-list");
  await choose(page, "Racks");
  await page.getByRole("checkbox", { name: "Fits my bike" }).click();
  await shot("shop-no-match");
  await tap(page, "Show everything");
  for (const [id, name] of [
    ["city-500", "bike"],
    ["rear-rack", "not-fitting"],
    ["folding-lock", "out-of-stock"],
  ]) {
    await page.getByTestId(`product-${id}`).click();
    if (id === "rear-rack") await tap(page, "Add to cart");
    await shot(`shop-product-${name}`);
    await tap(page, "Back");
  }
});

test("with nothing to show", async ({ page, shot, setSwitches, changeProducts }) => {
  await page.route("**/products", () => undefined);
  await openTab(page, "Shop");
  await shot("shop-loading");
  await setSwitches({ offline: true });
  await page.unrouteAll();
  await shown(page, "Shop unavailable offline").waitFor();
  await shot("shop-unavailable");
  await changeProducts({ "*": { retired: true } });
  await setSwitches({ offline: false });
  await tap(page, "Try again");
  await shown(page, "Nothing is on sale yet").waitFor();
  await shot("shop-empty");
  await tap(page, "Cart");
  await shot("shop-cart-empty");
});

test("the cart", async ({ page, shot, changeProducts }) => {
  await fillCart(page, "cargo-900", "u-lock", "u-lock", "pannier");
  await shot("shop-cart");
  await changeProducts({
    "cargo-900": { name: LONGEST_NAME, priceCents: 1_249_900 },
    pannier: { retired: true },
  });
  await fillCheckout(page, CARDS.pays);
  await payButton(page).click();
  await shown(page, "An item is out of stock").waitFor();
  await shot("shop-checkout-out-of-stock");
  await tap(page, "Back");
  await answer(page, "Discard");
  await shot("shop-cart-out-of-stock");
});

test("a payment that does not go through", async ({ page, shot, changeProducts }) => {
  await fillCart(page, "u-lock");
  await tap(page, "Checkout");
  await payButton(page).click();
  await shot("shop-checkout-errors");
  await tap(page, "Back");
  await fillCheckout(page, CARDS.declined);
  await payButton(page).click();
  await shown(page, "Payment declined").waitFor();
  await shot("shop-checkout-declined");
  await changeProducts({ "u-lock": { priceCents: 5_490 } });
  await payButton(page).click();
  await shown(page, "The price has changed").waitFor();
  await shot("shop-checkout-price-changed");
  await loseCheckoutReply(page);
  await fill(page, { "Card number": CARDS.pays });
  await payButton(page).click();
  await page.getByRole("dialog").waitFor();
  await shot("shop-checkout-new-total");
  await answer(page, "Pay €54.90");
  await shown(page, /don't know yet/).waitFor();
  await shot("shop-checkout-unanswered");
});

test("with no processor", async ({ liveShop, shot }) => {
  await fillCart(liveShop, "u-lock");
  await shown(liveShop, "Payment is unavailable").waitFor();
  await shot("shop-cart-payment-unavailable", liveShop);
});

test("confirming on a page", async ({ page, shot }) => {
  await fillCart(page, "u-lock", "u-lock", "pannier");
  await fillCheckout(page, CARDS.confirm);
  await shot("shop-checkout");
  const bank = await openPaymentPage(payButton(page));
  await shot("shop-payment-page", bank);
  await shot("shop-checkout-pending");
  await tap(bank, "Approve payment");
  await expectConfirmation(page);
  await shot("shop-payment-return", bank);
  await shot("shop-confirmation");
});

test("orders", async ({ page, shot }) => {
  await buy(page, "city-500", "pannier");
  await fillCart(page, "u-lock");
  await fillCheckout(page, CARDS.declined);
  await payButton(page).click();
  await shown(page, "Payment declined").waitFor();
  await fill(page, { "Card number": CARDS.confirm });
  await (await openPaymentPage(payButton(page))).close();
  await tap(page, "Cancel payment");
  await (await openPaymentPage(payButton(page))).close();

  await page.reload();
  await openTab(page, "Account");
  await shown(page, "All orders (4)").waitFor();
  await shot("shop-recent-orders");
  await tap(page, "All orders (4)");
  await shot("shop-orders");
  await tap(page, /Pending/);
  await shot("shop-order-pending");
  await tap(page, "Back");
  await tap(page, /Failed/);
  await shot("shop-order-failed");
});
