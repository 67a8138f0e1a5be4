import {
  addBike,
  button,
  choose,
  CONTACT,
  daysAgo,
  fill,
  logReading,
  LONGEST_NAME,
  markDone,
  registerBike,
  shown,
  skipOnboarding,
  tap,
} from "../support/rider";
import { addRiddenBike, openSeeded } from "../support/seededPhone";
import { test } from "../support/test";

test("first launch and the bike form", async ({ page, shot }) => {
  await page.goto("/");
  await button(page, "Skip").waitFor();
  await shot("onboarding");
  await tap(page, "Skip");
  await shot("home-empty");
  await tap(page, "Add Bike");
  await shot("bike-add");
  await fill(page, {
    "Purchase date": daysAgo(500),
    "Starting odometer": "4 200,5",
    "Battery capacity": "36",
  });
  await choose(page, "I know when");
  await tap(page, "Save");
  await shot("bike-errors");
});

test("Home as items come due", async ({ page, shot }) => {
  await openSeeded(page, (phone) =>
    addRiddenBike(phone, 40, 40, { name: LONGEST_NAME, brand: "Any brand", model: "Tourer" }),
  );
  await shown(page, "Reminders are off").waitFor();
  await shot("home-all-clear");
  await logReading(page, 1500);
  await shot("home-attention");
  await markDone(page, {}, page.getByTestId("attention-basic"));
  await shot("home-marked-done");
  await tap(page, "My bikes");
  await addBike(page, { Name: "Folder", "Purchase date": daysAgo(60) }, "mi");
  await logReading(page, 20, daysAgo(30));
  await shot("home-stale-odometer");
  await logReading(page, 600, daysAgo(10));
  await shot("home-forecast-passed");
  await tap(page, "My bikes");
  await shot("bikes");
  await tap(page, `Edit ${LONGEST_NAME}`);
  await tap(page, "Delete bike");
  await shot("bike-delete");
});

test("Home as a request goes out", async ({ page, shot, setSwitches }) => {
  await skipOnboarding(page);
  await addBike(page, { Name: LONGEST_NAME });
  await logReading(page, 1400);
  await tap(page, "Book service");
  await fill(page, CONTACT);
  await shot("request-form");
  await setSwitches({ offline: true });
  await tap(page, "Send request");
  await shown(page, "Waiting for a connection").waitFor();
  await shot("home-request-waiting");
  await page.route("**/service-requests", (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), contactEmail: "nobody" } }),
  );
  await setSwitches({ offline: false });
  await page.reload();
  await shown(page, "Request failed").waitFor();
  await shot("home-request-failed");
  await page.unrouteAll();
  await tap(page, "Edit and resend");
  await tap(page, "Send request");
  await shown(page, "Request sent").waitFor();
  await shot("home-request-sent");
});

test("a booking link that cannot open", async ({ page, shot }) => {
  await skipOnboarding(page);
  await registerBike(page, "DEMO-0001");
  await logReading(page, 1251);
  await page.evaluate(() => (window.open = () => null));
  await tap(page, "Book service");
  await shot("home-link-failed");
});

test("launch problems", async ({ page, context, shot }) => {
  await openSeeded(page, async ({ sqlite }) => sqlite.pragma("user_version = 99"));
  await shown(page, "Update the app").waitFor();
  await shot("launch-newer-data");
  const second = await context.newPage();
  await second.goto("/");
  await shown(second, "another tab").waitFor();
  await shot("launch-second-tab", second);
});
