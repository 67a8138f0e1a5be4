import type { ReactNode } from "react";
import { TSpan } from "react-native-svg";
import { palette } from "@/utils/palette";
import type { PosterContent } from "./content";
import { emsOf, fittedSize } from "./fitText";
import { MARGIN, type PosterLayout } from "./layouts";
import { PosterText } from "./PosterText";

const UNIT_SCALE = 0.5;

export function PosterHeading({
  layout,
  content,
}: {
  layout: PosterLayout;
  content: PosterContent;
}): ReactNode {
  const { value, unit, caption } = content.headline;
  const room = layout.width - 2 * MARGIN;
  const size = fittedSize(layout.headline.size, emsOf(value) + emsOf(` ${unit}`) * UNIT_SCALE, room);
  return (
    <>
      <PosterText x={MARGIN} y={layout.kickerY} fontSize={32} fontWeight="700" letterSpacing={4}>
        {content.kicker.toUpperCase()}
      </PosterText>
      <PosterText x={layout.width - MARGIN} y={layout.kickerY} fontSize={32} textAnchor="end">
        {content.period}
      </PosterText>
      <PosterText x={MARGIN - size / 30} y={layout.headline.y} fontSize={size} fontWeight="800">
        <TSpan>{value}</TSpan>
        <TSpan dx={size / 10} fontSize={size * UNIT_SCALE} fill={palette.gold}>
          {unit}
        </TSpan>
      </PosterText>
      <PosterText
        x={MARGIN}
        y={layout.caption.y}
        fontSize={fittedSize(layout.caption.size, emsOf(caption), room)}
      >
        {caption}
      </PosterText>
    </>
  );
}
