const LOCK_NAME = "ebike-tracker";
const HANDOVER_MS = 500;

/** Only one tab can hold the database. Opens it once this one does, which it then does until it closes. */
export async function asSoleInstance<T>(open: () => Promise<T>, onWaiting: () => void): Promise<T> {
  const forever = new Promise<never>(() => {});
  const timer = setTimeout(onWaiting, HANDOVER_MS);
  await new Promise<void>((resolve, reject) => {
    navigator.locks.request(LOCK_NAME, () => (resolve(), forever)).catch(reject);
  }).finally(() => clearTimeout(timer));

  return open().catch((error: unknown) => {
    if (!String(error).includes("NoModificationAllowedError")) throw error;
    // A page closed in mid-write holds the files a little longer, and expo-sqlite tries only once a page.
    setTimeout(() => window.location.reload(), HANDOVER_MS);
    return forever;
  });
}
