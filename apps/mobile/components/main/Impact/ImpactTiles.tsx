import { FIGURES, type Figure } from "@ebike/core/impact/figures";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/types/icon";
import type { ImpactReport } from "@/types/impact";
import { formatFigure } from "@/utils/impactText";
import { Tile } from "../shared/Tile";
import { TileGrid } from "../shared/TileGrid";

const ICONS: Record<Figure, IconName> = {
  distance: "map-marker-distance",
  co2: "leaf",
  money: "piggy-bank",
  trees: "pine-tree",
  fuel: "gas-station-off",
  calories: "fire",
};

export function ImpactTiles({ report: { impact, measures } }: { report: ImpactReport }): ReactNode {
  const { t } = useTranslation();
  return (
    <TileGrid>
      {FIGURES.map((figure) => (
        <Tile
          key={figure}
          testID={`figure-${figure}`}
          icon={ICONS[figure]}
          value={formatFigure(figure, impact[figure], measures)}
          label={t(`impact.figure.${figure}`)}
        />
      ))}
    </TileGrid>
  );
}
