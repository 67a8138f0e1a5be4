import { act, screen, waitFor } from "@testing-library/react-native";
import { Keyboard, ScrollView, View } from "react-native";
import { launchApp, phone, pressAndroidBack, returnToApp } from "./support/app";
import { openDatePicker, pickDay } from "./support/datePicker";
import { IS_ANDROID, setClock } from "./support/phone";
import {
  expectOdometer,
  fill,
  findField,
  findPage,
  logReadings,
  press,
  pressCard,
  pressOnBasic,
  startWithBike,
} from "./support/rider";

beforeEach(() => {
  setClock("2026-03-10T12:00");
  phone.isOnline = false;
});

test("offline, a rider adds a bike, logs readings, marks what is due done, and deletes the bike", async () => {
  await launchApp();
  await press("Add my bike");
  await fill({ Name: "Commuter", "Starting odometer": "500" });
  expect(await openDatePicker("Purchase date")).toEqual({ day: "2026-03-10", max: "2026-03-10" });
  await pickDay("2026-01-31");
  expect(await findField("Purchase date")).toHaveTextContent(/31 Jan 2026/);
  await press("Save");
  await screen.findByText("All clear");

  await press("Update");
  await fill({ Reading: "400" });
  await press("Save");
  await screen.findByText("Reading can't go down");
  await fill({ Reading: "1 501,5" });
  expect(await openDatePicker("Date")).toEqual({ day: "2026-03-10", min: "2026-01-31", max: "2026-03-10" });
  await pickDay("2026-03-10");
  await press("Save");
  await findPage("Is 1,501.5 km right?");
  await press("Confirm");
  expect(await screen.findByTestId("attention-basic")).toHaveTextContent(/Overdue.*1.5 km over/);

  await pressOnBasic("Mark done");
  await press("Save");
  await screen.findByText("All clear");
  await press("Undo");
  await pressOnBasic("Mark done");
  await fill({ Notes: "New chain 🚲", Cost: "12,5" });
  await press("Save");
  await screen.findByText("All clear");

  await launchApp();
  await expectOdometer("1,501.5 km");
  await press("Services", "tab");
  await pressCard("service-basic");
  expect(await screen.findAllByRole("button", { name: /^Edit the record/ })).toHaveLength(1);
  expect(screen.getByText(/New chain 🚲/)).toBeOnTheScreen();
  expect(screen.getByText(/^Total cost .12\.50$/)).toBeOnTheScreen();

  await press("Back");
  await press("Home", "tab");
  await press("Edit Bike");
  await press("Delete bike");
  await press("Delete");
  await screen.findByText("Add your first bike");
  await launchApp();
  expect(screen.getByText("Add your first bike")).toBeOnTheScreen();
});

test("coming back on a later day shows what has fallen due meanwhile", async () => {
  await startWithBike();
  setClock("2026-09-06T07:00");
  await returnToApp();
  expect(await screen.findByTestId("attention-basic")).toHaveTextContent(/Time limit reached today/);
  expect(screen.getByTestId("odometer-prompt")).toHaveTextContent(/180 days old/);
});

test("the date picker still opens when a journey west puts today before the purchase", async () => {
  await startWithBike();
  setClock("2026-03-09T22:00");
  await returnToApp();
  await press("Update");
  expect(await openDatePicker("Date")).toEqual({ day: "2026-03-09", min: "2026-03-09", max: "2026-03-09" });
});

test("Save scrolls to a date that it refuses, leaving room for the label", async () => {
  await launchApp();
  await press("Add my bike");
  await fill({ Name: "Commuter", "Starting odometer": "500" });
  await press("I know when", "radio");
  await fill({ "Last service odometer": "400" });
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementationOnce((_content, report) => report(0, 700, 358, 44));
  await press("Save");
  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 636 }));
});

test("a sheet opened from a form puts that form's keyboard away", async () => {
  await startWithBike();
  await pressCard("next-up");
  await press("Mark done");
  await fill({ Odometer: "40" });
  await press("Save");
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await press("Update the odometer to 40 km");
  expect(await findField("Reading")).toHaveDisplayValue("40");
  expect(dismiss).toHaveBeenCalledTimes(1);

  await fill({ Reading: "41" });
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test("an entry in the odometer log can be corrected and deleted", async () => {
  await startWithBike();
  await logReadings("900");
  await press("Odometer log");
  await press("Edit 900 km on 10 Mar 2026");
  await fill({ Reading: "90" });
  await press("Save");
  await press("Delete 90 km on 10 Mar 2026");
  await press("Delete");
  await press("Back");
  await expectOdometer("0 km");
});

if (IS_ANDROID) {
  test("Back closes one thing at a time: a dialog, then the sheet, asking before typed text is lost", async () => {
    await startWithBike();
    await press("Odometer log");
    await press("Update");
    await findPage("Update Odometer");
    await pressAndroidBack();
    await findPage("Odometer log");

    await press("Update");
    await fill({ Reading: "6000" });
    await press("Save");
    await findPage("Is 6,000 km right?");
    // A new day renders the sheet again under the dialog.
    setClock("2026-03-11T00:00");
    await returnToApp();
    await pressAndroidBack();
    await screen.findByRole("button", { name: "Save", busy: false });
    await pressAndroidBack();
    await findPage("Discard what you typed?");
    await pressAndroidBack();
    expect(await findField("Reading")).toHaveDisplayValue("6000");

    await pressAndroidBack();
    await press("Discard");
    await findPage("Odometer log");
    await pressAndroidBack();
    await expectOdometer("0 km");
  });

  test("Back on a form asks before typed text is lost", async () => {
    await launchApp();
    await press("Add my bike");
    await fill({ Name: "Half typed" });
    await pressAndroidBack();
    await press("Cancel");
    expect(await findField("Name")).toHaveDisplayValue("Half typed");
    await pressAndroidBack();
    await press("Discard");
    expect(await screen.findByText("Add your first bike")).toBeOnTheScreen();
  });

  test("cancelling the date dialog leaves an empty date empty", async () => {
    await launchApp();
    await press("Add my bike");
    await fill({ "Starting odometer": "500" });
    await press("I know when", "radio");
    await openDatePicker("Last service date");
    await act(async () => phone.dateDialog.answer({ action: "dismissedAction" }));
    await waitFor(() => expect(phone.dateDialog).toBeNull());
    expect(await findField("Last service date")).toHaveTextContent(/Choose a date/);
  });
}
