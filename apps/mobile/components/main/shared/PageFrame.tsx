import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palette } from "@/utils/palette";
import { AppText } from "./AppText";
import { RoundButton } from "./RoundButton";
import { Row } from "./Row";

export interface PageProps extends PropsWithChildren {
  title: string;
  /** The pill at the right of the title. */
  action?: ReactNode;
}

/** The content style of whatever scrolls inside a `PageFrame`. */
export const pageContent: ViewStyle = { flexGrow: 1, gap: 12, padding: 16, paddingTop: 4 };

/** A page's safe area and title. Use it directly around a list; otherwise use `Page` or `FormPage`. */
export function PageFrame({ title, action, children }: PageProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = navigation.getState()?.type === "tab";
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}>
      <Row spread style={styles.header}>
        <Row gap={0} style={styles.title}>
          {!isTab && (
            <RoundButton
              icon="arrow-left"
              label={t("common.back")}
              onPress={() => navigation.goBack()}
              style={styles.back}
            />
          )}
          <AppText kind="title" level={1}>
            {title}
          </AppText>
        </Row>
        {action}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  header: { paddingHorizontal: 16, paddingVertical: 10 },
  title: { minHeight: 44 },
  back: { marginLeft: -10 },
});
