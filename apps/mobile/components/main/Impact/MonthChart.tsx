import { impactOf, type Figure } from "@ebike/core/impact/figures";
import { isInPeriod } from "@ebike/core/impact/period";
import { chartMonths } from "@ebike/core/impact/timeline";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import type { ImpactReport } from "@/types/impact";
import { formatMonth } from "@/utils/format";
import { describeFigure, formatFigure } from "@/utils/impactText";
import { AppText } from "../shared/AppText";
import { RoundButton } from "../shared/RoundButton";
import { Row } from "../shared/Row";
import { Stack } from "../shared/Stack";
import { MonthBar } from "./MonthBar";

const NARROWEST_COLUMN = 44;

interface Props {
  report: ImpactReport;
  figure: Figure;
  width: number;
}

/** Every month since the first ride, in a row that scrolls. Those outside the period are grey. */
export function MonthChart({
  report: { timeline, period, settings, measures },
  figure,
  width,
}: Props): ReactNode {
  const { t } = useTranslation();
  const animated = !useReducedMotion();
  const bars = chartMonths(timeline).map(({ month, km }) => ({
    month,
    amount: impactOf(km, settings)[figure],
    isCounted: isInPeriod(month, period),
  }));
  const highest = bars.reduce((most, { amount }) => Math.max(most, amount), 0);
  const columns = Math.min(bars.length, Math.floor(width / NARROWEST_COLUMN));
  const length = width / columns;
  const firstInView = (index: number): number => Math.max(0, index + 1 - columns);

  const list = useRef<FlatList>(null);
  const lastCounted = bars.map(({ isCounted }) => isCounted).lastIndexOf(true);
  const [chosenIndex, setChosenIndex] = useState(lastCounted);
  const [openingIndex, setOpeningIndex] = useState(firstInView(lastCounted));
  const chosen = bars[chosenIndex];
  if (chosen === undefined) return null;

  function jump(months: number): void {
    const index = Math.min(bars.length - 1, Math.max(0, chosenIndex + months));
    setChosenIndex(index);
    list.current?.scrollToIndex({ index: firstInView(index), animated });
  }

  return (
    <>
      <Row gap={0}>
        <Stack grow gap={0} accessible aria-live="polite" testID="chart-readout">
          <AppText kind="title">{formatFigure(figure, chosen.amount, measures)}</AppText>
          <AppText kind="detail">
            {t("impact.chartReadout", {
              figure: t(`impact.figure.${figure}`),
              month: formatMonth(chosen.month),
            })}
          </AppText>
        </Stack>
        {bars.length > 12 && (
          <>
            <RoundButton
              icon="chevron-double-left"
              label={t("impact.yearBack")}
              disabled={chosenIndex === 0}
              onPress={() => jump(-12)}
            />
            <RoundButton
              icon="chevron-double-right"
              label={t("impact.yearOn")}
              disabled={chosenIndex === bars.length - 1}
              onPress={() => jump(12)}
            />
          </>
        )}
      </Row>
      <FlatList
        ref={list}
        horizontal
        role="radiogroup"
        aria-label={t("impact.chart")}
        data={bars}
        keyExtractor={({ month }) => month}
        getItemLayout={(_, index) => ({ index, length, offset: index * length })}
        initialScrollIndex={openingIndex}
        // At offset 0 the list would believe that it has yet to reach that index, and draw nothing.
        onScroll={({ nativeEvent }) => nativeEvent.contentOffset.x <= 0 && setOpeningIndex(0)}
        initialNumToRender={columns}
        windowSize={5}
        renderItem={({ item: { month, amount, isCounted }, index }) => (
          <MonthBar
            month={month}
            label={t("impact.chartBar", {
              month: formatMonth(month),
              phrase: describeFigure(figure, amount, measures),
            })}
            width={length}
            share={amount > 0 ? amount / highest : 0}
            isCounted={isCounted}
            isChosen={index === chosenIndex}
            onPress={() => setChosenIndex(index)}
          />
        )}
      />
    </>
  );
}
