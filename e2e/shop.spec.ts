import type { Page } from "@playwright/test";
import { answer, newLogin, returnToApp, saveRecoveryCode, submitLogin } from "./support/account";
import {
  addBike,
  button,
  choose,
  field,
  fill,
  openTab,
  registerBike,
  shown,
  skipOnboarding,
  tap,
} from "./support/rider";
import {
  ADDRESS,
  buy,
  CARDS,
  expectConfirmation,
  fillCart,
  fillCheckout,
  loseCheckoutReply,
  openPaymentPage,
  payButton,
  shownPart,
} from "./support/shop";
import { expect, test } from "./support/shopTest";

const UNAVAILABLE = "Shop unavailable offline";
const UNANSWERED = /We don't know yet whether your payment went through/;

/** Leaves a lock ready to be paid for, and gives the email by which its orders can be told from others. */
async function readyToPay(page: Page, card: string) {
  const { Email } = newLogin();
  await fillCart(page, "u-lock");
  await fillCheckout(page, card, { Email });
  return Email;
}

async function restartInCart(page: Page) {
  await page.reload();
  await openTab(page, "Shop");
  await tap(page, /^Cart/);
}

/** Playwright's clock does not reach a request's timeout, which the browser keeps itself. */
async function virtualClock(page: Page) {
  const session = await page.context().newCDPSession(page);
  return (budget: number) =>
    Promise.all([
      new Promise((resolve) => session.once("Emulation.virtualTimeBudgetExpired", resolve)),
      session.send("Emulation.setVirtualTimePolicy", { policy: "advance", budget }),
    ]);
}

test.beforeEach(({ page }) => skipOnboarding(page));

test.describe("browsing", () => {
  test("each category shows its own products", async ({ page }) => {
    await openTab(page, "Shop");
    for (const [category, names] of Object.entries({
      Bikes: [/Cargo 900/, /City 500/, /Trail 750/],
      Racks: [/Front basket€44\.50/, /Rear rack/],
      Locks: [/Chain lock/, /Folding lock.*Out of stock/, /Steel U-lock/],
      Bags: [/Saddle bag/, /pannier/],
      Tools: [/Floor pump/, /multi-tool/],
    })) {
      await choose(page, category);
      await expect(shownPart(page, /^product-/)).toHaveText(names);
    }
  });

  test("Fits my bike is there only for a maker bike, and agrees with Product Detail", async ({ page }) => {
    const fits = page.getByRole("checkbox", { name: "Fits my bike" });
    await addBike(page);
    await openTab(page, "Shop");
    await choose(page, "Bags");
    await expect(fits).toBeHidden();

    await openTab(page, "Home");
    await tap(page, "My bikes");
    await registerBike(page, "DEMO-0002");
    await openTab(page, "Shop");
    await page.getByTestId("product-pannier").click();
    await expect(shown(page, "Not listed for your Trail 750")).toBeVisible();
    await tap(page, "Back");
    await fits.click();
    await expect(shownPart(page, /^product-/)).toHaveText([/Saddle bag/]);
    await page.getByTestId("product-saddle-bag").click();
    await expect(shown(page, "Fits your Trail 750")).toBeVisible();
    await tap(page, "Back");
    await choose(page, "Racks");
    await tap(page, "Show everything");
    await expect(page.getByTestId("product-rear-rack")).toBeVisible();
  });

  test("Product Detail shows pictures, price and stock, and sells only what is in stock", async ({
    page,
  }) => {
    await openTab(page, "Shop");
    await page.getByTestId("product-city-500").click();
    await choose(page, "Larkwheel City 500, picture 2");
    const picture = page.getByRole("img", { name: "Larkwheel City 500, picture 2" }).locator("img");
    await expect(picture.last()).toHaveJSProperty("naturalWidth", 1080);
    await expect(shown(page, "€2,499.00")).toBeVisible();
    await expect(shown(page, "In stock")).toBeVisible();
    await tap(page, "Back");
    await page.getByTestId("product-folding-lock").click();
    await expect(shown(page, "Out of stock")).toBeVisible();
    await expect(button(page, "Add to cart")).toBeDisabled();
  });
});

test.describe("the shop is unavailable", () => {
  test("offline, though it was seen before, and comes back by itself", async ({ page, context }) => {
    await openTab(page, "Shop");
    await page.getByTestId("product-city-500").waitFor();
    await openTab(page, "Home");
    await context.setOffline(true);
    await openTab(page, "Shop");
    await expect(shown(page, UNAVAILABLE)).toBeVisible();
    await context.setOffline(false);
    await expect(page.getByTestId("product-city-500")).toBeVisible();
  });

  test("when the server refuses, until a retry works", async ({ page, setSwitches }) => {
    await setSwitches({ offline: true });
    await openTab(page, "Shop");
    await expect(shown(page, UNAVAILABLE)).toBeVisible();
    await setSwitches({ offline: false });
    await tap(page, "Try again");
    await expect(page.getByTestId("product-city-500")).toBeVisible();
  });

  test("after 15 seconds without an answer", async ({ page }) => {
    const advance = await virtualClock(page);
    await page.route("**/products", () => undefined);
    await Promise.all([page.waitForRequest("**/products"), openTab(page, "Shop")]);
    await advance(5_000);
    expect(await shown(page, UNAVAILABLE).count()).toBe(0);
    await advance(10_500);
    expect(await shown(page, UNAVAILABLE).count()).toBe(1);
  });
});

test.describe("the cart", () => {
  test("holds 1 to 10 of a product, and survives a restart", async ({ page }) => {
    await fillCart(page, "u-lock", "pannier");
    await expect(button(page, "Decrease quantity of Steel U-lock")).toBeDisabled();
    await button(page, "Increase quantity of Steel U-lock").click({ clickCount: 12 });
    await expect(button(page, "Increase quantity of Steel U-lock")).toBeDisabled();
    await expect(shownPart(page, "total")).toHaveText("€578.00");

    await page.reload();
    await openTab(page, "Shop");
    await page.getByTestId("product-u-lock").click();
    await expect(shown(page, "10 in your cart, the most for one order")).toBeVisible();
    await expect(button(page, "Add to cart")).toBeDisabled();
    await tap(page, "Cart (11)");
    await tap(page, "Decrease quantity of Steel U-lock");
    await tap(page, "Remove Waterproof pannier");
    await expect(shownPart(page, "total")).toHaveText("€449.10");
    await tap(page, "Remove Steel U-lock");
    await expect(shown(page, "Your cart is empty")).toBeVisible();
  });

  test("marks what has sold out or been retired, and blocks checkout", async ({ page, changeProducts }) => {
    await fillCart(page, "u-lock", "rear-rack", "pannier");
    await changeProducts({ "u-lock": { inStock: false }, "rear-rack": { retired: true } });
    await returnToApp(page);
    await expect(shownPart(page, /^cart-/)).toHaveText([
      /Steel U-lock.*Out of stock/,
      /Rear rack.*Out of stock/,
      /pannier€79\.00/,
    ]);
    await expect(button(page, "Checkout")).toBeDisabled();
    await tap(page, "Remove them");
    await tap(page, "Checkout");
    await expect(payButton(page)).toHaveText("Pay €79.00");
  });
});

test.describe("paying", () => {
  test("confirms the order, empties the cart and keeps the address", async ({ page, paidOrders }) => {
    await fillCart(page, "u-lock", "u-lock", "pannier");
    await fillCheckout(page, "4242424242424242");
    await tap(page, "Pay €178.80");
    await expectConfirmation(page);
    await expect(shownPart(page, /^line-/)).toHaveText([/2 × Steel U-lock€99\.80/, /pannier€79\.00/]);
    const orderId = await shown(page, /^\w{4}-\w{4}-\w{4}$/).innerText();
    expect(await paidOrders(orderId)).toEqual([expect.stringMatching(/178\.80 +EUR.*1 Test Street/)]);

    await tap(page, "Back");
    await expect(button(page, "Cart")).toBeVisible();
    await fillCart(page, "rear-rack");
    await tap(page, "Checkout");
    await expect(field(page, "Street address")).toHaveValue(ADDRESS["Street address"]);
    await expect(field(page, "Card number")).toHaveValue("");
  });

  test("sends no card number, and nothing at all with a card that is not a test card", async ({ page }) => {
    const sent: string[] = [];
    page.on("request", (request) => request.method() === "POST" && sent.push(request.postData() ?? ""));
    await readyToPay(page, "4111 1111 1111 1111");
    await fill(page, { "Street address": "4111 1111 1111 1111" });
    await payButton(page).click();
    await expect(shown(page, "Use one of the test cards above")).toBeVisible();
    await expect(shown(page, /This looks like a card number/)).toBeVisible();
    await fill(page, ADDRESS);
    await choose(page, "Pays");
    await payButton(page).click();
    await expectConfirmation(page);
    expect(sent).toEqual([expect.not.stringMatching(/(4111 ?1111|4242 ?4242)/)]);
  });

  test("works with another card after a decline", async ({ page, paidOrders }) => {
    const email = await readyToPay(page, CARDS.declined);
    await payButton(page).click();
    await expect(shown(page, "Payment declined")).toBeVisible();
    await fill(page, { "Card number": CARDS.pays });
    await payButton(page).click();
    await tap(page, "Continue shopping");
    await openTab(page, "Account");
    await expect(page.getByTestId("order")).toHaveText([/Paid/, /Failed/]);
    expect(await paidOrders(email)).toHaveLength(1);
  });

  test("shows a changed price, and charges it only once it is agreed", async ({
    page,
    changeProducts,
    paidOrders,
  }) => {
    const email = await readyToPay(page, CARDS.pays);
    await changeProducts({ "u-lock": { priceCents: 5_490 } });
    await tap(page, "Pay €49.90");
    await expect(shown(page, "Nothing was charged. The total is now €54.90.")).toBeInViewport();
    expect(await paidOrders(email)).toEqual([]);
    await tap(page, "Pay €54.90");
    await answer(page, "Pay €54.90");
    await expectConfirmation(page);
    expect(await paidOrders(email)).toEqual([expect.stringContaining("54.90")]);
  });

  test("does not let the second half of a double tap accept a changed price", async ({
    page,
    changeProducts,
    paidOrders,
  }) => {
    // One notice then takes the place of another, so the button stays under the finger.
    const email = await readyToPay(page, CARDS.declined);
    await payButton(page).click();
    await expect(shown(page, "Payment declined")).toBeVisible();
    await fill(page, { "Card number": CARDS.pays });
    await changeProducts({ "u-lock": { priceCents: 5_490 } });
    await payButton(page).click();
    await expect(button(page, "Pay €54.90")).toBeEnabled();
    await page.mouse.down();
    await page.mouse.up();
    await answer(page, "Cancel");
    await expect(payButton(page)).toBeEnabled();
    expect(await paidOrders(email)).toEqual([]);
  });

  test("is blocked when an item sells out during checkout", async ({ page, setSwitches, paidOrders }) => {
    const email = await readyToPay(page, CARDS.pays);
    await setSwitches({ outOfStock: true });
    await payButton(page).click();
    await expect(shownPart(page, "line-u-lock")).toContainText("Out of stock");
    await expect(shown(page, "An item is out of stock")).toBeInViewport();
    await expect(payButton(page)).toBeDisabled();
    expect(await paidOrders(email)).toEqual([]);
  });

  test("shows and charges yen with no decimals", async ({ page, changeProducts, paidOrders }) => {
    await changeProducts({ "*": { currency: "JPY" } });
    const email = await readyToPay(page, CARDS.pays);
    await tap(page, "Pay JP¥4,990");
    await expectConfirmation(page);
    expect(await paidOrders(email)).toEqual([expect.stringMatching(/ 4990 +JPY/)]);
  });

  test("offline charges nothing later, and keeps what was typed", async ({ page, context, paidOrders }) => {
    const email = await readyToPay(page, CARDS.pays);
    await context.setOffline(true);
    await payButton(page).click();
    await expect(shown(page, UNAVAILABLE)).toBeVisible();
    await context.setOffline(false);
    await expect(shown(page, "The payment didn't go through")).toBeVisible();
    expect(await paidOrders(email)).toEqual([]);
    await payButton(page).click();
    await expectConfirmation(page);
    expect(await paidOrders(email)).toHaveLength(1);
  });

  test("is reported to a buyer who left before the answer came", async ({ page }) => {
    await readyToPay(page, CARDS.pays);
    await page.route("**/checkout", async (route) => {
      await page.getByRole("tab", { name: "Shop" }).waitFor();
      await route.continue();
    });
    await payButton(page).click();
    await tap(page, "Back");
    await expect(button(page, "Checkout")).toBeDisabled();
    await tap(page, "Back");
    await expect(shown(page, /^Order .* is paid$/)).toBeVisible();
  });
});

test.describe("a payment that needs confirming", () => {
  test("is paid once it is approved on its page", async ({ page, paidOrders }) => {
    const email = await readyToPay(page, CARDS.confirm);
    const bank = await openPaymentPage(payButton(page));
    await expect(shown(bank, "49.90 EUR")).toBeVisible();
    await expect(payButton(page)).toBeDisabled();
    expect(await paidOrders(email)).toEqual([]);
    await tap(bank, "Approve payment");
    await expectConfirmation(page);
    expect(await paidOrders(email)).toHaveLength(1);
  });

  test("keeps the cart when it is refused there, or cancelled in the app", async ({ page }) => {
    await readyToPay(page, CARDS.confirm);
    await tap(await openPaymentPage(payButton(page)), "Refuse payment");
    await expect(shown(page, "Payment declined")).toBeVisible();
    await openPaymentPage(payButton(page));
    await tap(page, "Cancel payment");
    await expect(shown(page, "Payment cancelled")).toBeVisible();
    await tap(page, "Back");
    await answer(page, "Discard");
    await expect(shownPart(page, "cart-u-lock")).toBeVisible();
    await expect(button(page, "Checkout")).toBeEnabled();
  });

  test("can be finished after a restart", async ({ page }) => {
    await readyToPay(page, CARDS.confirm);
    await (await openPaymentPage(payButton(page))).close();
    await restartInCart(page);
    await expect(button(page, "Checkout")).toBeDisabled();
    await tap(await openPaymentPage(button(page, "Open payment page")), "Approve payment");
    await expectConfirmation(page);
  });
});

test.describe("one charge and one order", () => {
  test("after a double tap", async ({ page, paidOrders }) => {
    const email = await readyToPay(page, CARDS.pays);
    await payButton(page).dblclick();
    await expectConfirmation(page);
    expect(await paidOrders(email)).toHaveLength(1);
  });

  test("when the reply is lost after the charge", async ({ page, paidOrders }) => {
    const email = await readyToPay(page, CARDS.pays);
    const mend = await loseCheckoutReply(page);
    await payButton(page).click();
    await expect(shown(page, UNANSWERED)).toBeVisible();
    await expect(payButton(page)).toBeDisabled();
    await mend();
    await expectConfirmation(page);
    expect(await paidOrders(email)).toHaveLength(1);
  });

  test("when the reply is lost and the app restarts", async ({ page, setSwitches, paidOrders }) => {
    const email = await readyToPay(page, CARDS.pays);
    const mend = await loseCheckoutReply(page);
    await payButton(page).click();
    await expect(shown(page, UNANSWERED)).toBeVisible();
    await setSwitches({ offline: true });
    await mend();
    await restartInCart(page);
    await expect(shown(page, UNANSWERED)).toBeVisible();

    await page.goto("/health");
    await setSwitches({ offline: false });
    await page.goto("/");
    await expect(shown(page, /^Order .* is paid$/)).toBeVisible();
    await openTab(page, "Shop");
    await tap(page, "Cart");
    await expect(shown(page, "Your cart is empty")).toBeVisible();
    expect(await paidOrders(email)).toHaveLength(1);
  });
});

test("a decline whose reply was lost is reported after a restart", async ({ page }) => {
  await readyToPay(page, CARDS.declined);
  const mend = await loseCheckoutReply(page);
  await payButton(page).click();
  await expect(shown(page, UNANSWERED)).toBeVisible();
  await page.goto("/health");
  await mend();
  await page.goto("/");
  await expect(shown(page, /payment didn't go through\. Nothing was charged/)).toBeVisible();
});

test("outside demo mode, with no processor, the cart says that payment is unavailable", async ({
  liveShop,
}) => {
  await fillCart(liveShop, "u-lock");
  await expect(shown(liveShop, "Payment is unavailable")).toBeVisible();
  await expect(button(liveShop, "Checkout")).toBeDisabled();
});

test.describe("the order list", () => {
  test("is kept on a guest's device, and can be read offline", async ({ page, context }) => {
    for (const id of ["u-lock", "rear-rack", "front-basket", "chain-lock"]) await buy(page, id);
    await page.reload({ waitUntil: "networkidle" });
    await context.setOffline(true);
    await openTab(page, "Account");
    await expect(shownPart(page, "order")).toHaveText([/Chain lock/, /Front basket/, /Rear rack/]);
    await tap(page, "All orders (4)");
    await tap(page, /Steel U-lock/);
    await expect(shownPart(page, "total")).toHaveText("€49.90");
    await expect(shown(page, /1 Test Street/)).toBeVisible();
  });

  test("follows an account to another phone, and leaves with it", async ({ page, anotherPhone }) => {
    const login = newLogin();
    await buy(page, "rear-rack");
    await submitLogin(page, "Sign up", login);
    await saveRecoveryCode(page);
    await buy(page, "u-lock");
    await openTab(page, "Account");
    await expect(shownPart(page, "order")).toHaveText([/Paid.*Steel U-lock/, /Paid.*Rear rack/]);

    const other = await anotherPhone();
    await skipOnboarding(other);
    await submitLogin(other, "Sign in", login);
    await openTab(other, "Account");
    await expect(shownPart(other, "order")).toHaveText([/Steel U-lock/]);
    await other.context().setOffline(true);
    await shownPart(other, "order").click();
    await expect(shownPart(other, "total")).toHaveText("€49.90");

    await tap(page, "Sign out");
    await expect(shownPart(page, "order")).toHaveText([/Rear rack/]);
  });
});
