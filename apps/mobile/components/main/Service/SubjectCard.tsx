import type { RequestKind } from "@ebike/core/service/schedule";
import type { ReactNode } from "react";
import type { TrackedBike } from "@/hooks/useGarage";
import { kindName } from "@/utils/serviceText";
import { BikeCaption } from "../Bike/BikeCaption";
import { Card } from "../shared/Card";
import { IconLine } from "../shared/IconLine";
import { Stack } from "../shared/Stack";
import { KIND_ICONS } from "./serviceLooks";

/** Heads a form with the item and the bike that it is about. */
export function SubjectCard({ tracked, kind }: { tracked: TrackedBike; kind: RequestKind }): ReactNode {
  return (
    <Card accessible>
      <Stack gap={4}>
        <IconLine icon={KIND_ICONS[kind]} title={kindName(kind)} />
        <BikeCaption tracked={tracked} />
      </Stack>
    </Card>
  );
}
