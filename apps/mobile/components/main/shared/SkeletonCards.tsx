import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { palette } from "@/utils/palette";
import { Card } from "./Card";
import { Stack } from "./Stack";

export function SkeletonCards({ count = 3 }: { count?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t("common.loading")}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <View style={[styles.line, styles.short]} />
          <View style={styles.line} />
        </Card>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { height: 12, borderRadius: 6, backgroundColor: palette.track },
  short: { width: "55%" },
});
