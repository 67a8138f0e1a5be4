import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import type { ToastConfigParams } from "react-native-toast-message";
import { palette, tones } from "@/utils/palette";
import type { ToastAction } from "@/utils/toast";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { PillButton } from "./PillButton";
import { Row } from "./Row";

export function ToastCard({
  type,
  text1,
  isVisible,
  hide,
  props,
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  useEffect(() => {
    if (isVisible && text1) AccessibilityInfo.announceForAccessibility(text1);
  }, [isVisible, text1]);

  if (!isVisible) return null;
  const { action } = props;
  const { edge } = tones[type === "error" ? "danger" : "good"];
  return (
    <Row role="alert" style={[styles.toast, { borderLeftColor: edge }]}>
      <Icon name={type === "error" ? "alert-circle" : "check-circle"} color={edge} />
      <AppText kind="label" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <PillButton
          look="text"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: "92%",
    minHeight: 48,
    paddingHorizontal: 12,
    borderRadius: 6,
    borderLeftWidth: 3,
    backgroundColor: palette.page,
    boxShadow: `0 2px 10px ${palette.scrim}`,
  },
  message: { paddingVertical: 10 },
});
