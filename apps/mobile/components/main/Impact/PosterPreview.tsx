import type { Figure } from "@ebike/core/impact/figures";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { palette } from "@/utils/palette";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { ChoicePills } from "../shared/ChoicePills";
import { Row } from "../shared/Row";
import { FigurePills } from "./FigurePills";
import type { PosterContent } from "./poster/content";
import { POSTER_LAYOUTS, POSTER_SHAPES, type PosterShape } from "./poster/layouts";
import { Poster } from "./poster/Poster";

interface Props {
  poster: PosterContent;
  onHeadline: (figure: Figure) => void;
  onShape: (shape: PosterShape) => void;
}

export function PosterPreview({ poster, onHeadline, onShape }: Props): ReactNode {
  const { t } = useTranslation();
  const { width, height } = POSTER_LAYOUTS[poster.shape];
  const { figure, value, unit, caption } = poster.headline;
  const summary = `${poster.kicker}. ${poster.period}: ${`${value} ${unit}`.trim()} ${caption}. ${poster.assumption}`;
  return (
    <Card>
      <View style={styles.stage}>
        <View
          accessible
          role="img"
          aria-label={t("poster.preview", { summary })}
          testID="poster-preview"
          style={[styles.sheet, { aspectRatio: width / height }]}
        >
          <Poster content={poster} />
        </View>
      </View>
      <Row spread>
        <AppText kind="heading" level={2}>
          {t("poster.title")}
        </AppText>
        <ChoicePills
          label={t("poster.shape")}
          choices={POSTER_SHAPES.map((shape) => ({ value: shape, label: t(`poster.shapes.${shape}`) }))}
          value={poster.shape}
          onChange={onShape}
        />
      </Row>
      <FigurePills label={t("poster.headline")} figure={figure} onChange={onHeadline} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Square for both shapes, so that choosing one moves nothing under the finger.
  stage: {
    aspectRatio: 1,
    margin: -16,
    marginBottom: 0,
    alignItems: "center",
    overflow: "hidden",
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: palette.blueTint,
  },
  sheet: { height: "100%" },
});
