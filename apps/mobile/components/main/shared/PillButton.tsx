import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
import type { IconName } from "@/types/icon";
import { palette } from "@/utils/palette";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";

interface Props {
  label: string;
  onPress: () => void;
  look?: "filled" | "outlined" | "text";
  icon?: IconName;
  /** Shares out the width of a row. */
  grow?: boolean;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Says what the button acts on, where its label alone does not. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Paper's own Button cuts its label at one line, which large text needs to pass. */
export function PillButton(props: Props): ReactNode {
  const { label, onPress, look = "filled", icon, grow, danger, busy, disabled, hint, style } = props;
  const ink = danger ? palette.redText : palette.blueText;
  const color = look === "filled" ? palette.onFill : ink;
  return (
    <TouchableRipple
      role="button"
      accessibilityHint={hint}
      aria-busy={busy}
      borderless
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.pill,
        look === "filled" && { backgroundColor: danger ? palette.redText : palette.blueFill },
        look === "outlined" && { borderColor: ink, borderWidth: 1 },
        look === "text" && styles.text,
        grow && styles.grow,
        disabled && styles.disabled,
        style,
      ]}
    >
      <Row gap={6} style={styles.content}>
        {busy ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          icon && <Icon name={icon} size={18} color={color} />
        )}
        <AppText kind="label" centered style={{ color }}>
          {label}
        </AppText>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 44,
    maxWidth: "100%",
    borderRadius: 22,
    paddingHorizontal: 18,
    paddingVertical: 6,
    justifyContent: "center",
  },
  text: { paddingHorizontal: 10 },
  grow: { flexGrow: 1, paddingHorizontal: 12 },
  disabled: { opacity: 0.45 },
  content: { justifyContent: "center" },
});
