// iOS gives a bare path and Android a URI.
export const captureRef = jest.fn(
  async () => `${process.env.EXPO_OS === "ios" ? "" : "file://"}/cache/capture.png`,
);
export const releaseCapture = jest.fn();
