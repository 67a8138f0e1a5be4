const FIRST_DELAY_MS = 2_000;
const LONGEST_DELAY_MS = 5 * 60_000;

export interface RetryingTask {
  /** Runs now, or once more after the run in progress. Never rejects. */
  run(): Promise<void>;
  stop(): void;
}

/** Runs `work` one at a time. After a failure it tries again with capped back-off, and never gives up. */
export function retryingTask(work: () => Promise<void>): RetryingTask {
  let running: Promise<void> | null = null;
  let isWanted = false;
  let isStopped = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function drain(): Promise<void> {
    while (isWanted && !isStopped) {
      isWanted = false;
      failures = await work().then(
        () => 0,
        () => failures + 1,
      );
    }
    running = null;
    if (failures === 0 || isStopped) return;
    timer = setTimeout(() => void run(), Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** (failures - 1)));
  }

  async function run(): Promise<void> {
    if (isStopped) return;
    clearTimeout(timer);
    isWanted = true;
    await (running ??= drain());
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(timer);
  }

  return { run, stop };
}
