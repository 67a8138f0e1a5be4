import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import type { IconName } from "@/types/icon";
import { palette } from "@/utils/palette";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface Props {
  icon: IconName;
  label: string;
  isSelected: boolean;
  attentionCount: number;
  onPress: () => void;
}

export function TabButton({ icon, label, isSelected, attentionCount: count, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TouchableRipple
      role="tab"
      aria-selected={isSelected}
      accessibilityHint={count > 0 ? t("bike.attention", { count }) : undefined}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.content}>
        <Icon name={icon} size={24} color={isSelected ? palette.blueFill : palette.muted} />
        <AppText kind="badge" tone={isSelected ? "info" : "neutral"}>
          {label}
        </AppText>
        {count > 0 && (
          <View aria-hidden testID="tab-badge" style={styles.badge}>
            <AppText kind="badge" maxFontSizeMultiplier={1.5} style={styles.count}>
              {count}
            </AppText>
          </View>
        )}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, minWidth: 62, paddingHorizontal: 4, paddingVertical: 8 },
  content: { alignItems: "center", gap: 2 },
  badge: {
    position: "absolute",
    top: -5,
    left: "54%",
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 4,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 999,
    backgroundColor: palette.redText,
  },
  count: { color: palette.onFill },
});
