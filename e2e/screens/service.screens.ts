import { fill, LONGEST_NAME, markDone, openTab, shown, tap } from "../support/rider";
import { addRiddenBike, openSeeded } from "../support/seededPhone";
import { test } from "../support/test";

test.beforeEach(({ page }) =>
  openSeeded(page, async (phone) => {
    await addRiddenBike(phone, 6, 120, { name: LONGEST_NAME });
    phone.sqlite.exec("update readings set readingKm = 90 where rowid = 4");
  }),
);

test("services", async ({ page, shot }) => {
  await openTab(page, "Services");
  await shot("services");
  await page.getByTestId("service-basic").click();
  await shown(page, "Nothing recorded yet").waitFor();
  await shot("service-detail");
  await markDone(page, { Notes: "Brakes bled and a new chain fitted", Cost: "89,50" });
  await shot("service-history");
  await tap(page, /Change intervals/);
  await shot("service-intervals");
  await tap(page, "Back");
  await tap(page, "Mark done");
  await fill(page, { Odometer: "1600" });
  await tap(page, "Save");
  await shot("service-mark-done");
});

test("odometer", async ({ page, shot }) => {
  await markDone(page);
  await tap(page, "Update");
  await fill(page, { Reading: "1 470,5" });
  await shot("odometer-sheet");
  await fill(page, { Reading: "14705" });
  await tap(page, "Save");
  await shown(page, "unusually far").waitFor();
  await shot("odometer-jump");
  await tap(page, "Cancel");
  await fill(page, { Reading: "147" });
  await shown(page, "Reading can't go down").waitFor();
  await shot("odometer-refused");
  await tap(page, "Fix an earlier entry");
  await tap(page, /^Delete 1,3/);
  await tap(page, "Delete");
  await shown(page, "above the odometer").waitFor();
  await shot("odometer-log");
});
