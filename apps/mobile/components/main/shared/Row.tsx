import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

interface Props extends ViewProps {
  gap?: number;
  /** Moves children to a new line when they do not fit, as with large text. */
  wrap?: boolean;
  /** Pushes the children apart, and wraps. */
  spread?: boolean;
  top?: boolean;
}

export function Row({ gap = 8, wrap, spread, top, style, ...rest }: Props): ReactNode {
  return (
    <View
      style={[
        styles.row,
        { gap },
        (wrap || spread) && styles.wrap,
        spread && styles.spread,
        top && styles.top,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  top: { alignItems: "flex-start" },
});
