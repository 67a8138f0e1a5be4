import { bookingTarget, type BookingTarget } from "@ebike/core/booking";
import type { Bike } from "@ebike/core/schemas/records";
import type { RequestKind } from "@ebike/core/service/schedule";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useConfirmation } from "@/context/confirmation";
import { openLink } from "@/device/links";
import { useAction } from "./useAction";

export interface Booking {
  route: BookingTarget["route"];
  start: () => void;
}

export function useBooking(bike: Bike, kind: RequestKind): Booking {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ask = useConfirmation();
  const target = bookingTarget(bike.makerModel?.bookingUrl);
  const openForm = (): void => navigation.navigate("ServiceRequest", { bikeId: bike.id, kind });

  const { run } = useAction(async () => {
    if (target.route === "form") return openForm();
    await openLink(target).catch(async () => {
      const title = t(`booking.linkFailed.${target.route}`);
      const detail = target.url.replace(/^tel:/, "");
      if (await ask({ title, detail, confirmLabel: t("booking.useForm") })) openForm();
    });
  });

  return { route: target.route, start: run };
}
