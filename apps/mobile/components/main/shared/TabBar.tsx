import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useGarage } from "@/hooks/useGarage";
import type { IconName } from "@/types/icon";
import type { TabParams } from "@/types/navigation";
import { palette } from "@/utils/palette";
import { TabButton } from "./TabButton";

interface Props extends BottomTabBarProps {
  tabs: readonly { name: keyof TabParams; icon: IconName }[];
}

/** The stock bar has a fixed height and cuts its labels short under large text. */
export function TabBar({ tabs, state, navigation, insets }: Props): ReactNode {
  const { t } = useTranslation();
  const attentionCount = useGarage().reduce((count, { attention }) => count + attention.length, 0);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, icon }, index) => (
        <TabButton
          key={name}
          icon={icon}
          label={t(`tabs.${name}`)}
          isSelected={index === state.index}
          attentionCount={name === "Home" ? attentionCount : 0}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    backgroundColor: palette.page,
    borderTopWidth: 1,
    borderTopColor: palette.track,
  },
});
