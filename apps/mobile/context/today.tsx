import { plusDays, toDate, toDay, type Day } from "@ebike/core/day";
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { onForeground } from "@/device/appEvents";
import { systemClock } from "@/device/clock";
import { useRequiredContext } from "./useRequiredContext";

// A long timer stalls while the device sleeps, and misses a change of clock or time zone.
const LONGEST_WAIT_MS = 60_000;

const TodayContext = createContext<Day | null>(null);

/** Moves to the new day at midnight and on foreground, which refreshes everything derived from it. */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const [today, setToday] = useState(() => toDay(systemClock()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function check(): void {
      const now = systemClock();
      const untilMidnight = toDate(plusDays(toDay(now), 1)).getTime() - now;
      setToday(toDay(now));
      clearTimeout(timer);
      timer = setTimeout(check, Math.min(untilMidnight, LONGEST_WAIT_MS));
    }
    check();
    const stopListening = onForeground(check);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, []);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): Day {
  return useRequiredContext(TodayContext);
}
