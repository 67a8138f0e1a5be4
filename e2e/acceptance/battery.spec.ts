import {
  addBike,
  button,
  daysAgo,
  field,
  logReading,
  openService,
  openTab,
  shown,
  skipOnboarding,
  tap,
} from "../support/rider";
import { expect, test } from "../support/test";

test.beforeEach(({ page }) => skipOnboarding(page));

test("check 7: two years and 600 km give 10 cycles and 96%", async ({ page }) => {
  await addBike(page, { "Purchase date": daysAgo(731) });
  await logReading(page, 600);
  await openTab(page, "Battery");
  await expect(page.getByTestId("cycles")).toContainText(/\D10Estimated/);
  await expect(page.getByTestId("capacity")).toContainText("96%");
  await expect(page.getByTestId("age")).toContainText("2 years");
});

test("check 9: with the camera denied, the serial can be typed", async ({ page }) => {
  await tap(page, "Scan QR");
  await expect(shown(page, "Camera access is off")).toBeVisible();
  await expect(field(page, "Serial number")).toBeEditable();
  await expect(button(page, "Look up")).toBeVisible();
});

test("check 10: scanning a code prefills the bike, its schedule and its warranty", async ({
  page,
  showQrCode,
}) => {
  await showQrCode("https://example.com/register?serial=demo-0001");
  await tap(page, "Scan QR");
  await expect(field(page, "Model")).toHaveValue("City 500", { timeout: 30_000 });
  await expect(field(page, "Battery capacity")).toHaveValue("500");
  await tap(page, "Save");
  await openTab(page, "Battery");
  await expect(page.getByTestId("warranty")).toContainText(/CoveredActive until \d\d \w+ \d{4}/);
  await openService(page, "basic");
  await expect(shown(page, "Every 1,200 km or 210 days")).toBeVisible();
});
