import {
  addBike,
  button,
  daysAgo,
  field,
  fill,
  logReading,
  LONGEST_NAME,
  lookUp,
  openTab,
  registerBike,
  shown,
  skipOnboarding,
  tap,
} from "../support/rider";
import { test } from "../support/test";

test.beforeEach(({ page }) => skipOnboarding(page));

for (const [serial, state] of [
  ["DEMO-0001", "active"],
  ["DEMO-0002", "expired"],
  ["DEMO-0003", "ends-soon"],
] as const) {
  test(`warranty ${state}`, async ({ page, shot }) => {
    await registerBike(page, serial, { Name: LONGEST_NAME, "Starting odometer": "6000" });
    await logReading(page, 6100, daysAgo(30));
    await logReading(page, 6600);
    await shot(`home-warranty-${state}`);
    await openTab(page, "Battery");
    await shot(`battery-warranty-${state}`);
  });
}

test("another brand's battery", async ({ page, shot }) => {
  await addBike(page);
  await openTab(page, "Battery");
  await shot("battery-new");
  await tap(page, "My bikes");
  await addBike(
    page,
    { "Purchase date": daysAgo(3_700), "Starting odometer": "70000", "Battery capacity": "625" },
    "mi",
  );
  await openTab(page, "Battery");
  await shot("battery-floor");
  await tap(page, "Edit charging assumptions");
  await fill(page, { "Range per full charge": "90" });
  await shot("battery-assumptions");
});

test("scanning without a camera", async ({ page, shot, setSwitches }) => {
  await tap(page, "Scan QR");
  await shown(page, "Camera access is off").waitFor();
  await shot("scan-denied");
  await lookUp(page, "NOPE-1");
  await shown(page, "Serial not recognised").waitFor();
  await shot("scan-unknown");
  await setSwitches({ offline: true });
  await lookUp(page, "DEMO-0001");
  await shown(page, "Connect to register").waitFor();
  await shot("scan-offline");
  await setSwitches({ offline: false });
  await tap(page, "Try again");
  await field(page, "Name").waitFor();
  await shot("scan-recognised");
});

test("scanning with a camera", async ({ page, shot, showQrCode }) => {
  await showQrCode("https://example.com/menu");
  await tap(page, "Scan QR");
  await button(page, "Turn the torch on").waitFor();
  await shown(page, "That code holds no serial").waitFor();
  await shot("scan-viewfinder");
});
