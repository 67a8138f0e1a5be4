import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { expect, type Page } from "@playwright/test";
import { fill, openTab, shown, tap } from "./rider";

export type Login = { Email: string; Password: string };

export const EXPORT_FIXTURE = "apps/mobile/test/fixtures/export-v1.json";

export function newLogin(): Login {
  return { Email: `rider-${randomUUID().slice(0, 8)}@example.com`, Password: "a long test password" };
}

export function answer(page: Page, name: string): Promise<void> {
  return tap(page.getByRole("dialog"), name);
}

/** From any tab, to the point where the form has been sent. */
export async function submitLogin(page: Page, form: "Sign in" | "Sign up", login: Login): Promise<void> {
  await openTab(page, "Account");
  await tap(page, form);
  await fill(page, login);
  await tap(page, form);
}

export async function saveRecoveryCode(page: Page): Promise<string> {
  const code = await page.getByTestId("recovery-code").innerText();
  await tap(page, "I've saved it");
  return code;
}

/** Ends on the Account tab. */
export async function waitUntilSynced(page: Page): Promise<void> {
  await openTab(page, "Account");
  await expect(shown(page, /^Last synced/)).toBeVisible();
  await expect(shown(page, "No changes waiting")).toBeVisible();
}

export async function returnToApp(page: Page): Promise<void> {
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}

export async function download(page: Page, buttonName: string): Promise<string> {
  const [file] = await Promise.all([page.waitForEvent("download"), tap(page, buttonName)]);
  return readFile(await file.path(), "utf8");
}

export async function restore(page: Page, content: string): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, "Restore from file")]);
  await chooser.setFiles({ name: "export.json", mimeType: "application/json", buffer: Buffer.from(content) });
}

/** Deletes the selected bike, and ends on the Account tab. */
export async function deleteBike(page: Page): Promise<void> {
  await openTab(page, "Home");
  await tap(page, "Edit Bike");
  await tap(page, "Delete bike");
  await answer(page, "Delete");
  await openTab(page, "Account");
}
