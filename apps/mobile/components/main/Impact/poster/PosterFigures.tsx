import { Fragment, type ReactNode } from "react";
import { palette } from "@/utils/palette";
import type { PosterContent } from "./content";
import { emsOf, fittedSize } from "./fitText";
import { MARGIN, type PosterLayout } from "./layouts";
import { PosterText } from "./PosterText";

const GUTTER = 12;

export function PosterFigures({
  layout,
  content,
}: {
  layout: PosterLayout;
  content: PosterContent;
}): ReactNode {
  const { figures, assumption } = content;
  const { columns, rowHeight, labelSize } = layout.figures;
  const room = layout.width - 2 * MARGIN;
  const columnWidth = room / columns;
  const widest = Math.max(...figures.map(({ value }) => emsOf(value)));
  const size = fittedSize(layout.figures.size, widest, columnWidth - GUTTER);
  return (
    <>
      {figures.map(({ label, value }, index) => {
        const x = MARGIN + (index % columns) * columnWidth;
        const y = layout.figures.y + Math.floor(index / columns) * rowHeight;
        return (
          <Fragment key={label}>
            <PosterText x={x} y={y} fontSize={size} fontWeight="700">
              {value}
            </PosterText>
            <PosterText x={x} y={y + labelSize * 1.4} fontSize={labelSize} fill={palette.blueLight}>
              {label}
            </PosterText>
          </Fragment>
        );
      })}
      <PosterText
        x={MARGIN}
        y={layout.footerY}
        fontSize={fittedSize(labelSize, emsOf(assumption), room)}
        fontWeight="400"
        fill={palette.blueLight}
      >
        {assumption}
      </PosterText>
    </>
  );
}
