import { truncate, writeFile } from "node:fs/promises";
import {
  answer,
  deleteBike,
  download,
  newLogin,
  restore,
  returnToApp,
  saveRecoveryCode,
  submitLogin,
  waitUntilSynced,
} from "./support/account";
import {
  addBike,
  button,
  choose,
  field,
  fill,
  logReading,
  markDone,
  openService,
  openTab,
  registerBike,
  shown,
  skipOnboarding,
  tap,
} from "./support/rider";
import { expect, test } from "./support/test";

async function signUpAndMerge(page) {
  const login = newLogin();
  await submitLogin(page, "Sign up", login);
  await answer(page, "Merge");
  const code = await saveRecoveryCode(page);
  await waitUntilSynced(page);
  return { login, code };
}

async function expectOdometer(page, text) {
  await openTab(page, "Home");
  await expect(page.getByTestId("odometer")).toContainText(text);
}

function recordsIn(file) {
  const { bikes, serviceItems, readings, serviceRecords, impactSettings } = JSON.parse(file);
  return [bikes, serviceItems, readings, serviceRecords, impactSettings]
    .flat()
    .sort((a, b) => a.id.localeCompare(b.id));
}

test.beforeEach(({ page }) => skipOnboarding(page));

test("a guest's bike reaches a second phone; Mark done on one and an offline reading on the other both survive", async ({
  page,
  anotherPhone,
}) => {
  await addBike(page);
  await logReading(page, 1001);
  const { login } = await signUpAndMerge(page);

  const other = await anotherPhone();
  await skipOnboarding(other);
  await submitLogin(other, "Sign in", { ...login, Email: ` ${login.Email.toUpperCase()} ` });
  await expectOdometer(other, "1,001");
  await expect(other.getByTestId("attention-basic")).toContainText("Overdue");

  await other.context().setOffline(true);
  await logReading(other, 1100);
  await openTab(other, "Account");
  await expect(shown(other, "1 change waiting")).toBeVisible();
  await openService(page, "basic");
  await markDone(page, { Notes: "New chain" });
  await tap(page, "Back");
  await waitUntilSynced(page);

  await other.context().setOffline(false);
  await waitUntilSynced(other);
  await returnToApp(page);
  for (const phone of [page, other]) {
    await expectOdometer(phone, "1,100");
    await expect(phone.getByTestId("attention-basic")).toBeHidden();
    await openService(phone, "basic");
    await expect(shown(phone, "New chain")).toBeVisible();
  }
});

test("a 401 signs out and keeps the bikes, and the unsent reading goes at the next sign-in", async ({
  page,
  request,
}) => {
  await addBike(page);
  const { login } = await signUpAndMerge(page);
  const [pull] = await Promise.all([page.waitForResponse(/\/sync\?/), page.reload()]);
  await request.post("/auth/sign-out", {
    headers: { authorization: pull.request().headers().authorization },
  });

  await logReading(page, 42);
  await expect(shown(page, /You've been signed out/)).toBeVisible();
  await expectOdometer(page, "42");

  await submitLogin(page, "Sign in", login);
  await waitUntilSynced(page);
  expect(JSON.parse(await download(page, "Export cloud copy")).readings).toMatchObject([{ readingKm: 42 }]);
});

test("a declined merge keeps the bike off the account until the rider merges it", async ({ page }) => {
  await addBike(page);
  await submitLogin(page, "Sign up", newLogin());
  await answer(page, "Keep on this device only");
  await saveRecoveryCode(page);
  await waitUntilSynced(page);
  expect(recordsIn(await download(page, "Export cloud copy"))).toEqual([]);

  await Promise.all([page.waitForResponse(/service-items/), tap(page, "Merge into account")]);
  await expect(button(page, "Merge into account")).toBeHidden();
  const cloud = recordsIn(await download(page, "Export cloud copy"));
  expect(cloud).toHaveLength(6);
  expect(recordsIn(await download(page, "Export data"))).toEqual(cloud);
});

test("refusals are explained, and the recovery code resets a forgotten password", async ({
  page,
  context,
}) => {
  await addBike(page);
  const { login, code } = await signUpAndMerge(page);
  await tap(page, "Sign out");
  await submitLogin(page, "Sign up", login);
  await expect(shown(page, /already has an account/)).toBeVisible();
  await tap(page, "Back");
  await answer(page, "Discard");

  await context.setOffline(true);
  await submitLogin(page, "Sign in", { ...login, Password: "a forgotten password" });
  await expect(shown(page, /Couldn't reach the server/)).toBeVisible();
  await context.setOffline(false);
  await tap(page, "Sign in");
  await expect(shown(page, "The email or the password is wrong")).toBeVisible();

  await tap(page, "Forgot password?");
  await expect(field(page, "Email")).toHaveValue(login.Email);
  await fill(page, { "Recovery code": "0".repeat(20), "New password": "a new password" });
  await tap(page, "Reset password");
  await expect(shown(page, "The email or the recovery code is wrong")).toBeVisible();
  await fill(page, { "Recovery code": code.toLowerCase() });
  await tap(page, "Reset password");
  expect(await saveRecoveryCode(page)).not.toBe(code);

  await tap(page, "New recovery code");
  await fill(page, { Password: "a new password" });
  await tap(page, "Get a new code");
  await page.getByTestId("recovery-code").waitFor();
  await tap(page, "Back");
  await answer(page, "I've saved it");
  await waitUntilSynced(page);
});

test("deleting the account says what stays, and the bike can join a new one", async ({ page, request }) => {
  await addBike(page, { "Starting odometer": "321" });
  const { login } = await signUpAndMerge(page);
  await tap(page, "Delete account");
  await expect(page.getByRole("dialog")).toContainText("A paid order stays");
  await answer(page, "Delete");
  await expect(button(page, "Sign up")).toBeVisible();
  const data = { email: login.Email, password: login.Password };
  expect((await request.post("/auth/sign-in", { data })).status()).toBe(401);

  await expectOdometer(page, "321");
  await signUpAndMerge(page);
  expect(JSON.parse(await download(page, "Export cloud copy")).bikes).toMatchObject([{ startKm: 321 }]);
});

test("a serial registered on two phones can be combined into one bike", async ({ page, anotherPhone }) => {
  await registerBike(page, "DEMO-0001");
  await logReading(page, 10);
  const { login } = await signUpAndMerge(page);
  const other = await anotherPhone();
  await skipOnboarding(other);
  await registerBike(other, "DEMO-0001");
  await logReading(other, 20);
  await submitLogin(other, "Sign in", login);
  await answer(other, "Merge");

  await tap(other, "Combine");
  await answer(other, "Combine");
  await expect(shown(other, /registered twice/)).toBeHidden();
  expect(JSON.parse(await download(other, "Export data"))).toMatchObject({ bikes: [{}], readings: [{}, {}] });
});

test("a guest's export restores on a wiped phone, twice over, and brings a deleted bike back on request", async ({
  page,
  anotherPhone,
}) => {
  await addBike(page, { Name: "Vélo 🚲" }, "mi");
  await logReading(page, 123.4);
  await openService(page, "tires");
  await markDone(page, { Notes: "Both", Cost: "59.90" });
  await tap(page, "Back");
  await openTab(page, "Account");
  const file = await download(page, "Export data");
  expect(recordsIn(file)).toHaveLength(8);

  const wiped = await anotherPhone();
  await skipOnboarding(wiped);
  await openTab(wiped, "Account");
  await restore(wiped, file);
  await expect(shown(wiped, "1 bike, 5 service items, 1 reading, 1 service record")).toBeVisible();
  await restore(wiped, file);
  await expect(shown(wiped, "Nothing new in this file")).toBeVisible();
  expect(recordsIn(await download(wiped, "Export data"))).toEqual(recordsIn(file));

  await deleteBike(wiped);
  await restore(wiped, file);
  await tap(wiped, "Bring back");
  await expectOdometer(wiped, "123.4");
});

test("a bad file gets a clear message and changes nothing", async ({ page }, testInfo) => {
  await addBike(page);
  await openTab(page, "Account");
  const before = await download(page, "Export data");
  const file = JSON.parse(before);
  file.bikes[0] = { ...file.bikes[0], name: "Changed", updatedAt: Date.now() + 1_000 };

  for (const [content, message] of [
    [JSON.stringify(file).slice(0, -30), "This file is cut off"],
    ['{"name": "Something else"}', "isn't an export from this app"],
    [JSON.stringify({ ...file, version: 2 }), "from a newer version"],
    [JSON.stringify({ ...file, readings: [{}] }), "invalid value at readings[0].id"],
  ]) {
    await restore(page, content);
    await expect(shown(page, message)).toBeVisible();
  }
  const oversized = testInfo.outputPath("oversized.json");
  await writeFile(oversized, JSON.stringify(file));
  await truncate(oversized, 51 * 2 ** 20);
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, "Restore from file")]);
  await chooser.setFiles(oversized);
  await expect(shown(page, "the limits are 50 MB")).toBeVisible();

  expect(recordsIn(await download(page, "Export data"))).toEqual(recordsIn(before));
});

test("the Account unit is the default for a new bike, after a relaunch too", async ({ page }) => {
  await openTab(page, "Account");
  await choose(page, "mi");
  await page.reload();
  await tap(page, "Add Bike");
  await expect(page.getByRole("radio", { name: "mi", exact: true })).toBeChecked();
});
