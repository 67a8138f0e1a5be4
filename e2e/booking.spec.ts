import type { Page } from "@playwright/test";
import {
  addBike,
  button,
  CONTACT,
  daysAgo,
  field,
  fill,
  logReading,
  markDone,
  registerBike,
  shown,
  skipOnboarding,
  tap,
} from "./support/rider";
import { expect, test } from "./support/test";

const basic = (page: Page) => page.getByTestId("attention-basic");

/** The bodies of the requests that the server stored as new. */
function watchStored(page: Page) {
  const stored: unknown[] = [];
  page.on("response", (response) => {
    if (response.url().endsWith("/service-requests") && response.status() === 201)
      stored.push(response.request().postDataJSON());
  });
  return stored;
}

async function requestBasic(page: Page) {
  await tap(basic(page), "Book service");
  await fill(page, CONTACT);
  await tap(page, "Send request");
}

test.beforeEach(({ page }) => skipOnboarding(page));

test("one tap opens the model's booking page", async ({ page, context }) => {
  await context.route("https://example.com/**", (route) => route.fulfill({ body: "Dealer" }));
  await registerBike(page, "DEMO-0001");
  await logReading(page, 1300);
  const [dealer] = await Promise.all([context.waitForEvent("page"), tap(basic(page), "Book service")]);
  await expect(dealer).toHaveURL(/^https:\/\/example\.com\//);
});

test("one tap calls the dealer, and a call that cannot start shows the number and offers the form", async ({
  page,
}) => {
  await registerBike(page, "DEMO-0002");
  await logReading(page, 1300);
  await page.evaluate(() => (window.open = (url) => ((document.title = String(url)), null)));
  await tap(basic(page), "Book service");
  await expect(page).toHaveTitle(/^tel:\+1/);
  await expect(page.getByRole("dialog")).toContainText(/Couldn't start the call.*555/);
  await tap(page, "Send a request instead");
  await expect(button(page, "Send request")).toBeVisible();
});

test.describe("with no booking link", () => {
  test.beforeEach(async ({ page }) => {
    await addBike(page, { Brand: "Any" });
    await logReading(page, 3100);
  });

  test("the form takes other items along, and a repeat booking is two taps", async ({ page }) => {
    const stored = watchStored(page);
    await tap(basic(page), "Book service");
    await fill(page, { Email: "rider@", Phone: "12" });
    await tap(page, "Send request");
    await expect(page.getByRole("alert")).toHaveText([
      /can't be empty/,
      /such as name@example.com/,
      /at least 5 digits/,
    ]);
    await fill(page, CONTACT);
    await page.getByRole("checkbox", { name: "Brake pads (overdue)" }).click();
    await button(page, "Send request").evaluate((send: HTMLElement) => [send.click(), send.click()]);
    await expect(page.getByTestId("attention-brakePads")).toContainText("Request sent");

    await tap(page.getByTestId("attention-drivetrain"), "Book service");
    await tap(page, "Send request");
    await expect(page.getByTestId("attention-drivetrain")).toContainText("Request sent");
    expect(stored).toMatchObject([
      { kind: "basic", extraKinds: ["brakePads"], bike: { brand: "Any", odometerKm: 3100 } },
      { kind: "drivetrain", contactEmail: CONTACT.Email },
    ]);
  });

  test("a request made offline waits, and goes on reconnect", async ({ page, context }) => {
    const stored = watchStored(page);
    await context.setOffline(true);
    await requestBasic(page);
    await expect(basic(page)).toContainText("Waiting for a connection");
    await tap(page, "Withdraw");
    await requestBasic(page);
    await expect(basic(page)).toContainText("Waiting for a connection");
    await context.setOffline(false);
    await expect(basic(page)).toContainText("Request sent");
    expect(stored).toHaveLength(1);
  });

  test("a waiting request outlives a restart, and Mark done clears it", async ({ page, setSwitches }) => {
    await setSwitches({ offline: true });
    await requestBasic(page);
    await expect(basic(page)).toContainText("Waiting for a connection");
    await page.goto("/health");
    await setSwitches({ offline: false });
    await page.goto("/");
    await expect(basic(page)).toContainText("Request sent");
    await markDone(page, {}, basic(page));
    await logReading(page, 4200);
    await expect(basic(page)).not.toContainText("Request sent");
  });

  test("once its day has passed, a sent request says what to do next", async ({ page }) => {
    await requestBasic(page);
    await expect(basic(page)).toContainText("The workshop will contact you");
    await page.clock.setSystemTime(`${daysAgo(-2)}T12:00`);
    await page.reload();
    await expect(basic(page)).toContainText(/Request sent.*which has passed\. Mark it done once serviced/);
  });

  test("a call with no answer times out after 15 seconds and stays queued", async ({ page }) => {
    await page.route("**/service-requests", () => undefined);
    await requestBasic(page);
    await expect(basic(page)).toContainText("Sending request");
    await expect(basic(page)).toContainText("Waiting for a connection", { timeout: 45_000 });
  });

  test("a refused request shows the reason, and can be edited and resent", async ({ page }) => {
    await page.route(
      "**/service-requests",
      (route) => route.continue({ postData: { ...route.request().postDataJSON(), contactEmail: "nobody" } }),
      { times: 1 },
    );
    await requestBasic(page);
    await expect(basic(page)).toContainText(/Request failed.*email/i);
    await tap(page, "Edit and resend");
    await expect(field(page, "Phone")).toHaveValue(CONTACT.Phone);
    await tap(page, "Send request");
    await expect(basic(page)).toContainText("Request sent");
    await expect(shown(page, "Request failed")).toBeHidden();
  });
});
