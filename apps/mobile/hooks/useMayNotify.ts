import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { mayNotify } from "@/device/notifier";

/** Unknown until the reminders have first been refreshed, which happens again on each foreground. */
export function useMayNotify(): UseQueryResult<boolean> {
  return useQuery({ queryKey: ["mayNotify"], queryFn: () => mayNotify(), enabled: false });
}
