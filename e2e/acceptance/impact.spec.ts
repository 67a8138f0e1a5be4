import { openImpact } from "../support/impact";
import { addBike, logReading, skipOnboarding } from "../support/rider";
import { expect, test } from "../support/test";

test("check 8: 1,000 km with the default settings saves 40 L of fuel, 92.4 kg of CO2 and 68.00", async ({
  page,
}) => {
  await skipOnboarding(page);
  await addBike(page);
  await logReading(page, 1_000);

  await openImpact(page);

  await expect(page.getByTestId("figure-fuel").getByText("40 L", { exact: true })).toBeVisible();
  await expect(page.getByTestId("figure-co2").getByText("92.4 kg", { exact: true })).toBeVisible();
  await expect(page.getByTestId("figure-money").getByText("£68.00", { exact: true })).toBeVisible();
});
