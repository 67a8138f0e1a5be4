import type { OdometerPoint } from "@ebike/core/odometer/point";
import { createContext } from "react";
import { useRequiredContext } from "./useRequiredContext";

export interface ReadingTask {
  bikeId: string;
  /** What the fields start with. */
  initial?: OdometerPoint;
  /** The reading to correct; without it, a new one is added. */
  correctingId?: string;
}

export const ReadingSheetContext = createContext<((task: ReadingTask) => void) | null>(null);

/** Opens the Update Odometer sheet over any screen. */
export function useReadingSheet(): (task: ReadingTask) => void {
  return useRequiredContext(ReadingSheetContext);
}
