import type { ReactNode } from "react";
import type { TrackedItem } from "@/hooks/useGarage";
import { tones } from "@/utils/palette";
import { describeInterval, describeItem, describeLimits } from "@/utils/serviceText";
import { ItemActions } from "../Service/ItemActions";
import { ItemHeading } from "../Service/ItemHeading";
import { STATUS_LOOKS } from "../Service/serviceLooks";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { Stack } from "../shared/Stack";

export function AttentionCard({ tracked, item }: TrackedItem): ReactNode {
  const { units } = tracked.bike;
  const { tone } = STATUS_LOOKS[item.status];
  const [reason, other] = describeLimits(item, units);
  return (
    <Card tone={tone} testID={`attention-${item.kind}`}>
      <Stack gap={6} accessible role="group" aria-label={describeItem(item, units)}>
        <ItemHeading item={item} iconColor={tones[tone].edge} />
        <Stack gap={0}>
          <AppText>
            <AppText kind="subheading" tone={tone}>
              {reason}
            </AppText>
            {other !== undefined && ` · ${other}`}
          </AppText>
          <AppText kind="detail">{describeInterval(item, units)}</AppText>
        </Stack>
      </Stack>
      <ItemActions tracked={tracked} item={item} />
    </Card>
  );
}
