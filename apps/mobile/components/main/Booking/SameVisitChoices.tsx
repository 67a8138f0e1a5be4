import type { RequestKind, ServiceKind } from "@ebike/core/service/schedule";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TrackedBike } from "@/hooks/useGarage";
import { kindName, statusWord } from "@/utils/serviceText";
import { AppText } from "../shared/AppText";
import { CheckRow } from "../shared/CheckRow";
import { Stack } from "../shared/Stack";

interface Props {
  tracked: TrackedBike;
  kind: RequestKind;
  chosen: ServiceKind[];
  onChange: (chosen: ServiceKind[]) => void;
}

/** The bike's other items that are due, or nearly, and have not been asked for already. */
export function SameVisitChoices({ tracked, kind, chosen, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const requested = [
    kind,
    ...tracked.requests.flatMap(({ state, kinds }) => (state === "failed" ? [] : kinds)),
  ];
  const others = tracked.items.filter(
    (item) => chosen.includes(item.kind) || (item.status !== "ok" && !requested.includes(item.kind)),
  );
  if (others.length === 0) return null;
  return (
    <Stack gap={0}>
      <AppText kind="label" tone="neutral">
        {t("booking.sameVisit")}
      </AppText>
      {others.map((item) => (
        <CheckRow
          key={item.id}
          label={t("booking.extra", { item: kindName(item.kind), status: statusWord(item.status) })}
          checked={chosen.includes(item.kind)}
          onChange={(checked) =>
            onChange(checked ? [...chosen, item.kind] : chosen.filter((other) => other !== item.kind))
          }
        />
      ))}
    </Stack>
  );
}
