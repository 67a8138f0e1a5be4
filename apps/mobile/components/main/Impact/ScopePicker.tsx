import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useGarage, type TrackedBike } from "@/hooks/useGarage";
import type { ImpactScope } from "@/types/impact";
import { AppText } from "../shared/AppText";
import { ChoicePills } from "../shared/ChoicePills";

const SCOPES: ImpactScope[] = ["bike", "all"];

interface Props {
  tracked: TrackedBike;
  scope: ImpactScope;
  onChange: (scope: ImpactScope) => void;
}

/** Names the bikes that are counted, and offers the choice to a rider with several. */
export function ScopePicker({ tracked, scope, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const garage = useGarage();
  return (
    <>
      <AppText tone="neutral">
        {scope === "all" ? t("impact.bikeCount", { count: garage.length }) : tracked.bike.name}
      </AppText>
      {(garage.length > 1 || scope === "all") && (
        <ChoicePills
          label={t("impact.bikes")}
          choices={SCOPES.map((value) => ({ value, label: t(`impact.scope.${value}`) }))}
          value={scope}
          onChange={onChange}
        />
      )}
    </>
  );
}
