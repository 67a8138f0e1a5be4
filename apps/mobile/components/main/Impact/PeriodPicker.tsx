import { SPANS, stepPeriod, type Period } from "@ebike/core/impact/period";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ImpactReport } from "@/types/impact";
import { formatPeriod } from "@/utils/impactText";
import { palette } from "@/utils/palette";
import { AppText } from "../shared/AppText";
import { ChoicePills } from "../shared/ChoicePills";
import { RoundButton } from "../shared/RoundButton";
import { Row } from "../shared/Row";

interface Props {
  report: ImpactReport;
  onChange: (period: Period) => void;
}

export function PeriodPicker({ report: { timeline, period }, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const earlier = stepPeriod(timeline, period, -1);
  const later = stepPeriod(timeline, period, 1);
  return (
    <>
      <ChoicePills
        label={t("impact.period")}
        choices={SPANS.map((value) => ({ value, label: t(`impact.span.${value}`) }))}
        value={period.span}
        onChange={(span) => onChange({ ...period, span })}
      />
      {period.span !== "all" && (
        <Row style={styles.stepper}>
          <RoundButton
            icon="chevron-left"
            label={t(`impact.earlier.${period.span}`)}
            disabled={earlier === null}
            onPress={() => onChange(earlier ?? period)}
          />
          <AppText kind="heading" centered aria-live="polite" testID="impact-period" style={styles.period}>
            {formatPeriod(period)}
          </AppText>
          <RoundButton
            icon="chevron-right"
            label={t(`impact.later.${period.span}`)}
            disabled={later === null}
            onPress={() => onChange(later ?? period)}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: 22, backgroundColor: palette.card },
  period: { flexGrow: 1 },
});
