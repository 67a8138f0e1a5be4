import { addBike, openTab, skipOnboarding, tap } from "../support/rider";
import { expect, test } from "../support/test";

test("a screen that throws gives way to an error page, and Home comes back with the bike", async ({
  page,
  shot,
}) => {
  await skipOnboarding(page);
  await addBike(page, { "Starting odometer": "321" });
  const mend = await page.evaluateHandle(() => {
    const { prototype } = Intl.NumberFormat;
    const working = Object.getOwnPropertyDescriptor(prototype, "format");
    delete prototype.format;
    return () => void Object.defineProperty(prototype, "format", working);
  });

  await openTab(page, "Services");
  await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  await mend.evaluate((run) => run());
  await shot("crash");

  await tap(page, "Back to Home");
  await expect(page.getByTestId("odometer")).toContainText("321");
});
