export const crash = {
  title: "Something went wrong",
  detail: "This screen stopped working. Everything that you had saved is still here.",
  wayBack: "Back to Home",
} as const;
