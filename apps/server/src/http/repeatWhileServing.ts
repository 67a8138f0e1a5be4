import type { Api } from "../domain";

/** Housekeeping. A run that fails is logged, and the next one tries again. */
export function repeatWhileServing(api: Api, everyMs: number, chore: () => Promise<unknown>): void {
  const timer = setInterval(() => {
    chore().catch((err: unknown) => api.log.warn({ err }, "Housekeeping failed"));
  }, everyMs).unref();
  api.addHook("onClose", () => clearInterval(timer));
}
