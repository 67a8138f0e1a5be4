import { useEffect, useEffectEvent, useRef } from "react";
import { onForeground } from "@/device/appEvents";
import { onReconnect } from "@/device/network";
import { retryingTask, type RetryingTask } from "@/utils/retryingTask";

/**
 * Runs `work` behind the screens, one run at a time: at launch, on foreground, on reconnect, when `cue`
 * changes, and with back-off after a failure.
 */
export function useBackgroundTask(work: () => Promise<void>, cue?: unknown): void {
  const latestWork = useEffectEvent(work);
  const current = useRef<RetryingTask>(null);

  useEffect(() => {
    const task = retryingTask(() => latestWork());
    const stops = [onForeground(task.run), onReconnect(task.run), task.stop];
    current.current = task;
    return () => stops.forEach((stop) => stop());
  }, []);

  useEffect(() => void current.current?.run(), [cue]);
}
