import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export function TileGrid({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
});
