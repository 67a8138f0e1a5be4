import { shownDistance, toKm, type Unit } from "../units";
import type { Impact } from "./figures";

export interface Milestone {
  id: string;
  figure: "distance" | "trees";
  /** The ridden distance at which it was passed. */
  km: number;
}

/** 100, 500, every 1,000 up to 10,000, and then every 5,000. */
function lastRoundNumber(distance: number): number | undefined {
  if (distance < 1_000) return [500, 100].find((mark) => distance >= mark);
  const step = distance < 10_000 ? 1_000 : 5_000;
  return Math.floor(distance / step) * step;
}

/** The last round distance in the rider's unit, and the first tree: whichever are passed, latest first. */
export function passedMilestones({ distance, trees }: Impact, unit: Unit): Milestone[] {
  const passed: Milestone[] = [];
  const mark = lastRoundNumber(shownDistance(distance, unit));
  if (mark !== undefined) passed.push({ id: `${mark}${unit}`, figure: "distance", km: toKm(mark, unit) });
  if (trees >= 1) passed.push({ id: "firstTree", figure: "trees", km: distance / trees });
  return passed.sort((a, b) => b.km - a.km);
}
