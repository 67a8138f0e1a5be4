import type { ReactNode } from "react";
import Svg from "react-native-svg";
import { palette } from "@/utils/palette";
import type { PosterContent } from "./content";
import { MARGIN, POSTER_LAYOUTS } from "./layouts";
import { PosterChart } from "./PosterChart";
import { PosterFigures } from "./PosterFigures";
import { PosterHeading } from "./PosterHeading";
import { PosterScene } from "./PosterScene";
import { PosterText } from "./PosterText";

/** The card as one drawing that fills its parent, so neither screen density nor text size can move anything. */
export function Poster({ content }: { content: PosterContent }): ReactNode {
  const layout = POSTER_LAYOUTS[content.shape];
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${layout.width} ${layout.height}`}>
      <PosterScene layout={layout} />
      <PosterHeading layout={layout} content={content} />
      <PosterChart layout={layout} chart={content.chart} />
      <PosterFigures layout={layout} content={content} />
      <PosterText
        x={layout.width - MARGIN}
        y={layout.horizon + 40}
        fontSize={28}
        fontWeight="700"
        textAnchor="end"
        fill={palette.gold}
      >
        {content.appName}
      </PosterText>
    </Svg>
  );
}
