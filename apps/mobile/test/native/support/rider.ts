import { screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { launchApp, showQrCode } from "./app";

export const CONTACT = { Name: "Test Rider", Email: "rider@example.com", Phone: "+1 555 0142" };

export async function press(name, role = "button") {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function pressCard(testId) {
  await userEvent.press(await screen.findByTestId(testId));
}

/** Presses a button on Home's card for the basic service. */
export async function pressOnBasic(name) {
  const card = within(await screen.findByTestId("attention-basic"));
  await userEvent.press(card.getByRole("button", { name }));
}

export function findPage(name) {
  return screen.findByRole("heading", { name });
}

/** The field with that label, whatever unit follows it. */
export function findField(label) {
  return screen.findByLabelText(new RegExp(`^${label}( \\(.*\\))?$`));
}

export async function fill(values) {
  for (const [label, text] of Object.entries(values)) await userEvent.paste(await findField(label), text);
}

export function expectOdometer(text) {
  return waitFor(() => expect(screen.getByTestId("odometer")).toHaveTextContent(text));
}

export async function skipOnboarding() {
  await launchApp();
  await press("Skip");
}

export function findCamera() {
  return screen.findByTestId("camera", { includeHiddenElements: true });
}

/** From a fresh install to Home, with a bike of any brand at 0 km. */
export async function startWithBike() {
  await launchApp();
  await press("Add my bike");
  await fill({ Name: "Commuter" });
  await press("Save");
  await expectOdometer("0 km");
}

/** The same with one of the maker's. */
export async function startWithScannedBike(serial) {
  await skipOnboarding();
  await press("Scan QR");
  await findCamera();
  await showQrCode(serial);
  await press("Save");
  await expectOdometer("0 km");
}

export async function startWithOverdueBike() {
  await startWithBike();
  await logReadings("950", "1,001");
}

/** From Home and back, in steps too small to count as a jump. */
export async function logReadings(...readings) {
  for (const reading of readings) {
    await press("Update");
    await fill({ Reading: reading });
    await press("Save");
    await expectOdometer(`${reading} km`);
  }
}
