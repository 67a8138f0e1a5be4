import { readFile } from "node:fs/promises";
import {
  answer,
  deleteBike,
  EXPORT_FIXTURE,
  newLogin,
  restore,
  saveRecoveryCode,
  submitLogin,
  waitUntilSynced,
} from "../support/account";
import {
  addBike,
  fill,
  LONGEST_NAME,
  openTab,
  registerBike,
  shown,
  skipOnboarding,
  tap,
} from "../support/rider";
import { test } from "../support/test";

test.beforeEach(({ page }) => skipOnboarding(page));

test("a guest's tab and the forms", async ({ page, shot }) => {
  await openTab(page, "Account");
  await shown(page, "You are not signed in").waitFor();
  await shot("account-guest");
  await tap(page, "Sign up");
  await shot("account-sign-up");
  await tap(page, "Back");
  await submitLogin(page, "Sign in", newLogin());
  await shown(page, /password is wrong/).waitFor();
  await shot("account-sign-in-refused");
  await tap(page, "Forgot password?");
  await fill(page, { "Recovery code": "ABCD", "New password": "short" });
  await tap(page, "Reset password");
  await shot("account-reset-errors");
});

test("signed in", async ({ page, context, shot }) => {
  await addBike(page, { Name: LONGEST_NAME });
  const login = newLogin();
  await submitLogin(page, "Sign up", { ...login, Email: `a.rather.long.address.of.a.${login.Email}` });
  await page.getByRole("dialog").waitFor();
  await shot("account-merge");
  await answer(page, "Keep on this device only");
  await shot("account-recovery-code");
  await saveRecoveryCode(page);
  await waitUntilSynced(page);
  await shot("account-signed-in");

  await context.setOffline(true);
  await tap(page, "Merge into account");
  await shown(page, /Couldn't sync/).waitFor();
  await shot("account-waiting");
});

test("leaving an account", async ({ page, shot }) => {
  await submitLogin(page, "Sign up", newLogin());
  await saveRecoveryCode(page);
  await tap(page, "New recovery code");
  await shot("account-new-code");
  await tap(page, "Back");
  await tap(page, "Delete account");
  await shot("account-delete");
  await answer(page, "Cancel");
  await openTab(page, "Home");
  await addBike(page);
  await waitUntilSynced(page);
  await tap(page, "Sign out");
  await shown(page, /Kept from/).waitFor();
  await shot("account-signed-out");
});

test("restoring", async ({ page, shot }) => {
  const file = await readFile(EXPORT_FIXTURE, "utf8");
  await openTab(page, "Account");
  await restore(page, file.slice(0, 500));
  await shown(page, "Nothing was changed").waitFor();
  await shot("account-restore-refused");
  await restore(page, file);
  await deleteBike(page);
  await restore(page, file);
  await shown(page, "Bring back").waitFor();
  await shot("account-restore-deleted-bike");
});

test("one serial twice", async ({ page, shot }) => {
  await registerBike(page, "DEMO-0001");
  await openTab(page, "Account");
  await restore(page, await readFile(EXPORT_FIXTURE, "utf8"));
  await shown(page, "Restored").waitFor();
  await shot("account-restored-twins");
});
