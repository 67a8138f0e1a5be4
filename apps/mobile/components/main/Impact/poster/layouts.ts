import type { Size } from "@/types/sharing";

export const POSTER_SHAPES = ["square", "story"] as const;
export type PosterShape = (typeof POSTER_SHAPES)[number];

export const MARGIN = 72;

/** Positions in the image's own pixels. A text's `y` is its baseline. */
export interface PosterLayout extends Size {
  kickerY: number;
  headline: { y: number; size: number };
  caption: { y: number; size: number };
  /** Where the sky meets the road, which the bars and the rider stand on. */
  horizon: number;
  chart: { width: number; height: number };
  rider: { x: number; scale: number };
  figures: { y: number; columns: number; rowHeight: number; size: number; labelSize: number };
  footerY: number;
}

export const POSTER_LAYOUTS: Record<PosterShape, PosterLayout> = {
  square: {
    width: 1080,
    height: 1080,
    kickerY: 96,
    headline: { y: 272, size: 180 },
    caption: { y: 346, size: 44 },
    horizon: 690,
    chart: { width: 520, height: 200 },
    rider: { x: 836, scale: 0.68 },
    figures: { y: 816, columns: 3, rowHeight: 108, size: 48, labelSize: 26 },
    footerY: 1028,
  },
  // Story viewers cover about 200 px at the top and the foot with their own controls.
  story: {
    width: 1080,
    height: 1920,
    kickerY: 270,
    headline: { y: 520, size: 240 },
    caption: { y: 620, size: 52 },
    horizon: 1160,
    chart: { width: 470, height: 340 },
    rider: { x: 810, scale: 0.98 },
    figures: { y: 1320, columns: 2, rowHeight: 134, size: 64, labelSize: 30 },
    footerY: 1704,
  },
};
