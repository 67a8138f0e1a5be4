import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { Size } from "@/types/sharing";

export function layoutSizeFor({ width, height }: Size): Size {
  return { width, height };
}

/**
 * view-shot draws at the window's density and has no option for it. At a density such as 2.625 the result
 * would have to be resampled, so the density reads as 1 for as long as the capture takes.
 */
export async function capturePng(view: View): Promise<string> {
  const density = { ...Object.getOwnPropertyDescriptor(window, "devicePixelRatio") };
  Object.defineProperty(window, "devicePixelRatio", { value: 1, configurable: true });
  try {
    return await captureRef(view, { format: "png", result: "base64" });
  } finally {
    Object.defineProperty(window, "devicePixelRatio", density);
  }
}
