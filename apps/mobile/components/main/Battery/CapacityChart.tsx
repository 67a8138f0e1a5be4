import type { CapacityCurve, CurvePoint } from "@ebike/core/battery/curve";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Polygon, Polyline, Text } from "react-native-svg";
import { palette } from "@/utils/palette";
import { SVG_FONT } from "../shared/svgFont";

const [WIDTH, HEIGHT] = [300, 130];
const PLOT = { left: 5, right: WIDTH - 5, top: 36, lowest: HEIGHT - 34 };
const LABEL = { fontSize: 12, fontWeight: "600", fontFamily: SVG_FONT };
const LINE = { fill: "none", stroke: palette.blue, strokeWidth: 3, strokeLinecap: "round" } as const;

/** Keeps a centred label inside the chart. */
function within(x: number, halfWidth: number): number {
  return Math.min(WIDTH - halfWidth, Math.max(halfWidth, x));
}

export function CapacityChart({
  curve,
  warrantyDay,
}: {
  curve: CapacityCurve;
  warrantyDay: number | null;
}): ReactNode {
  const { t } = useTranslation();
  const { past, ahead } = curve;
  const [today, last] = [ahead[0], ahead.at(-1)];
  if (today === undefined || last === undefined) return null;
  const x = (day: number): number => PLOT.left + ((PLOT.right - PLOT.left) * day) / last.day;
  const y = (percent: number): number =>
    PLOT.top + ((PLOT.lowest - PLOT.top) * (100 - percent)) / Math.max(20, 100 - last.percent);
  const path = (points: CurvePoint[]): string =>
    points.map(({ day, percent }) => `${x(day)},${y(percent)}`).join(" ");
  return (
    <View style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Polygon
          points={`${path(past)} ${x(today.day)},${HEIGHT} ${x(0)},${HEIGHT}`}
          fill={palette.blue}
          fillOpacity={0.14}
        />
        {warrantyDay !== null && warrantyDay >= 0 && (
          <>
            <Line
              x1={x(warrantyDay)}
              x2={x(warrantyDay)}
              y1={18}
              y2={HEIGHT}
              stroke={palette.amber}
              strokeWidth={1.5}
            />
            <Text
              {...LABEL}
              x={within(x(warrantyDay), 42)}
              y={12}
              textAnchor="middle"
              fill={palette.amberText}
            >
              {t("battery.warrantyEnd")}
            </Text>
          </>
        )}
        <Polyline {...LINE} points={path(past)} />
        <Polyline {...LINE} points={path(ahead)} strokeDasharray="1 7" />
        <Circle cx={x(today.day)} cy={y(today.percent)} r={5} fill={palette.blueText} />
        <Text
          {...LABEL}
          x={within(x(today.day), 18)}
          y={y(today.percent) - 11}
          textAnchor="middle"
          fill={palette.blueText}
        >
          {t("battery.today")}
        </Text>
        <Text {...LABEL} x={WIDTH} y={y(last.percent) + 20} textAnchor="end" fill={palette.mutedText}>
          {t("battery.percent", { value: curve.endPercent })}
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: WIDTH / HEIGHT },
});
