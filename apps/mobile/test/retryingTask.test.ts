import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { retryingTask } from "@/utils/retryingTask";

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

test("retries back off to five minutes, never run out, and stop after a success", async () => {
  const seconds: number[] = [];
  let isOffline = true;
  await retryingTask(async () => {
    seconds.push(Date.now() / 1000);
    if (isOffline) throw new Error("offline");
  }).run();
  await vi.advanceTimersByTimeAsync(86_400_000);
  const gaps = seconds.slice(1).map((second, index) => second - seconds[index]!);
  expect(gaps.slice(0, 10)).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);

  const tries = seconds.length;
  isOffline = false;
  await vi.advanceTimersByTimeAsync(86_400_000);
  expect(seconds).toHaveLength(tries + 1);
});

test("cues during a run lead to one more run, never a parallel one", async () => {
  const starts: number[] = [];
  const task = retryingTask(async () => {
    starts.push(Date.now());
    await new Promise((resolve) => setTimeout(resolve, 100));
  });
  void Promise.all([task.run(), task.run(), task.run()]);
  await vi.advanceTimersByTimeAsync(1_000);
  expect(starts).toEqual([0, 100]);
});
