import type { ReactNode } from "react";
import type { TrackedBike } from "@/hooks/useGarage";
import { formatDistance } from "@/utils/format";
import { AppText } from "../shared/AppText";

/** Says which bike a screen is about. */
export function BikeCaption({ tracked: { bike, riding } }: { tracked: TrackedBike }): ReactNode {
  return <AppText tone="neutral">{`${bike.name} · ${formatDistance(riding.latest.km, bike.units)}`}</AppText>;
}
