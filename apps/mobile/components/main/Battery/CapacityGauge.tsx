import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "@/utils/palette";
import { Row } from "../shared/Row";

const WORN_BELOW_PERCENT = 80;

/** A battery on its side, filled to `percent`. */
export function CapacityGauge({ percent }: { percent: number }): ReactNode {
  const backgroundColor = percent < WORN_BELOW_PERCENT ? palette.amber : palette.blue;
  return (
    <Row gap={2}>
      <View style={styles.shell}>
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
      </View>
      <View style={styles.terminal} />
    </Row>
  );
}

const styles = StyleSheet.create({
  shell: {
    flex: 1,
    padding: 3,
    borderRadius: 9,
    borderWidth: 2,
    borderColor: palette.muted,
    backgroundColor: palette.page,
  },
  fill: { height: 30, borderRadius: 5 },
  terminal: {
    width: 5,
    height: 16,
    borderTopRightRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: palette.muted,
  },
});
