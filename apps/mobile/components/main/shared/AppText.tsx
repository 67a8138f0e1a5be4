import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { palette, tones, type Tone } from "@/utils/palette";

interface Props extends TextProps {
  kind?: keyof typeof styles;
  tone?: Tone;
  centered?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2;
}

export function AppText({ kind = "body", tone, centered, level, style, ...rest }: Props): ReactNode {
  return (
    <Text
      {...(level && { role: "heading", "aria-level": level })}
      style={[styles[kind], tone && { color: tones[tone].text }, centered && { textAlign: "center" }, style]}
      {...rest}
    />
  );
}

const base = { color: palette.text, flexShrink: 1, maxWidth: "100%" } as const;

const styles = StyleSheet.create({
  figure: { ...base, fontSize: 30, fontWeight: "700" },
  title: { ...base, fontSize: 22, fontWeight: "700" },
  heading: { ...base, fontSize: 17, fontWeight: "700" },
  subheading: { ...base, fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { ...base, fontSize: 15, lineHeight: 21 },
  label: { ...base, fontSize: 14, lineHeight: 19, fontWeight: "600" },
  detail: { ...base, fontSize: 13, lineHeight: 18, color: palette.mutedText },
  badge: { ...base, fontSize: 12, fontWeight: "600" },
});
