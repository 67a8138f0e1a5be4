import { screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { findBrowserPage, launchApp, leaveBrowser, phone, returnToApp, setOnline } from "./support/app";
import { openDatePicker, pickDay } from "./support/datePicker";
import nativeBrowser from "./support/nativeBrowser";
import { setClock } from "./support/phone";
import {
  CONTACT,
  fill,
  findPage,
  logReadings,
  press,
  pressOnBasic,
  startWithOverdueBike,
  startWithScannedBike,
} from "./support/rider";

test("one tap opens the model's booking page in the app, and with no browser its address is shown", async () => {
  await startWithScannedBike("DEMO-0001");
  await logReadings("700", "1,300");
  await pressOnBasic("Book service");
  expect(await findBrowserPage()).toBe("https://example.com/book?model=city");
  await leaveBrowser();

  nativeBrowser.openBrowserAsync.mockRejectedValueOnce(new Error("No matching browser activity found"));
  await pressOnBasic("Book service");
  await findPage("Couldn't open the booking page");
  expect(screen.getByText("https://example.com/book?model=city")).toHaveProp("selectable", true);
  expect(openURL).not.toHaveBeenCalled();
});

test("one tap calls the dealer, and a call that cannot start shows the number and offers the form", async () => {
  await startWithScannedBike("DEMO-0002");
  await logReadings("700");
  await pressOnBasic("Book service");
  expect(openURL.mock.calls).toEqual([["tel:+1-202-555-0142"]]);

  openURL.mockRejectedValueOnce(new Error("Unable to open URL"));
  await pressOnBasic("Book service");
  await findPage("Couldn't start the call");
  expect(screen.getByText("+1-202-555-0142")).toBeOnTheScreen();
  await press("Send a request instead");
  await findPage("Service Request");
});

test("a request made offline lasts over a relaunch, and goes out once on reconnect", async () => {
  setClock("2026-03-10T12:00");
  phone.isOnline = false;
  await startWithOverdueBike();
  await pressOnBasic("Book service");
  expect(await openDatePicker("Preferred date")).toEqual({ day: "2026-03-11", min: "2026-03-10" });
  await pickDay("2026-03-17");
  await fill(CONTACT);
  await press("Send request");
  await screen.findByText("Waiting for a connection");
  await launchApp();
  await screen.findByText("Waiting for a connection");

  await setOnline(true);
  await returnToApp();
  await screen.findByText("Request sent");
  await launchApp();
  await screen.findByText("Request sent");
  await pressOnBasic("Mark done");
  await press("Save");
  await screen.findByText("All clear");

  expect(phone.sentRequests.map(({ url, data }) => [url, JSON.parse(data)])).toMatchObject([
    [
      "/service-requests",
      { kind: "basic", preferredDate: "2026-03-17", contactEmail: CONTACT.Email, bike: { odometerKm: 1001 } },
    ],
  ]);
});
