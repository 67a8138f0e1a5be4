import type { Impact } from "@ebike/core/impact/figures";
import { passedMilestones, type Milestone } from "@ebike/core/impact/milestones";
import { usePreferences } from "@/context/preferences";
import type { TrackedBike } from "./useGarage";

/** The bike's latest milestone that the rider has not dismissed. Dismissing it dismisses the others too. */
export function useMilestone(
  { bike }: TrackedBike,
  impact: Impact,
): { milestone: Milestone | undefined; dismiss: () => void } {
  const [{ seenMilestones }, changePreferences] = usePreferences();
  const seen = seenMilestones[bike.id] ?? [];
  const unseen = passedMilestones(impact, bike.units).filter(({ id }) => !seen.includes(id));
  return {
    milestone: unseen[0],
    dismiss: () =>
      changePreferences({
        seenMilestones: { ...seenMilestones, [bike.id]: [...seen, ...unseen.map(({ id }) => id)] },
      }),
  };
}
