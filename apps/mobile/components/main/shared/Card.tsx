import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { palette, tones, type Tone } from "@/utils/palette";

interface Props extends ViewProps {
  /** Tints the card and gives it a coloured left edge. */
  tone?: Tone;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
}

export function Card({ tone, onPress, style, children, ...rest }: Props): ReactNode {
  const tint = tone && {
    backgroundColor: tones[tone].tint,
    borderLeftColor: tones[tone].edge,
    borderLeftWidth: 3,
  };
  if (onPress === undefined) {
    return (
      <View style={[styles.card, styles.content, tint, style]} {...rest}>
        {children}
      </View>
    );
  }
  return (
    <TouchableRipple role="button" borderless onPress={onPress} style={[styles.card, tint, style]} {...rest}>
      <View style={styles.content}>{children}</View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderRadius: 6,
    padding: 16,
    boxShadow: `0 1px 2px ${palette.shadow}`,
  },
  content: { gap: 12 },
});
