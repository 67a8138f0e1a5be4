import { daysBetween } from "@ebike/core/day";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useReadingSheet } from "@/context/readingSheet";
import { useToday } from "@/context/today";
import type { TrackedBike } from "@/hooks/useGarage";
import { formatDay, formatDays, formatDistance } from "@/utils/format";
import { palette } from "@/utils/palette";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { Icon } from "../shared/Icon";
import { PillButton } from "../shared/PillButton";
import { RoundButton } from "../shared/RoundButton";
import { Row } from "../shared/Row";
import { Stack } from "../shared/Stack";

export function OdometerCard({
  tracked: { bike, riding, odometerPrompt },
}: {
  tracked: TrackedBike;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const navigation = useNavigation();
  const openSheet = useReadingSheet();
  const { km, date } = riding.latest;
  const make = `${bike.brand} ${bike.model}`.trim();
  const params = { bikeId: bike.id };
  return (
    <Card>
      <Row top gap={0}>
        <Stack grow gap={2}>
          <AppText kind="title" level={2}>
            {bike.name}
          </AppText>
          {make !== "" && <AppText tone="neutral">{make}</AppText>}
        </Stack>
        <Row gap={0} style={styles.tools}>
          <RoundButton
            icon="history"
            color={palette.mutedText}
            label={t("odometer.log")}
            onPress={() => navigation.navigate("OdometerLog", params)}
          />
          <RoundButton
            icon="pencil-outline"
            color={palette.mutedText}
            label={t("bike.edit")}
            onPress={() => navigation.navigate("BikeForm", params)}
          />
        </Row>
      </Row>
      <Row spread>
        <Stack gap={0} accessible style={styles.figure}>
          <AppText kind="figure" testID="odometer">
            {formatDistance(km, bike.units)}
          </AppText>
          <AppText kind="detail">
            {date === today ? t("odometer.asOfToday") : t("odometer.asOf", { day: formatDay(date) })}
          </AppText>
        </Stack>
        <PillButton
          icon="counter"
          label={t("odometer.update")}
          hint={t("odometer.label")}
          onPress={() => openSheet(params)}
        />
      </Row>
      {odometerPrompt && (
        <Row top testID="odometer-prompt" style={styles.prompt}>
          <Icon name="information" size={18} />
          <AppText kind="detail" tone="info">
            {t(`odometer.${odometerPrompt}`, { days: formatDays(daysBetween(date, today)) })}
          </AppText>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tools: { marginTop: -8, marginRight: -8, marginBottom: -8 },
  figure: { maxWidth: "100%" },
  prompt: { padding: 10, borderRadius: 6, backgroundColor: palette.blueTint },
});
