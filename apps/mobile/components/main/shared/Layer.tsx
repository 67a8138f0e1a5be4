import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** What lies under a dialog or sheet is out of reach of screen readers and the keyboard too. */
export function Layer({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>): ReactNode {
  return (
    <View collapsable={false} aria-hidden={isCovered} {...{ inert: isCovered }} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
