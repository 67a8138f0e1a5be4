export const SERIAL_PATTERN = /^[A-Z0-9][A-Z0-9._-]{2,39}$/;

export function normaliseSerial(text: string): string {
  return text.trim().toUpperCase();
}

function serialParameter(link: string): string {
  const query = /\?([^#]*)/.exec(link)?.[1] ?? "";
  return new URLSearchParams(query.toLowerCase()).get("serial") ?? "";
}

/** The serial in a QR code or a typed text: bare, or a link's `serial` parameter. */
export function readSerial(text: string): string | null {
  const serial = normaliseSerial(text.includes("?") ? serialParameter(text) : text);
  return SERIAL_PATTERN.test(serial) ? serial : null;
}
