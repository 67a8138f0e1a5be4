/** `SERIAL_PATTERN` in words. */
export const SERIAL_RULE =
  "3 to 40 letters, digits, dots, hyphens or underscores, starting with a letter or digit";
