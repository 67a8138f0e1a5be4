import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "@/utils/palette";

/** A bar filled to `share`, from 0 to 1. The words beside it carry the value. */
export function Meter({ share, color = palette.blue }: { share: number; color?: string }): ReactNode {
  const percent = Math.min(1, Math.max(0, share)) * 100;
  return (
    <View style={styles.track}>
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, backgroundColor: palette.track },
});
