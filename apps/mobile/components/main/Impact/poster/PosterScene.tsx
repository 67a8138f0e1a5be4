import type { ReactNode } from "react";
import { Circle, G, Rect } from "react-native-svg";
import { palette } from "@/utils/palette";
import { Cyclist } from "./Cyclist";
import type { PosterLayout } from "./layouts";

const SUN = { cy: -170, r: 250 };
const GLOW_RADII = [1130, 880, 650, 440];

/** A rider against the sun, on the road that the figures are printed on. */
export function PosterScene({
  layout: { width, height, horizon, rider },
}: {
  layout: PosterLayout;
}): ReactNode {
  return (
    <>
      <Rect width={width} height={height} fill={palette.blueText} />
      <G transform={`translate(${rider.x} ${horizon}) scale(${rider.scale})`}>
        {GLOW_RADII.map((r) => (
          <Circle key={r} cy={SUN.cy} r={r} fill={palette.blue} fillOpacity={0.2} />
        ))}
        <Circle {...SUN} fill={palette.gold} />
        <Cyclist />
      </G>
      <Rect y={horizon} width={width} height={height - horizon} fill={palette.navy} />
    </>
  );
}
