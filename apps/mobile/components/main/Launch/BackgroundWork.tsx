import { useCheckpoint } from "@/hooks/useCheckpoint";
import { useMakerRefresh } from "@/hooks/useMakerRefresh";
import { useBackgroundFollowUp } from "@/hooks/usePayment";
import { useReminders } from "@/hooks/useReminders";
import { useRequestSender } from "@/hooks/useRequestSender";
import { useBackgroundSync } from "@/hooks/useSync";

/** What runs behind the screens for as long as the app is open. */
export function BackgroundWork(): null {
  useReminders();
  useRequestSender();
  useMakerRefresh();
  useBackgroundSync();
  useBackgroundFollowUp();
  useCheckpoint();
  return null;
}
