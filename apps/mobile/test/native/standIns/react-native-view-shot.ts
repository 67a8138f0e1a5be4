import { PNG } from "pngjs";
import { PixelRatio } from "react-native";
import { IS_ANDROID } from "../support/phone";

/** Android takes whole pixels, and iOS points at the screen's density. */
function toPixels(length) {
  return IS_ANDROID ? Math.trunc(length) : Math.ceil(length * PixelRatio.get());
}

/** The picture is blank, but has the size that the system's would. */
export const captureRef = jest.fn(async (_view, { width, height, result }) => {
  const picture = new PNG({ width: toPixels(width), height: toPixels(height) });
  return PNG.sync.write(picture, { filterType: 0 }).toString(result);
});
