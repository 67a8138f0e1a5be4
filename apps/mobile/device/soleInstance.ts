/** A phone runs one copy of the app, so there is never another to wait for. */
export function asSoleInstance<T>(open: () => Promise<T>, _onWaiting: () => void): Promise<T> {
  return open();
}
