import { screen, userEvent } from "@testing-library/react-native";
import { launchApp, showQrCode } from "./support/app";

test("a bike scanned from the real server is still there after a relaunch", async () => {
  await launchApp();
  await userEvent.press(screen.getByRole("button", { name: "Skip" }));
  await userEvent.press(await screen.findByRole("button", { name: "Scan QR" }));
  await screen.findByTestId("camera", { includeHiddenElements: true });
  await showQrCode("DEMO-0001");
  await userEvent.paste(await screen.findByLabelText(/^Starting odometer/), "321");
  await userEvent.press(screen.getByRole("button", { name: "Save" }));
  await screen.findByTestId("odometer");

  await launchApp();

  expect(screen.getByTestId("odometer")).toHaveTextContent(/321/);
});
