/** Fixed when the app is built. Without it, everything that works offline still works. */
export const apiAddress: string | undefined = process.env.EXPO_PUBLIC_API_URL || undefined;
