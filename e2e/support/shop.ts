import { expect, type Locator, type Page } from "@playwright/test";
import { button, CONTACT, fill, openTab, shown, tap } from "./rider";

export const CARDS = {
  pays: "4242 4242 4242 4242",
  declined: "4000 0000 0000 0002",
  confirm: "4000 0000 0000 3220",
};

export const ADDRESS = {
  "Street address": "1 Test Street",
  City: "Testville",
  Postcode: "1234 AB",
  Country: "Netherlands",
};

export function payButton(page: Page): Locator {
  return button(page, /^Pay\b/);
}

/** The screens behind the front one stay in the page, with test ids of their own. */
export function shownPart(page: Page, testId: string | RegExp): Locator {
  return page.getByTestId(testId).filter({ visible: true });
}

/** From any tab, to the Cart. Name a product twice for two of it. */
export async function fillCart(page: Page, ...productIds: string[]): Promise<void> {
  await openTab(page, "Shop");
  for (const id of productIds) {
    await page.getByTestId(`product-${id}`).click();
    await tap(page, "Add to cart");
    await tap(page, "Back");
  }
  await tap(page, /^Cart \(/);
}

/** From the Cart, to a Checkout that is ready to pay. */
export async function fillCheckout(
  page: Page,
  card: string,
  values: Record<string, string> = {},
): Promise<void> {
  await tap(page, "Checkout");
  await fill(page, { ...CONTACT, ...ADDRESS, "Card number": card, ...values });
}

/** Taps the control, and gives the payment page that it opens. */
export async function openPaymentPage(control: Locator): Promise<Page> {
  const [opened] = await Promise.all([control.page().context().waitForEvent("page"), control.click()]);
  await button(opened, "Approve payment").waitFor();
  return opened;
}

export async function expectConfirmation(page: Page): Promise<void> {
  await expect(shown(page, "Thank you. Your order is paid.")).toBeVisible();
}

/** From any tab, to the Shop. */
export async function buy(page: Page, ...productIds: string[]): Promise<void> {
  await fillCart(page, ...productIds);
  await fillCheckout(page, CARDS.pays);
  await payButton(page).click();
  await tap(page, "Continue shopping");
}

/** The next payment reaches the server, and no word of it comes back until the returned function is called. */
export async function loseCheckoutReply(page: Page): Promise<() => Promise<void>> {
  await page.route("**/checkout/outcome", (route) => route.abort());
  await page.route("**/checkout", (route) => route.fetch().then(() => route.abort()));
  return () => page.unrouteAll();
}
