import { PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { Size } from "@/types/sharing";

/** The size to lay a view out at so that it covers exactly these pixels, and is captured without scaling. */
export function layoutSizeFor({ width, height }: Size): Size {
  return { width: width / PixelRatio.get(), height: height / PixelRatio.get() };
}

/** A PNG in base64. iOS takes its size in points, and Android in pixels. */
export async function capturePng(view: View, pixels: Size): Promise<string> {
  const { width, height } = Platform.OS === "ios" ? layoutSizeFor(pixels) : pixels;
  return captureRef(view, { format: "png", result: "base64", width, height });
}
