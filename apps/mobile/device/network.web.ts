// In Chromium, NetInfo listens to `navigator.connection`, which can miss a return from offline.
export function onReconnect(listener: () => void): () => void {
  window.addEventListener("online", listener);
  return () => window.removeEventListener("online", listener);
}
