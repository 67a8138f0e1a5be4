// Control characters, line breaks, and the marks that reorder text.
const TERMINAL_COMMANDS = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]+/gu;

/** Someone else's text as one line that a terminal shows and does not obey. */
export function printable(text: string): string {
  return text.replace(TERMINAL_COMMANDS, " ").trim();
}
