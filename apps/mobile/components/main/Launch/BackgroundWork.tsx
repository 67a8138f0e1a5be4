import { useMakerRefresh } from "@/hooks/useMakerRefresh";
import { useReminders } from "@/hooks/useReminders";
import { useRequestSender } from "@/hooks/useRequestSender";

/** What runs behind the screens for as long as the app is open. */
export function BackgroundWork(): null {
  useReminders();
  useRequestSender();
  useMakerRefresh();
  return null;
}
