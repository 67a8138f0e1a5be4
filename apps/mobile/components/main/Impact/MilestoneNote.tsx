import type { Impact } from "@ebike/core/impact/figures";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TrackedBike } from "@/hooks/useGarage";
import { useMilestone } from "@/hooks/useMilestone";
import { formatWholeDistance } from "@/utils/format";
import { Notice } from "../shared/Notice";
import { PillButton } from "../shared/PillButton";

export function MilestoneNote({ tracked, impact }: { tracked: TrackedBike; impact: Impact }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { milestone, dismiss } = useMilestone(tracked, impact);
  if (milestone === undefined) return null;
  const { id: bikeId, units } = tracked.bike;
  const title = t(`milestone.${milestone.figure}`, { distance: formatWholeDistance(milestone.km, units) });

  function share(): void {
    navigation.navigate("Impact", { bikeId, shareMilestone: milestone });
    dismiss();
  }

  return (
    <Notice
      testID="milestone"
      tone="good"
      icon={milestone.figure === "trees" ? "pine-tree" : "flag-checkered"}
      title={title}
      detail={t(`milestone.${milestone.figure}Detail`)}
    >
      <PillButton icon="share-variant" label={t("impact.share")} hint={title} onPress={share} />
      <PillButton look="text" label={t("milestone.dismiss")} hint={title} onPress={dismiss} />
    </Notice>
  );
}
