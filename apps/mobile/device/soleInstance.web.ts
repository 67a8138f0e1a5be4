const LOCK_NAME = "ebike-tracker";
const RELOAD_GRACE_MS = 500;

/** Only one tab can hold the database. Resolves when this one does, which it then does until it closes. */
export function becomeSoleInstance(onWaiting: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(onWaiting, RELOAD_GRACE_MS);
    navigator.locks
      .request(LOCK_NAME, () => {
        clearTimeout(timer);
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(reject);
  });
}
