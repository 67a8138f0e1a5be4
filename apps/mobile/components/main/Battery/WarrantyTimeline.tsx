import type { Cover } from "@ebike/core/battery/warranty";
import type { Day } from "@ebike/core/day";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDay } from "@/utils/format";
import { palette } from "@/utils/palette";
import { AppText } from "../shared/AppText";
import { Row } from "../shared/Row";
import { Stack } from "../shared/Stack";

interface Props {
  saleDate: Day;
  cover: Cover;
  color: string;
}

/** From the sale to the end of cover, with today on it, or past its end. */
export function WarrantyTimeline({ saleDate, cover, color }: Props): ReactNode {
  const { t } = useTranslation();
  const isExpired = cover.state === "expired";
  const [used, left] = [{ flexGrow: cover.shareUsed }, { flexGrow: 1 - cover.shareUsed }];
  return (
    <Stack gap={2} aria-hidden>
      <Row gap={0}>
        <View style={used} />
        <AppText kind="badge">{t("warranty.today")}</AppText>
        <View style={left} />
      </Row>
      <Row gap={0}>
        <View style={[styles.line, used, { backgroundColor: color }]} />
        {isExpired && <View style={styles.sinceEnd} />}
        <View style={[styles.today, { borderColor: color }]} />
        <View style={[styles.line, left]} />
      </Row>
      <Row spread style={isExpired && styles.datesBeforeToday}>
        <AppText kind="detail">{formatDay(saleDate)}</AppText>
        <AppText kind="detail">{formatDay(cover.end)}</AppText>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { height: 6, borderRadius: 3, backgroundColor: palette.border },
  sinceEnd: { width: 28, height: 2, marginHorizontal: 2, backgroundColor: palette.border },
  today: { width: 16, height: 16, borderRadius: 8, borderWidth: 4, backgroundColor: palette.page },
  datesBeforeToday: { paddingRight: 48 },
});
