import { screen } from "@testing-library/react-native";
import { phone } from "./support/app";
import { fill, press, pressCard, pressOnBasic, startWithOverdueBike } from "./support/rider";

jest.mock("@/device/apiAddress", () => ({ apiAddress: undefined }));

test("a build with no API address does all that works offline, says what it cannot do, and sends nothing", async () => {
  await startWithOverdueBike();
  await pressOnBasic("Book service");
  await screen.findByText("This copy of the app can't send requests");
  expect(screen.getByRole("button", { name: "Send request" })).toBeDisabled();
  await press("Back");
  await pressOnBasic("Mark done");
  await press("Save");
  await pressCard("impact-summary");
  expect(await screen.findByTestId("poster-preview")).toHaveAccessibleName(/92.5 kg/);
  await press("Back");

  await press("Shop", "tab");
  await screen.findByText(/built without a server, so it has no shop/);
  await press("Account", "tab");
  await screen.findByRole("button", { name: "Export data" });
  await press("Battery", "tab");
  await press("Register this bike");
  await fill({ "Serial number": "DEMO-0001" });
  await press("Look up");
  await screen.findByText("Connect to register");

  expect(phone.alarms.size).toBeGreaterThan(0);
  expect(phone.sentRequests).toEqual([]);
});
