export function onBack(listener: () => void): () => void {
  function onKey(event: KeyboardEvent): void {
    if (event.key === "Escape") listener();
  }
  window.addEventListener("keyup", onKey);
  return () => window.removeEventListener("keyup", onKey);
}
