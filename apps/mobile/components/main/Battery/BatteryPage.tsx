import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BikeCaption } from "../Bike/BikeCaption";
import { SelectedBikePage } from "../Bike/SelectedBikePage";
import { BatteryFigures } from "./BatteryFigures";
import { CapacityCard } from "./CapacityCard";
import { CapacityCurveCard } from "./CapacityCurveCard";
import { CareTips } from "./CareTips";
import { RegisterBikeButton } from "./RegisterBikeButton";
import { WarrantyCard } from "./WarrantyCard";

export function BatteryPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <SelectedBikePage title={t("tabs.Battery")}>
      {(tracked) => (
        <>
          <BikeCaption tracked={tracked} />
          <WarrantyCard tracked={tracked} />
          <CapacityCard tracked={tracked} />
          <BatteryFigures tracked={tracked} />
          <CapacityCurveCard tracked={tracked} />
          {!tracked.bike.isMakerBike && <RegisterBikeButton bikeId={tracked.bike.id} />}
          <CareTips />
        </>
      )}
    </SelectedBikePage>
  );
}
