import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { IconName } from "@/types/icon";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon } from "./Icon";

interface Props {
  icon: IconName;
  value: string;
  label: string;
  testID?: string;
}

/** One figure. Put tiles in a `TileGrid`. */
export function Tile({ icon, value, label, testID }: Props): ReactNode {
  return (
    <Card accessible testID={testID} style={styles.tile}>
      <Icon name={icon} size={32} />
      <AppText kind="heading" centered>
        {value}
      </AppText>
      <AppText kind="label" tone="neutral" centered>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: "40%", alignItems: "center", gap: 4, paddingHorizontal: 8 },
});
