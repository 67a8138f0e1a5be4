import type { ReactNode } from "react";
import { useBike } from "@/hooks/useGarage";
import type { RouteProps } from "@/types/navigation";
import { GonePage } from "../shared/GonePage";
import { BikeForm } from "./BikeForm";

export function BikeFormPage({ route }: RouteProps<"BikeForm">): ReactNode {
  const { bikeId, maker } = route.params ?? {};
  const tracked = useBike(bikeId);
  return bikeId !== undefined && tracked === undefined ? (
    <GonePage />
  ) : (
    <BikeForm bike={tracked?.bike} maker={maker} />
  );
}
