import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { TrackedBike } from "@/hooks/useGarage";
import { formatDistance } from "@/utils/format";
import { palette } from "@/utils/palette";
import { STATUS_LOOKS } from "../Service/serviceLooks";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { RoundButton } from "../shared/RoundButton";
import { Row } from "../shared/Row";
import { Stack } from "../shared/Stack";
import { StatusPill } from "../shared/StatusPill";

interface Props {
  tracked: TrackedBike;
  isSelected: boolean;
  onSelect: () => void;
  onEdit: () => void;
}

export function BikeChoice({
  tracked: { bike, riding, attention, odometerPrompt },
  isSelected,
  onSelect,
  onEdit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const count = attention.length;
  const facts = [formatDistance(riding.latest.km, bike.units), isSelected && t("bike.selected")];
  return (
    <View>
      <Card tone={isSelected ? "info" : undefined} onPress={onSelect} style={styles.card}>
        <Stack gap={2}>
          <AppText kind="heading">{bike.name}</AppText>
          <AppText kind="detail">{facts.filter(Boolean).join(" · ")}</AppText>
        </Stack>
        <Row>
          {count === 0 && odometerPrompt === "forecastPassed" ? (
            <StatusPill tone="info" icon="information" label={t("bike.checkOdometer")} />
          ) : (
            <StatusPill
              {...STATUS_LOOKS[attention[0]?.status ?? "ok"]}
              label={count === 0 ? t("bike.allClear") : t("bike.attention", { count })}
            />
          )}
        </Row>
      </Card>
      <RoundButton
        icon="pencil-outline"
        color={palette.mutedText}
        label={t("common.editNamed", { name: bike.name })}
        onPress={onEdit}
        style={styles.edit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: 52 },
  edit: { position: "absolute", top: 6, right: 6 },
});
