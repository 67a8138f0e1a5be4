import { addBike, fill, logReading, shown, skipOnboarding, tap } from "./support/rider";
import { addRiddenBike, openSeeded } from "./support/seededPhone";
import { expect, test } from "./support/test";

test("a second tab says so, and takes over when the first closes", async ({ page, context }) => {
  await skipOnboarding(page);
  await addBike(page, { "Starting odometer": "12" });
  const second = await context.newPage();
  await second.goto("/");
  await expect(shown(second, "The app is open in another tab")).toBeVisible();
  await page.close();
  await expect(second.getByTestId("odometer")).toHaveText("12 km");
});

test("a database from a newer version is refused", async ({ page }) => {
  await openSeeded(page, async ({ sqlite }) => sqlite.pragma("user_version = 99"));
  await expect(shown(page, "Update the app to open your data")).toBeVisible();
});

test("closed in the middle of a write, the app opens with all of it or none", async ({ page }) => {
  await openSeeded(page, (phone) => addRiddenBike(phone, 36_500, 3_650));
  const odometer = await page.getByTestId("odometer").innerText();
  // Deleting 36,500 readings is the longest write that there is.
  for (const pause of [0, 40, 120]) {
    await tap(page, "Edit Bike");
    await tap(page, "Delete bike");
    await tap(page, "Delete");
    await page.waitForTimeout(pause);
    await page.reload();
    await expect(shown(page, "Add your first bike").or(page.getByTestId("odometer"))).toBeVisible();
    if (await shown(page, "Add your first bike").isVisible()) break;
    await expect(page.getByTestId("odometer")).toHaveText(odometer);
    await expect(page.getByTestId(/^attention-/)).toHaveCount(5);
  }
  if (await page.getByTestId("odometer").isVisible()) await tap(page, "My bikes");
  await addBike(page);
  await logReading(page, 5);
  await expect(page.getByTestId("odometer")).toHaveText("5 km");
});

test("a write that the device has no room for shows an error and keeps the form", async ({
  page,
  context,
  server,
}) => {
  await skipOnboarding(page);
  await addBike(page);
  await tap(page, "Update");
  await fill(page, { Reading: "42" });
  const device = await context.newCDPSession(page);
  await device.send("Storage.overrideQuotaForOrigin", { origin: server.url, quotaSize: 1 });
  await tap(page, "Save");
  await expect(shown(page, "Couldn't save")).toBeVisible();
  await device.send("Storage.overrideQuotaForOrigin", { origin: server.url });
  await tap(page, "Save");
  await expect(page.getByTestId("odometer")).toHaveText("42 km");
});

test("with notifications denied, Home has a banner and the badge still works", async ({ page }) => {
  await skipOnboarding(page);
  await addBike(page);
  await expect(shown(page, "Reminders are off")).toBeVisible();
  await logReading(page, 1001);
  await expect(page.getByTestId("tab-badge")).toHaveText("1");
});
