import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { IconName } from "@/types/icon";
import { palette, tones, type Tone } from "@/utils/palette";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";

interface Props {
  tone: Tone;
  icon: IconName;
  label: string;
  /** Filled rather than tinted, for what must stand out on a tinted card. */
  strong?: boolean;
}

export function StatusPill({ tone, icon, label, strong }: Props): ReactNode {
  const { text, tint, edge } = tones[tone];
  const color = strong ? palette.onFill : text;
  return (
    <Row
      gap={4}
      style={[styles.pill, { backgroundColor: strong ? text : tint, borderColor: strong ? text : edge }]}
    >
      <Icon name={icon} size={14} color={color} />
      <AppText kind="badge" style={{ color }}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, borderRadius: 999, borderWidth: 1, paddingHorizontal: 9, paddingVertical: 3 },
});
