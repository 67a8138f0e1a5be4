import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { palette } from "@/utils/palette";
import { barPath } from "../barPath";
import type { PosterChartContent } from "./content";
import { emsOf } from "./fitText";
import { MARGIN, type PosterLayout } from "./layouts";
import { PosterText } from "./PosterText";

const BAR_FILL = 0.72;
const EMPTY = 5;
const SHORTEST = 10;
const VALUE_SIZE = 28;

/** The bars stand on the horizon like a skyline that the rider is leaving behind. */
export function PosterChart({
  layout,
  chart,
}: {
  layout: PosterLayout;
  chart: PosterChartContent;
}): ReactNode {
  const { shares, marked, markedValue } = chart;
  const base = layout.horizon;
  const pitch = layout.chart.width / (shares.length - 1 + BAR_FILL);
  const width = pitch * BAR_FILL;
  const bars = shares.map((share, index) => ({
    x: MARGIN + index * pitch,
    height: share === 0 ? EMPTY : Math.max(SHORTEST, share * layout.chart.height),
    look: index === marked ? "marked" : share === 0 ? "empty" : "plain",
  }));
  // One path to a look, since capturing in a browser costs time for each element.
  const outline = (wanted: string): string =>
    bars
      .map(({ look, ...bar }) => (look === wanted ? barPath({ ...bar, width, base, radius: 16 }) : ""))
      .join("");
  const halfValue = (emsOf(markedValue) * VALUE_SIZE) / 2;
  const right = MARGIN + layout.chart.width;
  const markedX = MARGIN + marked * pitch + width / 2;
  const top = base - layout.chart.height;
  const axis = { y: base + 38, fontSize: 22, fill: palette.blueLight };
  return (
    <>
      <Path d={outline("empty")} fill={palette.onFill} fillOpacity={0.35} />
      <Path d={outline("plain")} fill={palette.blueLight} />
      <Path d={`M${markedX} ${top}V${base}`} stroke={palette.onFill} strokeWidth={2} strokeDasharray="4 6" />
      <Path d={outline("marked")} fill={palette.onFill} />
      <PosterText
        x={Math.max(MARGIN + halfValue, markedX)}
        y={top - 14}
        fontSize={VALUE_SIZE}
        fontWeight="700"
        textAnchor="middle"
      >
        {markedValue}
      </PosterText>
      <PosterText {...axis} x={MARGIN}>
        {chart.from}
      </PosterText>
      <PosterText {...axis} x={(MARGIN + right) / 2} textAnchor="middle">
        {chart.title}
      </PosterText>
      <PosterText {...axis} x={right} textAnchor="end">
        {chart.to}
      </PosterText>
    </>
  );
}
