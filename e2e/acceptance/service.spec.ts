import {
  addBike,
  button,
  daysAgo,
  field,
  fill,
  logReading,
  markDone,
  openService,
  openTab,
  shown,
  skipOnboarding,
  tap,
} from "../support/rider";
import { expect, test } from "../support/test";

test.beforeEach(({ page }) => skipOnboarding(page));

test("check 1: skipping onboarding shows the empty state", async ({ page }) => {
  await expect(shown(page, "Add your first bike")).toBeVisible();
  await expect(button(page, "Add Bike")).toBeVisible();
  await expect(button(page, "Scan QR")).toBeVisible();
});

test("check 2: a new bike has five OK items and a battery at 100%", async ({ page }) => {
  await addBike(page, { "Purchase date": daysAgo(0), "Starting odometer": "0" });
  await openTab(page, "Services");
  await expect(page.getByTestId(/^service-/)).toHaveText(Array(5).fill(/OK/));
  await openTab(page, "Battery");
  await expect(page.getByTestId("capacity")).toContainText("100%");
});

test("check 3: at 950 km basic service is due soon, with 50 km left", async ({ page }) => {
  await addBike(page);
  await logReading(page, 950);
  await openTab(page, "Services");
  await expect(page.getByTestId("service-basic")).toContainText(/Due soon.*\D50 km left/);
});

test("check 4: at 1,001 km it is overdue on Home, with Book service", async ({ page }) => {
  await addBike(page);
  await logReading(page, 950);
  await logReading(page, "1,001");
  const card = page.getByTestId("attention-basic");
  await expect(card).toContainText("Overdue");
  await expect(card.getByRole("group")).toHaveAccessibleName(
    "Basic service is overdue: 1 km over and 180 days left.",
  );
  await expect(button(card, "Book service")).toBeVisible();
});

test("check 5: a reading cannot go down", async ({ page }) => {
  await addBike(page);
  await logReading(page, 500);
  await tap(page, "Update");
  await fill(page, { Reading: "400" });
  await tap(page, "Save");
  await expect(shown(page, "Reading can't go down")).toBeVisible();
  await expect(field(page, "Reading")).toHaveValue("400");
  await expect(page.getByTestId("odometer")).toHaveText("500 km");
});

test("check 6: ten days left is due soon, though the distance is fine", async ({ page }) => {
  await addBike(page, { "Starting odometer": "200" });
  await openService(page, "basic");
  await markDone(page, { Date: daysAgo(170), Odometer: "100" });
  await tap(page, "Back");
  await expect(page.getByTestId("service-basic")).toContainText(/Due soon.*900 km left.*\D10 days left/);
});
