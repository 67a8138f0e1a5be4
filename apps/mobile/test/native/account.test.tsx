import { randomUUID } from "node:crypto";
import { screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { getItemAsync } from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import FIXTURE from "../fixtures/export-v1.json";
import { closeApp, launchApp, phone, returnToApp, setOnline } from "./support/app";
import { eraseDatabases } from "./support/nativeSqlite";
import { fill, press, skipOnboarding } from "./support/rider";

async function openAccountTab() {
  await skipOnboarding();
  await press("Account", "tab");
}

/** Signs the app in to a new account, and gives a client that acts as the rider's other phone. */
async function signIn() {
  const baseURL = process.env.EXPO_PUBLIC_API_URL;
  const login = { email: `${randomUUID()}@example.com`, password: "a long test password" };
  const { token } = (await axios.post("/auth/sign-up", login, { baseURL })).data;
  await openAccountTab();
  await press("Sign in");
  await fill({ Email: login.email, Password: login.password });
  await press("Sign in");
  await screen.findByText(/^Last synced/);
  return axios.create({ baseURL, headers: { Authorization: `Bearer ${token}` } });
}

async function restoreFixture() {
  const copy = new File(Paths.cache, "picked.json");
  copy.write(JSON.stringify(FIXTURE));
  phone.pickedFile = copy.uri;
  await press("Restore from file");
  await screen.findByText("Restored");
  return copy;
}

test("the token lives in the keychain, lasts over a relaunch, and goes at sign-out", async () => {
  await signIn();
  expect(phone.keychain.size).toBe(1);
  await launchApp();
  await press("Account", "tab");
  await press("Sign out");
  await screen.findByRole("button", { name: "Sign up" });
  await waitFor(() => expect(phone.keychain.size).toBe(0));
});

test("a token that outlived an uninstall is cleared at first launch, unread", async () => {
  await signIn();
  await closeApp();
  await eraseDatabases();
  getItemAsync.mockClear();

  await launchApp();
  await waitFor(() => expect(phone.keychain.size).toBe(0));
  expect(getItemAsync).not.toHaveBeenCalled();
});

test("no screen waits for the keychain", async () => {
  await signIn();
  getItemAsync.mockClear().mockImplementationOnce(() => new Promise(() => {}));
  await launchApp();
  await press("Account", "tab");
  await restoreFixture();
  expect(getItemAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByText("17 changes waiting")).toBeOnTheScreen();
});

test("a picked file is restored, and the export hands the same data to the share sheet", async () => {
  await openAccountTab();
  await press("Restore from file");
  await waitFor(() => expect(getDocumentAsync).toHaveBeenCalled());
  expect(screen.queryByText("Nothing was changed")).toBeNull();

  expect((await restoreFixture()).exists).toBe(false);
  await press("Export data");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([uri, mimeType]).toEqual([
    expect.stringMatching(/^file:\/\/.*\/ebike-tracker-[\d-]+\.json$/),
    "application/json",
  ]);
  expect(JSON.parse(await new File(uri).text())).toEqual({ ...FIXTURE, exportedAt: expect.any(String) });
});

test("it syncs on reconnect and on foreground, and reminders follow what arrives", async () => {
  const elsewhere = await signIn();
  const reminded = (name) =>
    [...phone.notifications.values()].some(({ content }) => content.body.includes(name));
  await setOnline(false);
  await restoreFixture();
  await screen.findByText(/Couldn't sync/);
  await setOnline(true);
  await screen.findByText("No changes waiting");
  expect((await elsewhere.get("/sync")).data.bikes).toHaveLength(2);
  await waitFor(() => expect(reminded("Tourer")).toBe(true));

  const [city, tourer] = FIXTURE.bikes;
  const added = { ...city, id: randomUUID(), name: "Added elsewhere" };
  await elsewhere.put("/sync/bikes", { records: [added], deleted: [tourer] });
  await returnToApp();
  await waitFor(() => expect([reminded("Tourer"), reminded("Added elsewhere")]).toEqual([false, true]));
});
