import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "@/types/icon";
import { palette } from "@/utils/palette";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  /** 1 where it is the whole page. */
  level?: 1 | 2;
}

/** An empty or failed state. Its children are the buttons that say what to do next. */
export function BlankSlate({
  icon,
  title,
  detail,
  level = 2,
  children,
}: PropsWithChildren<Props>): ReactNode {
  return (
    <View style={styles.slate}>
      <View style={styles.disc}>
        <Icon name={icon} size={48} />
      </View>
      <AppText kind="heading" level={level} centered>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText tone="neutral" centered>
          {detail}
        </AppText>
      )}
      <Row wrap gap={12} style={styles.actions}>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  slate: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    paddingVertical: 32,
    paddingHorizontal: 8,
  },
  disc: { padding: 24, borderRadius: 48, backgroundColor: palette.blueTint },
  actions: { justifyContent: "center", marginTop: 4 },
});
