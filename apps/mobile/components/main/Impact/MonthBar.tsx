import { yearOf, type Month } from "@ebike/core/impact/month";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import Svg, { Path, Text } from "react-native-svg";
import { formatMonthName } from "@/utils/format";
import { palette } from "@/utils/palette";
import { SVG_FONT } from "../shared/svgFont";
import { barPath } from "./barPath";

const HEIGHT = 184;
const BASE = 144;
const TALLEST = 134;
const EMPTY = 2;
const SHORTEST = 5;
const BAR_WIDTH = 28;

interface Props {
  month: Month;
  /** The month and its value, for a screen reader. */
  label: string;
  width: number;
  /** Of the tallest bar, from 0 to 1. */
  share: number;
  isCounted: boolean;
  isChosen: boolean;
  onPress: () => void;
}

export function MonthBar({ month, label, width, share, isCounted, isChosen, onPress }: Props): ReactNode {
  const height = share === 0 ? EMPTY : Math.max(SHORTEST, share * TALLEST);
  const blue = isChosen ? palette.blueText : palette.blue;
  // Each quarter carries its year, so that one is always in view.
  const showsYear = Number(month.slice(5)) % 3 === 1;
  const text = {
    x: width / 2,
    textAnchor: "middle",
    fontFamily: SVG_FONT,
    fill: isChosen ? palette.blueText : palette.mutedText,
  } as const;
  return (
    <TouchableRipple
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      borderless
      onPress={onPress}
      style={[styles.column, { width }, isChosen && styles.chosen]}
    >
      <Svg width={width} height={HEIGHT} pointerEvents="none">
        <Path
          d={barPath({
            x: (width - BAR_WIDTH) / 2,
            width: BAR_WIDTH,
            base: BASE,
            height,
            radius: BAR_WIDTH / 3,
          })}
          fill={isCounted && share > 0 ? blue : palette.border}
        />
        <Text {...text} y={BASE + 18} fontSize={13} fontWeight="600">
          {formatMonthName(month)}
        </Text>
        {showsYear && (
          <Text {...text} y={BASE + 33} fontSize={12}>
            {yearOf(month)}
          </Text>
        )}
      </Svg>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  column: { borderRadius: 6 },
  chosen: { backgroundColor: palette.blueTint },
});
