import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { PNG } from "pngjs";
import { PixelRatio, StyleSheet } from "react-native";
import { captureRef } from "react-native-view-shot";
import { logReadings, press, pressCard, startWithBike } from "./support/rider";

const OFF_SCREEN = { includeHiddenElements: true };

async function openImpact() {
  await startWithBike();
  await logReadings("50");
  await pressCard("impact-summary");
}

/** Does the system's part, and gives the size in points at which the card was drawn. */
async function layOutCard() {
  const card = await screen.findByTestId("poster-capture", OFF_SCREEN);
  const { width, height } = StyleSheet.flatten(card.props.style);
  fireEvent(card, "layout", { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
  return [width, height];
}

function findIdleShareButton() {
  return screen.findByRole("button", { name: "Share", busy: false, disabled: false });
}

test.each([2, 2.625, 3])(
  "at density %s the share sheet gets a PNG file of the exact size",
  async (density) => {
    jest.spyOn(PixelRatio, "get").mockReturnValue(density);
    await openImpact();
    for (const [shape, pixels] of Object.entries({ Square: [1080, 1080], Story: [1080, 1920] })) {
      await press(shape, "radio");
      await press("Share");
      const points = await layOutCard();
      await findIdleShareButton();

      const [uri, { mimeType }] = shareAsync.mock.lastCall;
      const { width, height } = PNG.sync.read(Buffer.from(await new File(uri).bytes()));
      expect([uri, mimeType]).toEqual([expect.stringMatching(/^file:\/\/.*\.png$/), "image/png"]);
      expect([width, height]).toEqual(pixels);
      expect(points.map((length) => Math.round(length * density))).toEqual(pixels);
    }
  },
);

test("a double tap opens one share sheet, and closing it claims nothing", async () => {
  let closeSheet;
  shareAsync.mockImplementationOnce(() => new Promise((resolve) => (closeSheet = resolve)));
  await openImpact();
  const share = await findIdleShareButton();
  await userEvent.press(share);
  await layOutCard();
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await userEvent.press(share);
  expect(screen.queryByTestId("poster-capture", OFF_SCREEN)).not.toBeOnTheScreen();

  closeSheet();
  await findIdleShareButton();
  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId("toastAnimatedContainer")).toBeEmptyElement();
});

test.each([
  ["capture", captureRef],
  ["share sheet", shareAsync],
])("a failed %s says so, and the next try works", async (_step, nativeCall) => {
  nativeCall.mockRejectedValueOnce(new Error("Failed"));
  await openImpact();
  await press("Share");
  await layOutCard();
  await screen.findByText("Couldn't share the card. Please try again.");

  shareAsync.mockClear();
  await press("Share");
  await layOutCard();
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
});

test("Share on Home's milestone opens the sheet without another tap", async () => {
  await startWithBike();
  await logReadings("120");
  await press("Share");
  expect(await screen.findByTestId("poster-preview")).toHaveAccessibleName(/Past 100 km/);
  await layOutCard();
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
});
