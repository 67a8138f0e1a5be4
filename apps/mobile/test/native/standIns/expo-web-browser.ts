export const openBrowserAsync = jest.fn(async () => ({
  type: process.env.EXPO_OS === "ios" ? "cancel" : "opened",
}));
