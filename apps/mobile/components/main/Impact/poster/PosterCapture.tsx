import { useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { capturePng, layoutSizeFor } from "@/device/capture";
import { palette } from "@/utils/palette";
import type { PosterContent } from "./content";
import { POSTER_LAYOUTS } from "./layouts";
import { Poster } from "./Poster";

export interface CaptureJob {
  poster: PosterContent;
  /** Takes the PNG, in base64. */
  resolve: (png: string) => void;
  reject: (error: unknown) => void;
}

/** Draws the poster off screen at full size and captures it. A capture of the small preview would be blurred. */
export function PosterCapture({ job: { poster, resolve, reject } }: { job: CaptureJob }): ReactNode {
  const view = useRef<View>(null);
  const hasBegun = useRef(false);
  const pixels = POSTER_LAYOUTS[poster.shape];

  function capture(): void {
    if (view.current === null || hasBegun.current) return;
    hasBegun.current = true;
    capturePng(view.current, pixels).then(resolve, reject);
  }

  return (
    <View
      ref={view}
      aria-hidden
      collapsable={false}
      testID="poster-capture"
      onLayout={capture}
      style={[styles.offScreen, layoutSizeFor(pixels)]}
    >
      <Poster content={poster} />
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: "absolute", top: 0, left: -2_000, backgroundColor: palette.navy },
});
