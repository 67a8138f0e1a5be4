import { FIGURES, type Figure } from "@ebike/core/impact/figures";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { ChoicePills } from "../shared/ChoicePills";

interface Props {
  label: string;
  figure: Figure;
  onChange: (figure: Figure) => void;
}

/** The six figures in one row, which scrolls out to the edges of its card. */
export function FigurePills({ label, figure, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.row}
    >
      <ChoicePills
        label={label}
        choices={FIGURES.map((value) => ({ value, label: t(`impact.shortFigure.${value}`) }))}
        value={figure}
        onChange={onChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -16, flexGrow: 0 },
  row: { paddingHorizontal: 16 },
});
