import type { RequestKind } from "@ebike/core/service/schedule";
import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { reportFailedSave } from "@/hooks/useAction";
import { useBooking } from "@/hooks/useBooking";
import type { TrackedBike } from "@/hooks/useGarage";
import { useOpenRequest, useRequestActions } from "@/hooks/useRequests";
import { kindName } from "@/utils/serviceText";
import { PillButton } from "../shared/PillButton";
import { Row } from "../shared/Row";
import { RequestProgress } from "./RequestProgress";

const ROUTE_ICONS = { web: "open-in-new", phone: "phone", form: "calendar-check" } as const;

interface Props {
  tracked: TrackedBike;
  kind: RequestKind;
  label: string;
  /** Draws the button as one choice among others rather than as the thing to do. */
  quiet?: boolean;
}

/** The way to book or, once a request exists, its progress and what can be done about it. */
export function BookingActions({
  tracked,
  kind,
  label,
  quiet,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const booking = useBooking(tracked.bike, kind);
  const request = useOpenRequest(tracked, kind);
  const actions = useRequestActions(tracked);
  return (
    <>
      <RequestProgress tracked={tracked} kind={kind} />
      <Row wrap>
        {(request === undefined || request.state === "sent") && (
          <PillButton
            grow
            look={quiet || request ? "outlined" : "filled"}
            icon={ROUTE_ICONS[booking.route]}
            label={label}
            hint={t(`booking.routes.${booking.route}`, { item: kindName(kind) })}
            onPress={booking.start}
          />
        )}
        {request?.state === "failed" && (
          <PillButton
            grow
            label={t("booking.editAndResend")}
            onPress={() =>
              navigation.navigate("ServiceRequest", { bikeId: tracked.bike.id, kind, requestId: request.id })
            }
          />
        )}
        {(request?.state === "queued" || request?.state === "failed") && (
          <PillButton
            grow
            look="outlined"
            label={t("booking.withdraw")}
            onPress={() => void actions.withdraw(request.id).catch(reportFailedSave)}
          />
        )}
        {children}
      </Row>
    </>
  );
}
