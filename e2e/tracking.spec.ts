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
} from "./support/rider";
import { addRiddenBike, openSeeded } from "./support/seededPhone";
import { expect, test } from "./support/test";

test.describe("with a new bike", () => {
  test.beforeEach(async ({ page }) => {
    await skipOnboarding(page);
    await addBike(page, { "Purchase date": daysAgo(100) });
  });

  test("the whole job works offline, and is there after a restart", async ({ page, context }) => {
    await context.setOffline(true);
    await logReading(page, 1200);
    await markDone(page, { Notes: "New chain", Cost: "49,90" });
    await openService(page, "basic");
    await markDone(page, { Date: daysAgo(50), Odometer: "300", Cost: "10" });
    await context.setOffline(false);
    await page.reload();
    await openService(page, "basic");
    await expect(shown(page, "1,000 km left")).toBeVisible();
    await expect(shown(page, "New chain")).toBeVisible();
    await expect(shown(page, "Total cost £59.90")).toBeVisible();
  });

  test("the sheet shows the gain, and a jump waits for Confirm", async ({ page }) => {
    await logReading(page, 100, daysAgo(3));
    await tap(page, "Update");
    await expect(field(page, "Reading")).toBeFocused();
    await fill(page, { Reading: "142" });
    await expect(shown(page, /^\+42 km since \d+ \w{3}/)).toBeVisible();
    await fill(page, { Reading: "3101" });
    await tap(page, "Save");
    await tap(page, "Cancel");
    await expect(page.getByTestId("odometer")).toHaveText("100 km");
    await tap(page, "Save");
    await tap(page, "Confirm");
    await expect(page.getByTestId("odometer")).toHaveText("3,101 km");
  });

  test("a reading's date and value are checked against the log", async ({ page }) => {
    await logReading(page, 500);
    await tap(page, "Update");
    for (const [Reading, Date, message] of [
      ["600", daysAgo(-1), "Can't be in the future"],
      ["1", daysAgo(101), "Can't be before the purchase date"],
      ["501", daysAgo(5), "Can't be above the 500 km logged on"],
      ["", daysAgo(5), "This can't be empty"],
    ] as const) {
      await fill(page, { Reading, Date });
      await tap(page, "Save");
      await expect(shown(page, message)).toBeVisible();
    }
  });

  test("correcting a typo shows the service record that it leaves too high", async ({ page }) => {
    await logReading(page, 1200);
    await markDone(page);
    await tap(page, "Odometer log");
    await tap(page, /^Edit 1,200 km/);
    await fill(page, { Reading: "120" });
    await tap(page, "Save");
    await tap(page, "Correct the record");
    await fill(page, { Odometer: "120" });
    await tap(page, "Save");
    await expect(button(page, /^Delete 120 km/)).toBeVisible();
    await expect(button(page, "Correct the record")).toBeHidden();
  });

  test("a row is deleted by swiping it", async ({ page }) => {
    await logReading(page, 70);
    await tap(page, "Odometer log");
    const { y } = (await button(page, /^Edit 70 km/).boundingBox())!;
    await page.mouse.move(240, y + 20);
    await page.mouse.down();
    await page.mouse.move(60, y + 20, { steps: 12 });
    await page.mouse.up();
    await shown(page, /^Delete$/).click();
    await tap(page, "Delete");
    await expect(page.getByTestId("odometer")).toHaveText("0 km");
  });

  test("Mark done above the odometer offers to update it, and keeps what was typed", async ({ page }) => {
    await openService(page, "tires");
    await tap(page, "Mark done");
    await fill(page, { Odometer: "350", Notes: "Rear only" });
    await tap(page, "Save");
    await expect(shown(page, "Can't be above the current odometer, 0 km")).toBeVisible();
    await tap(page, "Update the odometer to 350 km");
    await tap(page.getByRole("dialog"), "Save");
    await expect(shown(page, "Can't be above")).toBeHidden();
    await expect(field(page, "Notes")).toHaveValue("Rear only");
    await tap(page, "Save");
    await expect(shown(page, /Last done .* at 350 km/)).toBeVisible();
  });

  test("Mark done from Home can be undone", async ({ page }) => {
    await logReading(page, 1001);
    await markDone(page);
    await expect(shown(page, "All clear")).toBeVisible();
    await tap(page, "Undo");
    await expect(page.getByTestId("attention-basic")).toBeVisible();
  });

  test("intervals can be changed and reset, and one must stay", async ({ page }) => {
    await openService(page, "basic");
    await tap(page, /Change intervals/);
    await fill(page, { "Distance interval": "", "Time interval": "" });
    await tap(page, "Save");
    await expect(shown(page, "Keep at least one interval")).toBeVisible();
    await fill(page, { "Distance interval": "500" });
    await tap(page, "Save");
    await tap(page, /^Every 500 km Change/);
    await tap(page, /^Reset/);
    await expect(shown(page, /^Every 1,000 km or 180 days/)).toBeVisible();
  });
});

test("a back-dated service takes that day's odometer, until the rider types one", async ({ page }) => {
  await skipOnboarding(page);
  await addBike(page, { "Purchase date": daysAgo(100), "Starting odometer": "2000" }, "mi");
  await logReading(page, 2100, daysAgo(40));
  await logReading(page, 2500);
  await openService(page, "basic");
  await tap(page, "Mark done");
  await fill(page, { Date: daysAgo(200) });
  await expect(field(page, "Odometer")).toHaveValue("");
  await expect(shown(page, "Your odometer log starts after that day")).toBeVisible();
  await fill(page, { Date: daysAgo(30) });
  await expect(field(page, "Odometer")).toHaveValue("2200");
  await tap(page, "Save");
  await expect(shown(page, /^Last done .* at 2,200 mi$/)).toBeVisible();

  await markDone(page, { Odometer: "2450", Date: daysAgo(20) });
  await expect(shown(page, /^Last done .* at 2,450 mi$/)).toBeVisible();
});

test("Home changes by itself at midnight", async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 0, 6, 12) });
  await skipOnboarding(page);
  await addBike(page);
  await page.clock.setSystemTime(new Date(2027, 6, 4, 23, 50));
  await page.reload();
  await expect(page.getByTestId("next-up")).toContainText("1 day left");
  await expect(page.getByTestId("odometer-prompt")).toContainText("179 days old");
  await page.clock.fastForward("10:00");
  await expect(page.getByTestId("attention-basic")).toContainText("Time limit reached today");
});

test("once the forecast has passed, no screen shows it as still to come or gives an all-clear", async ({
  page,
}) => {
  await page.clock.install({ time: new Date(2027, 0, 6, 12) });
  await skipOnboarding(page);
  await addBike(page, { "Purchase date": "2026-10-01" });
  await logReading(page, 500, "2026-10-21");
  const passed = "the distance limit was reached around 10 Nov 2026. Update the odometer to check.";
  await expect(page.getByTestId("next-up")).toContainText(passed);
  await openTab(page, "Services");
  await expect(page.getByTestId("service-basic")).toContainText(passed);
  await expect(page.getByTestId("service-drivetrain")).toContainText("distance limit on 29 Jan 2027");
  await tap(page, "My bikes");
  await expect(shown(page, "Odometer needs updating")).toBeVisible();
  await expect(shown(page, "Nothing due")).toBeHidden();
});

test("ten years of readings give a forecast, and a log that draws only what is near", async ({ page }) => {
  await openSeeded(page, (phone) => addRiddenBike(phone, 3650));
  await markDone(page, {}, page.getByTestId("attention-basic"));
  await openTab(page, "Services");
  await expect(page.getByTestId("service-basic")).toContainText(
    /Distance · comes first.*Estimate at your pace/,
  );
  await openTab(page, "Home");
  await tap(page, "Odometer log");
  await expect(button(page, /^Edit /).first()).toBeVisible();
  expect(await button(page, /^Edit /).count()).toBeLessThan(100);
});
