import {
  addBike,
  button,
  field,
  fill,
  logReading,
  lookUp,
  openTab,
  registerBike,
  shown,
  skipOnboarding,
  tap,
} from "./support/rider";
import { expect, test } from "./support/test";

test.beforeEach(({ page }) => skipOnboarding(page));

test("an expired battery warranty leaves the frame's active", async ({ page }) => {
  await registerBike(page, "DEMO-0002");
  await openTab(page, "Battery");
  await expect(page.getByTestId("warranty")).toContainText(/Expired.*Frame warrantyActive until.*DEMO-0002/);
});

test("cover that ends soon offers a battery check from Home", async ({ page }) => {
  await registerBike(page, "DEMO-0003");
  await expect(page.getByTestId("battery-summary")).toContainText(/cover ends soon(19|20) days left/);
  await tap(page, "Book a battery check");
  await expect(shown(page, /^Battery check$/)).toBeVisible();
});

test("another brand's bike has no warranty or Wh, and can be registered in place", async ({ page }) => {
  await addBike(page);
  await logReading(page, 300);
  await openTab(page, "Battery");
  await expect(page.getByTestId("capacity")).not.toContainText("Wh");
  await expect(shown(page, /warranty/i)).toHaveCount(0);
  await tap(page, "Register this bike");
  await lookUp(page, " demo-0001 ");
  await tap(page, "Save");
  await expect(page.getByTestId("warranty")).toContainText("Active until");
  await expect(shown(page, "Commuter · 300 km")).toBeVisible();
});

test("scanning a held bike's code opens that bike", async ({ page, showQrCode }) => {
  await registerBike(page, "DEMO-0001", { "Starting odometer": "7" });
  await tap(page, "My bikes");
  await addBike(page);
  await showQrCode("DEMO-0001");
  await tap(page, "My bikes");
  await tap(page, "Scan QR");
  await expect(page.getByTestId("odometer")).toHaveText("7 km", { timeout: 30_000 });
  await tap(page, "My bikes");
  await expect(button(page, /^Edit /)).toHaveCount(2);
});

test("a code with no serial says so", async ({ page, showQrCode }) => {
  await showQrCode("https://example.com/menu");
  await tap(page, "Scan QR");
  await expect(shown(page, "That code holds no serial")).toBeVisible({ timeout: 30_000 });
});

test("a failed look-up keeps the serial, and offers a retry or an unregistered bike", async ({
  page,
  setSwitches,
}) => {
  await tap(page, "Scan QR");
  await setSwitches({ offline: true });
  await lookUp(page, "NOPE-1");
  await expect(shown(page, "Connect to register")).toBeVisible();
  await setSwitches({ offline: false });
  await tap(page, "Try again");
  await expect(shown(page, "Serial not recognised")).toBeVisible();
  await expect(field(page, "Serial number")).toHaveValue("NOPE-1");
  await tap(page, "Add without registering");
  await expect(field(page, "Name")).toBeEditable();
});

test("charging assumptions preview their effect, in the bike's unit", async ({ page }) => {
  await addBike(page, { "Starting odometer": "1000" }, "mi");
  await openTab(page, "Battery");
  await tap(page, "Edit charging assumptions");
  await expect(field(page, "Range per full charge")).toHaveValue("37");
  await fill(page, { "Range per full charge": "2" });
  await tap(page, "Save");
  await expect(shown(page, "Must be between 3.1 mi and 310.7 mi")).toBeVisible();
  await fill(page, { "Range per full charge": "20" });
  await expect(page.getByTestId("assumptions-preview")).toContainText("26 → 50");
  await tap(page, "Save");
  await expect(page.getByTestId("cycles")).toContainText("50");
});
