import { Platform } from "react-native";

/** The system's font for text in a drawing, where a browser would otherwise use a serif. */
export const SVG_FONT: string | undefined = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});
