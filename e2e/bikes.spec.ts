import {
  addBike,
  button,
  choose,
  daysAgo,
  field,
  fill,
  logReading,
  openTab,
  shown,
  skipOnboarding,
  tap,
} from "./support/rider";
import { expect, test } from "./support/test";

test("onboarding leads to Add Bike, and shows only once", async ({ page }) => {
  await page.goto("/");
  await tap(page, "Add my bike");
  await fill(page, { Name: "<b>Blue</b> {{name}}", "Starting odometer": "12,5" });
  await expect(shown(page, "Read as 12.5 km")).toBeVisible();
  await button(page, "Save").dblclick();
  await expect(page.getByTestId("odometer")).toHaveText("12.5 km");
  await page.reload();
  await tap(page, "My bikes");
  await expect(shown(page, "<b>Blue</b> {{name}}")).toHaveCount(1);
});

test("each limit of the bike form brings its message into view, and what was typed stays", async ({
  page,
}) => {
  await skipOnboarding(page);
  await page.setViewportSize({ width: 320, height: 480 });
  await tap(page, "Add Bike");
  await fill(page, { Name: "Commuter" });
  for (const [label, typed, message] of [
    ["Name", "x".repeat(41), "Use at most 40 characters"],
    ["Name", "  ", "This can't be empty"],
    ["Purchase date", daysAgo(-1), "Can't be in the future"],
    ["Purchase date", "", "Choose a date"],
    ["Starting odometer", "200001", "Must be between 0 km and 200,000 km"],
    ["Starting odometer", "far", "Enter a number"],
    ["Starting odometer", "-1", "Must be between 0 km and 200,000 km"],
    ["Battery capacity", "99", "Must be at least 100"],
    ["Battery capacity", "2001", "Must be at most 2,000"],
    ["Battery capacity", "500.5", "Enter a whole number"],
  ] as const) {
    const valid = await field(page, label).inputValue();
    await fill(page, { [label]: typed });
    await tap(page, "Save");
    await expect(shown(page, message)).toBeInViewport();
    await expect(field(page, label)).toHaveValue(typed);
    await fill(page, { [label]: valid });
  }
});

test("leaving a form asks before dropping what was typed", async ({ page }) => {
  await skipOnboarding(page);
  await tap(page, "Add Bike");
  await fill(page, { Name: "Half done" });
  await tap(page, "Back");
  await tap(page, "Cancel");
  await expect(field(page, "Name")).toHaveValue("Half done");
  await tap(page, "Back");
  await tap(page, "Discard");
  await expect(shown(page, "Add your first bike")).toBeVisible();
});

test("a second-hand bike counts from its last service, or from new", async ({ page }) => {
  await skipOnboarding(page);
  await tap(page, "Add Bike");
  await fill(page, { Name: "Used", "Purchase date": daysAgo(400), "Starting odometer": "2000" });
  await choose(page, "I know when");
  await fill(page, { "Last service date": daysAgo(60), "Last service odometer": "2001" });
  await tap(page, "Save");
  await expect(shown(page, "Can't be above the starting odometer")).toBeVisible();
  await fill(page, { "Last service odometer": "949" });
  await tap(page, "Save");
  await expect(page.getByTestId(/^attention-/)).toHaveText([/51 km over · 120 days left/]);

  await tap(page, "Edit Bike");
  await choose(page, "Never");
  await tap(page, "Save");
  await expect(page.getByTestId(/^attention-/)).toHaveText([/Basic/, /Brake pads/, /Seasonal/, /Drivetrain/]);
});

test("changing a bike's unit restates its distances and changes none", async ({ page }) => {
  await skipOnboarding(page);
  await addBike(page, { "Starting odometer": "1000" });
  await tap(page, "Edit Bike");
  await choose(page, "mi");
  await tap(page, "Save");
  await logReading(page, "621.4");
  await expect(page.getByTestId("odometer")).toHaveText("621.4 mi");
  await tap(page, "Edit Bike");
  await choose(page, "km");
  await tap(page, "Save");
  await logReading(page, 2000);
  await expect(page.getByTestId("attention-basic")).toContainText("Distance limit reached");
});

test("the badge counts all bikes, which can be switched and deleted", async ({ page }) => {
  await skipOnboarding(page);
  await addBike(page, { Name: "Cargo" });
  await logReading(page, 1600);
  await tap(page, "My bikes");
  await addBike(page, { Name: "Folder" });
  await expect(shown(page, "All clear")).toBeVisible();
  await expect(page.getByTestId("tab-badge")).toHaveText("2");

  await tap(page, "My bikes");
  await tap(page, /^Cargo.*2 need attention/);
  await expect(page.getByTestId("odometer")).toHaveText("1,600 km");
  await tap(page, "Edit Bike");
  await fill(page, { Brand: "Edited first" });
  await tap(page, "Delete bike");
  await tap(page, "Delete");
  await expect(page.getByTestId("tab-badge")).toBeHidden();
  await openTab(page, "Services");
  await expect(shown(page, "Folder · 0 km")).toBeVisible();
});

test.describe("in Germany", () => {
  test.use({ locale: "de-DE" });

  test("a point before three digits groups them", async ({ page }) => {
    await skipOnboarding(page);
    await addBike(page, { "Starting odometer": "1.234" });
    await logReading(page, "1.234,5");
    await expect(page.getByTestId("odometer")).toHaveText("1.234,5 km");
  });
});
