import { openTab, shown, skipOnboarding, tap } from "../support/rider";
import { CARDS, fillCart, fillCheckout, payButton } from "../support/shop";
import { expect, test } from "../support/test";

test.beforeEach(({ page }) => skipOnboarding(page));

test("check 11: offline, the Shop says that it is unavailable", async ({ page, context }) => {
  await page.waitForLoadState("networkidle");
  await context.setOffline(true);
  await openTab(page, "Shop");
  await expect(shown(page, "Shop unavailable offline")).toBeVisible();
  await openTab(page, "Home");
  await expect(shown(page, "Add your first bike")).toBeVisible();
});

test("check 12: a declined card fails the order, keeps the cart and shows an error", async ({ page }) => {
  await fillCart(page, "u-lock");
  await fillCheckout(page, CARDS.declined);
  await payButton(page).click();
  await expect(shown(page, "Payment declined")).toBeInViewport();

  await page.reload();
  await openTab(page, "Account");
  await expect(page.getByTestId("order")).toHaveText([/€49\.90.*Failed.*Steel U-lock/]);
  await openTab(page, "Shop");
  await tap(page, "Cart (1)");
  await expect(page.getByTestId("cart-u-lock")).toContainText("Steel U-lock");
});
