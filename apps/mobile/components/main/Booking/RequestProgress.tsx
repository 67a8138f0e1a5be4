import type { RequestKind } from "@ebike/core/service/schedule";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useToday } from "@/context/today";
import type { TrackedBike } from "@/hooks/useGarage";
import { useOpenRequest } from "@/hooks/useRequests";
import { formatDay } from "@/utils/format";
import { palette } from "@/utils/palette";
import { IconLine } from "../shared/IconLine";

const LOOKS = {
  sending: { icon: "cloud-upload-outline", color: palette.blue },
  queued: { icon: "cloud-off-outline", color: palette.muted },
  sent: { icon: "email-check-outline", color: palette.green },
  failed: { icon: "email-alert-outline", color: palette.red },
} as const;

/** What has become of the item's request, if it has one. */
export function RequestProgress({ tracked, kind }: { tracked: TrackedBike; kind: RequestKind }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const request = useOpenRequest(tracked, kind);
  if (request === undefined) return null;
  const { state, reason, body } = request;
  const stage = state === "sent" && body.preferredDate < today ? "dayPassed" : state;
  return (
    <View accessible aria-live="polite" style={styles.panel}>
      <IconLine
        {...LOOKS[state]}
        title={t(`booking.states.${state}`)}
        detail={reason ?? t(`booking.details.${stage}`, { day: formatDay(body.preferredDate) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 12, borderRadius: 6, backgroundColor: palette.page },
});
